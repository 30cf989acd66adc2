import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon-tile';
import { Text } from '../ui/text';

interface MissingChartCardProps {
  caption: string;
  /** Says what to log. */
  hint: string;
}

/** Replaces a chart that has too little data. */
export function MissingChartCard({ caption, hint }: MissingChartCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible>
      <Text variant="bodySmall" isSecondary>
        {caption}
      </Text>
      <View style={styles.row}>
        <IconTile icon={ChartLine} colorRole="neutral" />
        <View style={styles.texts}>
          <Text variant="bodyLargeStrong">{t('statistics.needTwoEntries')}</Text>
          <Text variant="bodySmall" isSecondary>
            {hint}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
