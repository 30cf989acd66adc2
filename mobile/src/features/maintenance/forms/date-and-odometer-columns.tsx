import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Columns } from '../../../components/ui/columns';
import { COMPACT_SCREEN_WIDTH } from '../../../theme/metrics';

/** Stacks the fields on a compact screen, where a date does not fit half the width. */
export function DateAndOdometerColumns({ children }: { children: ReactNode }): ReactElement {
  const isCompact = useWindowDimensions().width < COMPACT_SCREEN_WIDTH;
  return isCompact ? <>{children}</> : <Columns>{children}</Columns>;
}
