import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../components/ui/icon-button';
import { Text } from '../../../components/ui/text';
import { TextButton } from '../../../components/ui/text-button';
import { addMonthsToMonth, type IsoMonth } from '../../../domain/dates';
import { useFormatter } from '../../../i18n/localization-provider';
import { COMPACT_SCREEN_WIDTH } from '../../../theme/metrics';

interface CalendarHeaderProps {
  month: IsoMonth;
  currentMonth: IsoMonth;
  onChangeMonth: (month: IsoMonth) => void;
}

export function CalendarHeader({
  month,
  currentMonth,
  onChangeMonth,
}: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const fitsTodayButton = width / fontScale >= COMPACT_SCREEN_WIDTH;
  return (
    <View style={styles.header}>
      <Text role="heading" variant="titleMedium" style={styles.title}>
        {formatter.capitalizeText(formatter.formatMonth(month, 'withYear'))}
      </Text>
      <View style={styles.buttons}>
        {month !== currentMonth && fitsTodayButton && (
          <TextButton label={t('common.today')} onPress={() => onChangeMonth(currentMonth)} />
        )}
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('maintenance.calendar.previousMonth')}
          isDirectional
          onPress={() => onChangeMonth(addMonthsToMonth(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t('maintenance.calendar.nextMonth')}
          isDirectional
          onPress={() => onChangeMonth(addMonthsToMonth(month, 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: 14 },
  title: { flex: 1 },
  buttons: { flexDirection: 'row' },
});
