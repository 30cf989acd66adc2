import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Car } from '../../components/illustrations/car';
import { Badge } from '../../components/ui/badge';
import { Card } from '../../components/ui/card';
import { Divider } from '../../components/ui/divider';
import { StatRow } from '../../components/ui/stat-row';
import { Text } from '../../components/ui/text';
import { useIsCompactScreen } from '../../components/ui/use-is-compact-screen';
import { VEHICLE_KIND_APPEARANCE } from '../../components/vehicles/vehicle-kind-appearance';
import type { LifetimeFigures } from '../../data/figures/lifetime-repository';
import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';
import { useFormatter } from '../../i18n/localization-provider';
import { SPACING } from '../../theme/metrics';
import { VehicleActions } from './vehicle-actions';

const MAXIMUM_NAME_LENGTH_BESIDE_CAR = 16;

interface VehicleCardProps {
  vehicle: ListedVehicle;
  figures: LifetimeFigures;
}

export function VehicleCard({ vehicle, figures }: VehicleCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const carWidth = useIsCompactScreen() ? 100 : 136;
  const isLongName = vehicle.name.length > MAXIMUM_NAME_LENGTH_BESIDE_CAR;
  const heading = (
    <Text role="heading" variant="titleLarge">
      {vehicle.name}
    </Text>
  );

  return (
    <Card style={styles.card}>
      {isLongName && heading}
      <View style={styles.header}>
        <View style={styles.identity}>
          {!isLongName && heading}
          <Text variant="bodySmall" isSecondary>
            {formatter.formatDistance(figures.odometerKm)}
          </Text>
          <Badge
            label={t(`vehicles.kind.${vehicle.kind}`)}
            colorRole={VEHICLE_KIND_APPEARANCE[vehicle.kind].colorRole}
          />
        </View>
        <Car colorIndex={vehicle.colorIndex} width={carWidth} />
      </View>
      <StatRow
        stats={[
          {
            label: t('units.per100Label', { unit: formatter.distanceUnitLabel }),
            value: formatter.formatCostPer100(figures.costPer100Km),
          },
          { label: t('common.spent'), value: formatter.formatMoney(figures.totalCost) },
          { label: t('common.entries'), value: formatter.formatNumber(figures.entryCount) },
        ]}
      />
      <View>
        <Divider />
        <VehicleActions vehicle={vehicle} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  identity: { flex: 1, gap: SPACING.xs },
});
