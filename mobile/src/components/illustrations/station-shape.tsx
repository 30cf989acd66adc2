import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '../../theme/illustration-colors';
import { useTheme } from '../../theme/theme-provider';
import { CarShape } from './car';

const { white, yellow, orange, blue } = ILLUSTRATION_COLORS;

export function StationShape(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Path d="M58 84c22 0 4 34 30 26M298 96c-22 0-10 30-36 20" stroke={colors.outlineShadow} />
      <Rect x={12} y={42} width={46} height={98} rx={8} fill={orange} />
      <Rect x={21} y={53} width={28} height={22} rx={4} fill={white} />
      <Path d="M35 90c4 6 8 9 8 14a8 8 0 0 1-16 0c0-5 4-8 8-14Z" fill={white} />
      <Rect x={298} y={34} width={40} height={106} rx={12} fill={blue} />
      <Path d="m321 48-13 20h10l-3 15 14-21h-10Z" fill={yellow} />
      <G transform="translate(80 48)">
        <CarShape bodyColor={colors.accent.fill} />
      </G>
    </>
  );
}
