import type { EntryKind } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BreakEven, EnergyShare, EnergySplit } from '../../domain/figures/energy-split';
import { useFormatter } from '../../i18n/localization-provider';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { ENTRY_KIND_ICONS } from '../entries/entry-kind-icons';
import { Card } from '../ui/card';
import { Columns } from '../ui/columns';
import { Divider } from '../ui/divider';
import { Text } from '../ui/text';
import { EnergySplitNote } from './energy-split-note';

const SHARE_KINDS = ['charge', 'fuel'] as const;

interface EnergySplitCardProps {
  split: EnergySplit;
  breakEven: BreakEven | null;
}

/** A REEV's distance on battery and on fuel, or its spending on each without electric readings. */
export function EnergySplitCard({ split, breakEven }: EnergySplitCardProps): ReactElement {
  const isElectricOnly = split.charge.distanceKm !== null && split.fuel.distanceKm === null;
  return (
    <Card>
      <ShareBar split={split} />
      <Columns>
        <ShareFigures kind="charge" share={split.charge} />
        {!isElectricOnly && <ShareFigures kind="fuel" share={split.fuel} />}
      </Columns>
      <Divider />
      <EnergySplitNote split={split} breakEven={breakEven} />
    </Card>
  );
}

function ShareBar({ split }: { split: EnergySplit }): ReactElement {
  const { colors } = useTheme();
  const measure = split.charge.distanceKm === null ? 'cost' : 'distanceKm';
  const total = (split.charge[measure] ?? 0) + (split.fuel[measure] ?? 0);

  return (
    <View style={[styles.bar, total === 0 && { backgroundColor: colors.surfaceVariant }]}>
      {SHARE_KINDS.map((kind) => {
        const amount = split[kind][measure] ?? 0;
        const segmentStyle = { flexGrow: amount / total, backgroundColor: colors[kind].fill };
        return amount > 0 && <View key={kind} style={[styles.segment, segmentStyle]} />;
      })}
    </View>
  );
}

function ShareFigures({ kind, share }: { kind: EntryKind; share: EnergyShare }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance, formatMoney, formatCostPer100, distanceUnitLabel } = useFormatter();
  const Icon = ENTRY_KIND_ICONS[kind];

  return (
    <View accessible>
      <View style={styles.shareLabel}>
        <Icon size={16} color={colors[kind].text} />
        <Text variant="bodySmall" isSecondary>
          {t(`statistics.split.${kind}`)}
        </Text>
      </View>
      <Text variant="titleMedium">
        {share.distanceKm === null ? formatMoney(share.cost) : formatDistance(share.distanceKm)}
      </Text>
      {share.costPer100Km !== null && (
        <Text variant="bodySmall" isSecondary>
          {t('statistics.amountPer100', {
            amount: formatCostPer100(share.costPer100Km),
            unit: distanceUnitLabel,
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 3, borderRadius: RADII.full },
  segment: { flexBasis: 12, borderRadius: RADII.full },
  shareLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
