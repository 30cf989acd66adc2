import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/ui/card';
import { HeroFigure } from '../../components/ui/hero-figure';
import { StatRow } from '../../components/ui/stat-row';
import { Text } from '../../components/ui/text';
import type { Backup } from '../../data/backup/backup-format';
import { toIsoDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/localization-provider';

function countLiveRecords(records: readonly { deleted: boolean }[]): number {
  return records.filter((record) => !record.deleted).length;
}

export function BackupContents({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatNumber } = useFormatter();
  const { records } = backup;
  const createdAt = new Date(backup.createdAt);
  const entryCount = countLiveRecords(records.entry);
  const scheduledReminders = records.reminder.filter(({ state }) => state === 'scheduled');
  const stats = [
    { label: t('common.vehicles'), value: formatNumber(countLiveRecords(records.vehicle)) },
    {
      label: t('common.service'),
      value: formatNumber(countLiveRecords(records.serviceRecord)),
    },
    { label: t('common.reminders'), value: formatNumber(countLiveRecords(scheduledReminders)) },
  ];

  return (
    <>
      <View accessible>
        <Text variant="bodySmall" isSecondary>
          {t('backup.createdAt', {
            date: formatDate(toIsoDate(createdAt), 'long'),
            time: formatTime(createdAt),
          })}
        </Text>
        <HeroFigure
          value={formatNumber(entryCount)}
          caption={t('backup.entryCaption', { count: entryCount })}
        />
      </View>
      <Card>
        <StatRow stats={stats} />
      </Card>
    </>
  );
}
