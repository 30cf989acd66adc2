import type { ReactElement } from 'react';

import { ScreenBody, type ScreenBodyProps } from './screen-body';
import { ScreenFrame, type ScreenHeaderProps } from './screen-frame';

/** A tab with its large title. The tab bar holds the bottom inset. */
export function TabScreen({
  title,
  actions,
  ...bodyProps
}: ScreenHeaderProps & ScreenBodyProps): ReactElement {
  return (
    <ScreenFrame title={title} titleVariant="headline" actions={actions}>
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}
