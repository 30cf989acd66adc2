import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';

/** Gives every chart that shows March a width, because Jest performs no layout. */
export async function layOutCharts() {
  for (const monthButton of await screen.findAllByRole('button', { name: /^March, / })) {
    fireEvent(monthButton, 'layout', { nativeEvent: { layout: { width: 280 } } });
  }
}

/** Returns the values of the only bar chart, as one list for each colour. */
export function getBarSeries() {
  const bars = screen.UNSAFE_getByType(BarChart).props.data;
  const colors = new Set(bars.map((bar) => bar.frontColor));
  return [...colors].map((color) =>
    bars.filter((bar) => bar.frontColor === color).map((bar) => bar.value),
  );
}

export function getFirstLineChartProps() {
  return screen.UNSAFE_getAllByType(LineChart)[0].props;
}
