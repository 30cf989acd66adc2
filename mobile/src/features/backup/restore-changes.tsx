import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/ui/icon-tile';
import { ListRow } from '../../components/ui/list-row';
import { RowGroup } from '../../components/ui/row-group';
import { Section } from '../../components/ui/section';
import { Text } from '../../components/ui/text';
import {
  VISIBLE_RESTORE_ACTIONS,
  type RestorePreview,
  type VisibleRestoreAction,
} from '../../data/backup/restore-backup';

const ACTION_ICONS: Record<VisibleRestoreAction, LucideIcon> = {
  add: Plus,
  update: RefreshCw,
  undelete: RotateCcw,
  delete: Trash,
};

export function RestoreChanges({ preview }: { preview: RestorePreview }): ReactElement {
  const { t } = useTranslation();
  const actions = VISIBLE_RESTORE_ACTIONS.filter((action) => preview.actionCounts[action] > 0);

  return (
    <Section title={t('backup.changesTitle')}>
      <RowGroup dividerInset="tile">
        {actions.map((action) => (
          <ListRow
            key={action}
            leading={
              <IconTile
                icon={ACTION_ICONS[action]}
                colorRole={action === 'delete' ? 'error' : 'accent'}
              />
            }
            title={t(`backup.action.${action}`)}
            subtitle={t('common.recordCount', { count: preview.actionCounts[action] })}
          />
        ))}
        {preview.changesSettings && (
          <ListRow
            leading={<IconTile icon={Settings} colorRole="neutral" />}
            title={t('settings.title')}
            subtitle={t('backup.settingsReplaced')}
          />
        )}
      </RowGroup>
      <Text variant="bodySmall" isSecondary>
        {t('backup.othersKept')}
      </Text>
    </Section>
  );
}
