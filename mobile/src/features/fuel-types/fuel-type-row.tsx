import type { FuelType } from '@tankwatt/contract';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryKindTile } from '../../components/entries/entry-kind-tile';
import { IconButton } from '../../components/ui/icon-button';
import { ListRow } from '../../components/ui/list-row';
import { useShowSaveError } from '../../components/ui/use-show-save-error';
import { ENTRY_KIND_BY_ENERGY } from '../../domain/vehicle-kinds';
import { useFormatter } from '../../i18n/localization-provider';
import { useDeleteFuelType } from './use-delete-fuel-type';

export function FuelTypeRow({ fuelType }: { fuelType: FuelType }): ReactElement {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatter();
  const deleteFuelType = useDeleteFuelType();
  const showSaveError = useShowSaveError();
  const { id, name, energy, defaultUnitPrice } = fuelType;
  const kind = ENTRY_KIND_BY_ENERGY[energy];

  return (
    <ListRow
      leading={<EntryKindTile kind={kind} />}
      title={name}
      subtitle={defaultUnitPrice === null ? undefined : formatUnitPrice(defaultUnitPrice, kind)}
      onPress={() => router.navigate(`/fuel-types/${id}`)}
      action={
        <IconButton
          icon={Trash}
          accessibilityLabel={t('fuelTypes.deleteNamed', { name })}
          isSecondary
          edge="end"
          onPress={() => deleteFuelType(fuelType).catch(showSaveError)}
        />
      }
    />
  );
}
