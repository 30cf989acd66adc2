import type { ReactElement, ReactNode } from 'react';

import { Columns } from '../../../components/ui/columns';
import { useIsCompactScreen } from '../../../components/ui/use-is-compact-screen';

/** Stacks the fields on a compact screen, where a date does not fit half the width. */
export function DateAndOdometerColumns({ children }: { children: ReactNode }): ReactElement {
  const isCompact = useIsCompactScreen();
  return isCompact ? <>{children}</> : <Columns>{children}</Columns>;
}
