import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

/** The empty state of every screen that needs a vehicle. */
export function AddFirstVehicleCard({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="station"
      title={t('vehicles.addFirstTitle')}
      message={message ?? t('vehicles.addFirstMessage')}
    >
      <Button label={t('common.addVehicle')} onPress={() => router.navigate('/vehicles/new')} />
    </EmptyState>
  );
}
