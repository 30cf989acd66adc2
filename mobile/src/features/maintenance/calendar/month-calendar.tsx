import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card } from '../../../components/ui/card';
import {
  addMonthsToMonth,
  getIsoMonth,
  getMonthRange,
  type IsoDate,
  type IsoMonth,
} from '../../../domain/dates';
import { useFormatter } from '../../../i18n/localization-provider';
import { useServices } from '../../../platform/services';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme-provider';
import { CalendarDay, type DayMarking } from './calendar-day';
import { CalendarHeader } from './calendar-header';
import { CalendarLegend } from './calendar-legend';
import type { CalendarMark } from './calendar-marks';
import { WeekdayRow } from './weekday-row';

const SWIPE_DISTANCE = 32;
const SCROLL_DISTANCE = 16;

interface MonthCalendarProps {
  /** Its month is the one shown. */
  selectedDate: IsoDate;
  today: IsoDate;
  marks: readonly CalendarMark[];
  onSelectDate: (date: IsoDate) => void;
}

export function MonthCalendar({
  selectedDate,
  today,
  marks,
  onSelectDate,
}: MonthCalendarProps): ReactElement {
  const formatter = useFormatter();
  const { colors, colorScheme, layoutDirection } = useTheme();
  const { deviceLocale, systemUi } = useServices();
  const month = getIsoMonth(selectedDate);
  const currentMonth = getIsoMonth(today);

  function changeMonth(newMonth: IsoMonth): void {
    onSelectDate(newMonth === currentMonth ? today : getMonthRange(newMonth).startDate);
    systemUi.announce(formatter.formatMonth(newMonth, 'withYear'));
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onEnd(({ translationX }) => {
      const isTowardsStart = layoutDirection === 'rtl' ? translationX > 0 : translationX < 0;
      changeMonth(addMonthsToMonth(month, isTowardsStart ? 1 : -1));
    });

  const markedDates: Record<IsoDate, DayMarking> = {};
  for (const { date, kind } of marks) {
    // CalendarDot chooses the colour from the key.
    markedDates[date] = { dots: [...(markedDates[date]?.dots ?? []), { key: kind, color: '' }] };
  }
  markedDates[today] = { ...markedDates[today], today: true };
  markedDates[selectedDate] = { ...markedDates[selectedDate], selected: true };

  return (
    <Card style={styles.card}>
      <CalendarHeader month={month} currentMonth={currentMonth} onChangeMonth={changeMonth} />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <Calendar
            // The library caches its styles, and announces a month change in English.
            key={`${colorScheme}-${month}`}
            current={selectedDate}
            firstDay={deviceLocale.firstWeekday}
            hideExtraDays
            customHeader={WeekdayRow}
            dayComponent={CalendarDay}
            markedDates={markedDates}
            theme={{ calendarBackground: colors.surface, weekVerticalMargin: 0 }}
            onDayPress={({ dateString }) => onSelectDate(dateString)}
          />
        </View>
      </GestureDetector>
      <CalendarLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 2, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
