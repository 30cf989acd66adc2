import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui/empty-state';
import { RowGroup } from '../../components/ui/row-group';
import { ValueRow } from '../../components/ui/value-row';
import type { DeviceState } from '../../data/device-state/device-state-repository';
import { toIsoDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/localization-provider';

export function BackupOverview({ deviceState }: { deviceState: DeviceState }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isOnboarded, lastBackupAt } = deviceState;

  if (!isOnboarded) {
    return (
      <EmptyState
        illustration="document"
        title={t('backup.restoreIntroTitle')}
        message={t('backup.restoreIntroMessage')}
      />
    );
  }
  return (
    <>
      <RowGroup>
        <ValueRow
          label={t('backup.lastBackup')}
          value={
            lastBackupAt === null
              ? t('common.never')
              : formatDate(toIsoDate(new Date(lastBackupAt)), 'long')
          }
        />
      </RowGroup>
      <EmptyState
        illustration="document"
        title={t('backup.introTitle')}
        message={t('backup.introMessage')}
      />
    </>
  );
}
