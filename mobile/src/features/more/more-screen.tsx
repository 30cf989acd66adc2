import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CarFront from 'lucide-react-native/icons/car-front';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Fuel from 'lucide-react-native/icons/fuel';
import Import from 'lucide-react-native/icons/import';
import Info from 'lucide-react-native/icons/info';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRow } from '../../components/account/account-row';
import { Badge } from '../../components/ui/badge';
import { RowGroup } from '../../components/ui/row-group';
import { Section } from '../../components/ui/section';
import { TabScreen } from '../../components/ui/tab-screen';
import { Text } from '../../components/ui/text';
import { useDeviceState } from '../../data/device-state/device-state-hooks';
import { useDueReminderCountQuery } from '../../data/reminders/reminders-hooks';
import { useVehicleSelectionQuery } from '../../data/vehicles/vehicles-hooks';
import { toIsoDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/localization-provider';
import { DestinationRow } from './destination-row';

/** Every destination stays reachable while the counts load, or if they fail to. */
export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.more')}>
      <AccountRow />
      <GarageSection />
      <DataSection />
      <Section title={t('more.app')}>
        <RowGroup>
          <DestinationRow href="/settings" icon={Settings} title={t('settings.title')} />
          <DestinationRow href="/feedback" icon={MessageSquare} title={t('feedback.send')} />
          <DestinationRow href="/about" icon={Info} title={t('about.title')} />
        </RowGroup>
      </Section>
    </TabScreen>
  );
}

function GarageSection(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const vehicleCount = useVehicleSelectionQuery().data?.activeVehicles.length ?? 0;
  const dueCount = useDueReminderCountQuery().data ?? 0;

  return (
    <Section title={t('more.garage')}>
      <RowGroup>
        <DestinationRow
          href="/vehicles"
          icon={CarFront}
          title={t('common.vehicles')}
          trailing={vehicleCount > 0 && <Text isSecondary>{formatNumber(vehicleCount)}</Text>}
        />
        <DestinationRow
          href="/maintenance"
          icon={CalendarDays}
          title={t('maintenance.title')}
          trailing={
            dueCount > 0 && (
              <Badge colorRole="warning" label={t('more.dueCount', { count: dueCount })} />
            )
          }
        />
        <DestinationRow href="/fuel-types" icon={Fuel} title={t('fuelTypes.title')} />
      </RowGroup>
    </Section>
  );
}

function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { lastBackupAt } = useDeviceState();
  const lastBackupText = lastBackupAt
    ? t('more.lastBackup', { date: formatDate(toIsoDate(new Date(lastBackupAt)), 'medium') })
    : undefined;

  return (
    <Section title={t('more.data')}>
      <RowGroup>
        <DestinationRow href="/export" icon={Share} title={t('common.exportReport')} />
        <DestinationRow href="/import" icon={Import} title={t('common.importFromApp')} />
        <DestinationRow
          href="/backup"
          icon={DatabaseBackup}
          title={t('backup.title')}
          subtitle={lastBackupText}
        />
      </RowGroup>
    </Section>
  );
}
