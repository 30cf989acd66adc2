import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '../../components/ui/error-state';
import { IconButton } from '../../components/ui/icon-button';
import { Skeleton } from '../../components/ui/skeleton';
import { TabScreen } from '../../components/ui/tab-screen';
import { TextButton } from '../../components/ui/text-button';
import { useShowSaveError } from '../../components/ui/use-show-save-error';
import { AddFirstVehicleCard } from '../../components/vehicles/add-first-vehicle-card';
import { NoActiveVehicleCard } from '../../components/vehicles/no-active-vehicle-card';
import { VehicleSelector } from '../../components/vehicles/vehicle-selector';
import {
  useSelectVehicleMutation,
  useVehicleSelectionQuery,
} from '../../data/vehicles/vehicles-hooks';
import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';
import { getIsoMonth } from '../../domain/dates';
import { useFormatter } from '../../i18n/localization-provider';
import { useServices } from '../../platform/services';
import { useToday } from '../../platform/use-today';
import { useAccountState } from '../../sync/use-account-state';
import { ImportLink } from './import-link';
import { DASHBOARD_SKELETON_BLOCKS, VehicleDashboard } from './vehicle-dashboard';

export function DashboardScreen(): ReactElement {
  const { capitalizeText, formatMonth } = useFormatter();
  const month = getIsoMonth(useToday());
  const selectionQuery = useVehicleSelectionQuery();
  const selection = selectionQuery.data;

  function renderBody(): ReactElement {
    if (selectionQuery.isPending) return <Skeleton blocks={DASHBOARD_SKELETON_BLOCKS} />;
    if (selectionQuery.isError) return <ErrorState onRetry={selectionQuery.refetch} />;
    const { vehicles, selectedVehicle } = selectionQuery.data;
    if (vehicles.length === 0) return <NoVehicleState />;
    if (selectedVehicle === null) return <NoActiveVehicleCard />;
    return <VehicleDashboard key={selectedVehicle.id} vehicle={selectedVehicle} month={month} />;
  }

  return (
    <TabScreen
      title={capitalizeText(formatMonth(month, 'long'))}
      actions={
        selection?.selectedVehicle && (
          <HeaderActions
            vehicles={selection.activeVehicles}
            selectedVehicleId={selection.selectedVehicle.id}
          />
        )
      }
    >
      {renderBody()}
    </TabScreen>
  );
}

interface HeaderActionsProps {
  vehicles: readonly ListedVehicle[];
  selectedVehicleId: string;
}

function HeaderActions({ vehicles, selectedVehicleId }: HeaderActionsProps): ReactElement {
  const { t } = useTranslation();
  const selectVehicleMutation = useSelectVehicleMutation();
  const showSaveError = useShowSaveError();
  return (
    <>
      <VehicleSelector
        vehicles={vehicles}
        selectedVehicleId={selectedVehicleId}
        onSelect={(vehicleId) =>
          selectVehicleMutation.mutate(vehicleId, { onError: showSaveError })
        }
        hasIcon
        canAddVehicle
      />
      <IconButton
        icon={CalendarDays}
        accessibilityLabel={t('maintenance.title')}
        edge="end"
        onPress={() => router.navigate('/maintenance')}
      />
    </>
  );
}

function NoVehicleState(): ReactElement {
  const { t } = useTranslation();
  const hasServer = useServices().apiUrl !== null;
  const isSignedOut = useAccountState().email === null;
  return (
    <>
      <AddFirstVehicleCard />
      <View>
        <ImportLink />
        {hasServer && isSignedOut && (
          <TextButton
            label={t('common.signInToAccount')}
            onPress={() => router.navigate('/account/sign-in')}
          />
        )}
      </View>
    </>
  );
}
