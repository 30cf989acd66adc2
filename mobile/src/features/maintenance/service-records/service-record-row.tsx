import type { ServiceRecord, Vehicle } from '@tankwatt/contract';
import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/ui/icon-tile';
import { ListRow } from '../../../components/ui/list-row';
import { Text } from '../../../components/ui/text';
import { useFormatter } from '../../../i18n/localization-provider';

interface ServiceRecordRowProps {
  record: ServiceRecord;
  vehicles: readonly Vehicle[];
}

export function ServiceRecordRow({ record, vehicles }: ServiceRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const date = formatter.formatDate(record.date, 'medium');
  const vehicle = vehicles.find(({ id }) => id === record.vehicleId);

  return (
    <ListRow
      leading={<IconTile icon={Wrench} colorRole="service" />}
      title={record.title}
      value={record.cost === null ? undefined : formatter.formatMoney(record.cost)}
      subtitle={vehicle ? t('common.pair', { first: vehicle.name, second: date }) : date}
      valueCaption={
        record.odometer === null ? undefined : formatter.formatDistance(record.odometer)
      }
      onPress={() => router.navigate(`/service-records/${record.id}`)}
    >
      {record.note !== '' && (
        <Text variant="bodySmall" isSecondary numberOfLines={2}>
          {record.note}
        </Text>
      )}
    </ListRow>
  );
}
