import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme-provider';
import { ArtworkCanvas } from './artwork-canvas';
import {
  CalendarShape,
  ChartShape,
  CheckShape,
  CloudShape,
  DocumentShape,
  ReceiptShape,
  SearchShape,
  TrafficConeShape,
} from './object-shapes';
import { StationShape } from './station-shape';

const SHAPES = {
  station: StationShape,
  receipt: ReceiptShape,
  search: SearchShape,
  chart: ChartShape,
  calendar: CalendarShape,
  document: DocumentShape,
  cloud: CloudShape,
  success: CheckShape,
  error: TrafficConeShape,
};

export type IllustrationName = keyof typeof SHAPES;

/** A subject on a ground line in front of a yellow disc. */
export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const Shape = SHAPES[name];
  return (
    <ArtworkCanvas viewBoxWidth={350} viewBoxHeight={144} style={styles.canvas}>
      <Circle cx={175} cy={76} r={64} fill={colors.warning.container} stroke="none" />
      <Shape />
      <Path d={name === 'station' ? 'M4 140h342' : 'M50 140h250'} stroke={colors.outlineShadow} />
    </ArtworkCanvas>
  );
}

const styles = StyleSheet.create({ canvas: { width: '100%', maxWidth: 350, alignSelf: 'center' } });
