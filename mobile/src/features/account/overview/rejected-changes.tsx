import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/ui/error-state';
import { ListRow } from '../../../components/ui/list-row';
import { RowGroup } from '../../../components/ui/row-group';
import { Section } from '../../../components/ui/section';
import { Skeleton } from '../../../components/ui/skeleton';
import { Text } from '../../../components/ui/text';
import type { RejectedChange } from '../../../data/sync/push-repository';
import { useRejectedChangesQuery } from '../../../data/sync/sync-hooks';
import { getRecordedDate } from '../../../domain/dates';
import { useFormatter } from '../../../i18n/localization-provider';
import { useTheme } from '../../../theme/theme-provider';

export function RejectedChanges(): ReactElement {
  const { t } = useTranslation();
  const changesQuery = useRejectedChangesQuery();

  if (changesQuery.isPending)
    return <Skeleton blocks={[{ height: 24, width: '40%' }, { height: 120 }]} />;
  if (changesQuery.isError) return <ErrorState onRetry={changesQuery.refetch} />;
  return (
    <Section title={t('account.rejected.title')}>
      <Text variant="bodySmall" isSecondary>
        {t('account.rejected.message')}
      </Text>
      <RowGroup>
        {changesQuery.data.map((change) => (
          <RejectedChangeRow key={`${change.type}/${change.record.id}`} change={change} />
        ))}
      </RowGroup>
    </Section>
  );
}

function RejectedChangeRow({ change }: { change: RejectedChange }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();

  function describeRecord({ type, record }: RejectedChange): {
    title: string;
    value?: string;
    href: Href;
  } {
    switch (type) {
      case 'entry':
        return {
          title: t('account.rejected.entry'),
          value: formatter.formatDate(getRecordedDate(record.dateTime), 'medium'),
          href: `/entries/${record.id}`,
        };
      case 'vehicle':
        return { title: record.name, href: `/vehicles/${record.id}` };
      case 'fuelType':
        return { title: record.name, href: `/fuel-types/${record.id}` };
      case 'serviceRecord':
        return { title: record.title, href: `/service-records/${record.id}` };
      case 'reminder':
        return { title: record.title, href: `/reminders/${record.id}` };
      case 'setting':
        return { title: t('account.rejected.setting'), href: '/settings' };
    }
  }

  const { href, ...labels } = describeRecord(change);
  const isEditable = !change.record.deleted;
  return (
    <ListRow
      {...labels}
      hasChevron={isEditable}
      onPress={isEditable ? () => router.navigate(href) : undefined}
    >
      <Text variant="bodySmall" color={colors.error.text}>
        {t(`serverErrors.${change.rejection.code}`)}
      </Text>
      <Text variant="bodySmall" isSecondary>
        {change.rejection.message}
      </Text>
    </ListRow>
  );
}
