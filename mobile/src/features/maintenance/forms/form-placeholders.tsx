import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { ErrorState } from '../../../components/ui/error-state';
import { FormScreen } from '../../../components/ui/form-screen';
import { MissingRecordState } from '../../../components/ui/missing-record-state';
import { navigateBack } from '../../../components/ui/navigation';
import { Skeleton } from '../../../components/ui/skeleton';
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

/** The loading or error state of a form whose `queries` have not all succeeded. */
export function UnloadedFormScreen({
  title,
  queries,
}: PlaceholderProps & { queries: readonly UseQueryResult[] }): ReactElement {
  return (
    <FormScreen title={title}>
      {queries.some((query) => query.isError) ? (
        <ErrorState onRetry={() => queries.forEach((query) => void query.refetch())} />
      ) : (
        <Skeleton blocks={FORM_SKELETON_BLOCKS} />
      )}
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
