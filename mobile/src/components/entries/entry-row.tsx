import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { EntryListItem } from '../../data/history/history-repository';
import { getRecordedDate, type IsoDate } from '../../domain/dates';
import { isFreeCharge } from '../../domain/entries/entry-input';
import { useFormatter } from '../../i18n/localization-provider';
import { SPACING } from '../../theme/metrics';
import { Badge } from '../ui/badge';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { EntryKindTile } from './entry-kind-tile';
import { useConsumptionFormatter } from './use-consumption-formatter';

interface EntryRowProps extends AccessibilityProps {
  item: EntryListItem;
  /** Makes the date relative. Without it the row shows day and month, for a list with month headers. */
  today?: IsoDate;
  /** For a list that mixes vehicles. */
  vehicleName?: string;
  onPress: () => void;
}

export function EntryRow({
  item: { entry, fuelTypeName, consumption, hasOdometerConflict },
  today,
  vehicleName,
  ...rowProps
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatConsumption = useConsumptionFormatter();

  const recordedDate = getRecordedDate(entry.dateTime);
  const date =
    today === undefined
      ? formatter.formatDate(recordedDate, 'dayMonthShort')
      : formatter.capitalizeText(formatter.formatRelativeDate(recordedDate, today));
  const title = fuelTypeName ?? t(`entries.kind.${entry.kind}`);
  const subtitle =
    entry.quantity === null
      ? date
      : t('common.pair', {
          first: date,
          second: formatter.formatQuantity(entry.quantity, entry.kind),
        });
  const cost = isFreeCharge(entry) ? t('entries.free') : formatter.formatMoney(entry.totalCost);
  const partialLabel = entry.full ? undefined : t('entries.partial');
  const caption = consumption === null ? partialLabel : formatConsumption(consumption, entry.kind);
  const details = [vehicleName, entry.note].filter(Boolean).join(', ');
  const warning = hasOdometerConflict ? t('entries.error.odometerOutOfOrder') : null;

  return (
    <ListRow
      {...rowProps}
      aria-label={[title, cost, subtitle, caption, vehicleName, entry.note, warning]
        .filter(Boolean)
        .join(', ')}
      leading={<EntryKindTile kind={entry.kind} />}
      title={title}
      value={cost}
      subtitle={subtitle}
      valueCaption={caption}
    >
      {details !== '' && (
        <Text variant="bodySmall" isSecondary numberOfLines={2}>
          {details}
        </Text>
      )}
      {warning !== null && (
        <View style={styles.warning}>
          <Badge label={warning} colorRole="warning" icon={TriangleAlert} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ warning: { marginTop: SPACING.xs } });
