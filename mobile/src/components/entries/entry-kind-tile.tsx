import type { EntryKind } from '@tankwatt/contract';
import type { ReactElement } from 'react';

import { IconTile } from '../ui/icon-tile';
import { ENTRY_KIND_ICONS } from './entry-kind-icons';

export function EntryKindTile({ kind }: { kind: EntryKind }): ReactElement {
  return <IconTile icon={ENTRY_KIND_ICONS[kind]} colorRole={kind} />;
}
