import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/ui/text';
import { useFormatter } from '../../../i18n/localization-provider';
import type { ImportPlan } from '../plan/plan-import';

/** Announces what the import changes about vehicles that are already stored. */
export function VehicleChanges({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();

  const sentences = plan.changes.vehicleUpdates.flatMap(({ id, previousSetup, setup }) => {
    const vehicle = plan.storedVehicles.find((stored) => stored.id === id)?.name;
    const odometer = formatDistance(setup.startOdometer);
    return [
      setup.kind !== previousSetup.kind && t('import.preview.becomesReev', { vehicle }),
      setup.startOdometer !== previousSetup.startOdometer &&
        t('import.preview.startChanges', { vehicle, odometer }),
    ].filter((sentence) => sentence !== false);
  });
  if (sentences.length === 0) return null;

  return (
    <Text variant="bodySmall" isSecondary>
      {sentences.join(' ')}
    </Text>
  );
}
