import type { ReactElement } from 'react';

import { Skeleton } from '../../components/ui/skeleton';

export function DashboardSkeleton(): ReactElement {
  return (
    <Skeleton
      blocks={[{ height: 80, width: '70%' }, { height: 80 }, { height: 200 }, { height: 190 }]}
    />
  );
}
