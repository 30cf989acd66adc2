import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChartLegend } from '../../components/charts/chart-legend';
import { MonthlyChart, type MonthlyChartProps } from '../../components/charts/monthly-chart';
import { Card } from '../../components/ui/card';
import { Text } from '../../components/ui/text';

interface ChartCardProps extends MonthlyChartProps {
  caption: string;
  /** The chart's main figure or finding. */
  headline: string;
  headlineVariant?: 'headline' | 'titleMedium';
}

export function ChartCard({
  caption,
  headline,
  headlineVariant = 'titleMedium',
  ...chartProps
}: ChartCardProps): ReactElement {
  return (
    <Card>
      <View accessible role="heading">
        <Text variant="bodySmall" isSecondary>
          {caption}
        </Text>
        <Text variant={headlineVariant}>{headline}</Text>
      </View>
      <MonthlyChart {...chartProps} />
      <ChartLegend {...chartProps} />
    </Card>
  );
}
