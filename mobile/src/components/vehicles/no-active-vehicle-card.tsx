import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

/** Replaces `AddFirstVehicleCard` when vehicles exist and all of them are archived. */
export function NoActiveVehicleCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="station"
      title={t('vehicles.noActiveTitle')}
      message={t('vehicles.noActiveMessage')}
    >
      <View style={styles.buttons}>
        <Button label={t('common.addVehicle')} onPress={() => router.navigate('/vehicles/new')} />
        <Button
          variant="secondary"
          label={t('vehicles.seeArchived')}
          onPress={() => router.navigate('/vehicles')}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.md } });
