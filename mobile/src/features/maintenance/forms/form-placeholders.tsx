import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { FormScreen } from '../../../components/ui/form-screen';
import { MissingRecordState } from '../../../components/ui/missing-record-state';
import { navigateBack } from '../../../components/ui/navigation';
import { UnloadedState } from '../../../components/ui/unloaded-state';
import { AddFirstVehicleCard } from '../../../components/vehicles/add-first-vehicle-card';
import { NoActiveVehicleCard } from '../../../components/vehicles/no-active-vehicle-card';

const FORM_SKELETON_BLOCKS = [
  { height: 76 },
  { height: 48 },
  { height: 76 },
  { height: 76 },
  { height: 112 },
];

interface PlaceholderProps {
  title: string;
}

export function UnloadedFormScreen({
  title,
  queries,
}: PlaceholderProps & { queries: readonly UseQueryResult[] }): ReactElement {
  return (
    <FormScreen title={title}>
      <UnloadedState queries={queries} skeletonBlocks={FORM_SKELETON_BLOCKS} />
    </FormScreen>
  );
}

export function NoVehicleFormScreen({
  title,
  hasArchivedVehicles,
}: PlaceholderProps & { hasArchivedVehicles: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen title={title}>
      {hasArchivedVehicles ? (
        <NoActiveVehicleCard />
      ) : (
        <AddFirstVehicleCard message={t('maintenance.noVehicleMessage')} />
      )}
    </FormScreen>
  );
}

export function MissingRecordFormScreen({ title }: PlaceholderProps): ReactElement {
  return (
    <FormScreen title={title}>
      <MissingRecordState />
    </FormScreen>
  );
}

/** A notification can outlive its reminder. */
export function ClosedReminderFormScreen({ title }: PlaceholderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen title={title}>
      <EmptyState
        illustration="success"
        title={t('maintenance.reminder.closedTitle')}
        message={t('maintenance.reminder.closedMessage')}
      >
        <Button label={t('common.back')} onPress={navigateBack} />
      </EmptyState>
    </FormScreen>
  );
}
