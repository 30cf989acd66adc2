import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/banner';
import { parseReading } from '../../../domain/entries/entry-draft';
import { selectVehicle } from '../../../domain/entries/entry-selection';
import {
  findOdometerConflict,
  getOdometerBounds,
  type OdometerChain,
} from '../../../domain/entries/odometer-order';
import { useFormatter } from '../../../i18n/localization-provider';
import { useEntryField, useEntryForm, useEntrySelector } from '../entry-form-context';
import { useAdjacentReadings } from './use-adjacent-readings';

/** After a refused save, names the conflicting reading and offers to lower a start reading. */
export function OdometerConflictBanner({ chain }: { chain: OdometerChain }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatExactDistance } = useFormatter();
  const { errors } = useFormState({ control: useEntryForm().form.control, name: chain });
  const { field: loweredChains } = useEntryField('loweredChains');
  const vehicle = useEntrySelector(selectVehicle);
  const readingKm = useEntrySelector((input, context) => parseReading(chain, input, context));
  const adjacentReadings = useAdjacentReadings(chain);
  if (readingKm === null || adjacentReadings === undefined) return null;

  const bounds = getOdometerBounds(vehicle, chain, adjacentReadings);
  const conflict = findOdometerConflict(readingKm, bounds);
  const reading = formatExactDistance(readingKm);

  if (conflict === 'belowStart' && loweredChains.value.includes(chain)) {
    return <Banner colorRole="accent" icon={Info} title={t('entries.startLowered', { reading })} />;
  }
  if (conflict === null || errors[chain]?.type !== 'odometerOutOfOrder') return null;

  if (conflict === 'belowStart') {
    return (
      <Banner
        colorRole="warning"
        icon={TriangleAlert}
        title={t('entries.conflict.belowStart', {
          reading: formatExactDistance(bounds.startKm ?? 0),
        })}
        action={{
          label: t('entries.lowerStart', { reading }),
          onPress: () => loweredChains.onChange([...loweredChains.value, chain]),
        }}
      />
    );
  }

  const conflictingReading = adjacentReadings[conflict === 'belowPrevious' ? 'previous' : 'next'];
  return (
    conflictingReading && (
      <Banner
        colorRole="error"
        icon={TriangleAlert}
        title={t(`entries.conflict.${conflict}`, {
          date: formatDate(conflictingReading.date, 'medium'),
          reading: formatExactDistance(conflictingReading.readingKm),
        })}
      />
    )
  );
}
