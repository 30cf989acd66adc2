import type { Vehicle } from '@tankwatt/contract';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/ui/icon-tile';
import { ListRow } from '../../components/ui/list-row';
import { TextButton } from '../../components/ui/text-button';
import { useShowSaveError } from '../../components/ui/use-show-save-error';
import { useSetVehicleArchived } from './use-set-vehicle-archived';

interface ArchivedVehicleRowProps {
  vehicle: Vehicle;
  entryCount: number;
}

export function ArchivedVehicleRow({ vehicle, entryCount }: ArchivedVehicleRowProps): ReactElement {
  const { t } = useTranslation();
  const setVehicleArchived = useSetVehicleArchived();
  const showSaveError = useShowSaveError();
  return (
    <ListRow
      leading={<IconTile icon={Archive} colorRole="neutral" />}
      title={vehicle.name}
      subtitle={t('common.pair', {
        first: t(`vehicles.kind.${vehicle.kind}`),
        second: t('common.entryCount', { count: entryCount }),
      })}
      onPress={() => router.dismissTo({ pathname: '/history', params: { vehicleId: vehicle.id } })}
      action={
        <TextButton
          label={t('vehicles.restore')}
          accessibilityLabel={`${t('vehicles.restore')}, ${vehicle.name}`}
          onPress={() => setVehicleArchived(vehicle, false).catch(showSaveError)}
        />
      }
    />
  );
}
