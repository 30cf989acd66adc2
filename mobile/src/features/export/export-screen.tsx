import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ui/error-state';
import { Skeleton } from '../../components/ui/skeleton';
import { StackScreen } from '../../components/ui/stack-screen';
import { AddFirstVehicleCard } from '../../components/vehicles/add-first-vehicle-card';
import { useVehicleSelectionQuery } from '../../data/vehicles/vehicles-hooks';
import { useToday } from '../../platform/use-today';
import { ExportForm } from './export-form';
import { getInitialRange } from './initial-range';

const SKELETON_BLOCKS = [{ height: 48 }, { height: 113 }, { height: 72 }, { height: 220 }];

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const today = useToday();
  const selectionQuery = useVehicleSelectionQuery();

  const { vehicles = [], selectedVehicle } = selectionQuery.data ?? {};
  const initialVehicle =
    vehicles.find((vehicle) => vehicle.id === parameters.vehicleId) ??
    selectedVehicle ??
    vehicles[0];

  if (initialVehicle !== undefined) {
    return (
      <ExportForm
        vehicles={vehicles}
        initialVehicle={initialVehicle}
        initialRange={getInitialRange(parameters, today)}
      />
    );
  }
  return (
    <StackScreen title={t('export.title')}>
      {selectionQuery.isPending && <Skeleton blocks={SKELETON_BLOCKS} />}
      {selectionQuery.isError && <ErrorState onRetry={selectionQuery.refetch} />}
      {selectionQuery.isSuccess && <AddFirstVehicleCard />}
    </StackScreen>
  );
}
