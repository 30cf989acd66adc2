import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/ui/icon-tile';
import { ListRow } from '../../../components/ui/list-row';
import { RowGroup } from '../../../components/ui/row-group';
import { Section } from '../../../components/ui/section';
import type { ServiceTotals } from '../../../data/service-records/service-records-repository';
import { useFormatter } from '../../../i18n/localization-provider';

interface ServiceHistoryLinkProps {
  vehicleId: string | null;
  totals: ServiceTotals;
}

export function ServiceHistoryLink({ vehicleId, totals }: ServiceHistoryLinkProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Section title={t('maintenance.service.history')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Wrench} colorRole="service" />}
          title={t('common.recordCount', { count: totals.recordCount })}
          value={formatter.formatMoney(totals.totalCost)}
          hasChevron
          onPress={() => router.navigate({ pathname: '/service-records', params: { vehicleId } })}
        />
      </RowGroup>
    </Section>
  );
}
