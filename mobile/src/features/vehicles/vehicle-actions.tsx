import type { Vehicle } from '@tankwatt/contract';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/ui/icon-button';
import { TextButton } from '../../components/ui/text-button';
import { useShowSaveError } from '../../components/ui/use-show-save-error';
import { SPACING } from '../../theme/metrics';
import { useSetVehicleArchived } from './use-set-vehicle-archived';

const LINKED_TABS = ['history', 'statistics'] as const;

export function VehicleActions({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const setVehicleArchived = useSetVehicleArchived();
  const showSaveError = useShowSaveError();
  const { id, name } = vehicle;

  return (
    <View style={styles.row}>
      <View style={styles.links}>
        {LINKED_TABS.map((tab) => (
          <TextButton
            key={tab}
            label={t(`common.tabs.${tab}`)}
            accessibilityLabel={`${t(`common.tabs.${tab}`)}, ${name}`}
            onPress={() => router.dismissTo({ pathname: `/${tab}`, params: { vehicleId: id } })}
          />
        ))}
      </View>
      <IconButton
        icon={Archive}
        accessibilityLabel={`${t('vehicles.archive')}, ${name}`}
        isSecondary
        onPress={() => setVehicleArchived(vehicle, true).catch(showSaveError)}
      />
      <IconButton
        icon={Pencil}
        accessibilityLabel={`${t('common.edit')}, ${name}`}
        isSecondary
        edge="end"
        onPress={() => router.navigate(`/vehicles/${id}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  links: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
