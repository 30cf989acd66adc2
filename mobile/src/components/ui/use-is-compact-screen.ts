import { useWindowDimensions } from 'react-native';

import { COMPACT_SCREEN_WIDTH } from '../../theme/metrics';

export function useIsCompactScreen(): boolean {
  return useWindowDimensions().width < COMPACT_SCREEN_WIDTH;
}
