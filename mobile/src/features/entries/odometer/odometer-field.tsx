import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormNumberField } from '../../../components/forms/form-number-field';
import { parseReading } from '../../../domain/entries/entry-draft';
import { selectVehicle } from '../../../domain/entries/entry-selection';
import {
  getOdometerBounds,
  ODOMETER_CHAINS,
  type OdometerChain,
} from '../../../domain/entries/odometer-order';
import { DISTANCE_INPUT } from '../../../domain/text/number-input';
import { compareDistances } from '../../../domain/units';
import { useFormatter } from '../../../i18n/localization-provider';
import { useEntryForm, useEntrySelector } from '../entry-form-context';
import { useAdjacentReadings } from './use-adjacent-readings';

interface OdometerFieldProps {
  chain: OdometerChain;
  nextField: OdometerChain | 'quantity';
  autoFocus: boolean;
}

export function OdometerField({ chain, nextField, autoFocus }: OdometerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, distanceUnitLabel, formatExactDistance } = useFormatter();
  const { form } = useEntryForm();
  const vehicle = useEntrySelector(selectVehicle);
  const readingKm = useEntrySelector((input, context) => parseReading(chain, input, context));
  const adjacentReadings = useAdjacentReadings(chain);

  function getHint(): string | undefined {
    if (adjacentReadings === undefined) return undefined;
    const { previousKm, startKm } = getOdometerBounds(vehicle, chain, adjacentReadings);
    const lastKm = previousKm ?? startKm;
    if (lastKm === null) return t('common.optional');
    return readingKm !== null && compareDistances(readingKm, lastKm) > 0
      ? t('entries.sinceLastReading', { distance: formatDistance(readingKm - lastKm) })
      : t('common.lastReading', { reading: formatExactDistance(lastKm) });
  }

  return (
    <FormNumberField
      control={form.control}
      name={chain}
      dependentNames={[...ODOMETER_CHAINS]}
      format={DISTANCE_INPUT}
      label={t(chain === 'odometer' ? 'common.odometer' : 'common.electricOdometer')}
      suffix={distanceUnitLabel}
      hint={getHint()}
      autoFocus={autoFocus}
      onSubmitEditing={() => form.setFocus(nextField)}
    />
  );
}
