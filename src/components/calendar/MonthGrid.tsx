import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildMonthGrid, getWeekdayLabels } from '../../domain/calendar';
import type { LocalDate } from '../../domain/dates';
import type { CalendarDay } from '../../domain/plannedOutfits';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { DayCell } from './DayCell';

type Props = {
  days: ReadonlyMap<LocalDate, CalendarDay>;
  today: LocalDate;
  /** The grid shows the month of this date. */
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
};

export function MonthGrid({ days, today, selectedDate, onSelect }: Props): ReactElement {
  const [calendar] = useCalendars();
  // expo-localization numbers the weekdays from 1 for Sunday.
  const firstWeekday = calendar.firstWeekday ? calendar.firstWeekday - 1 : undefined;
  return (
    <View role="radiogroup" accessibilityLabel="Day" style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {getWeekdayLabels(firstWeekday).map((label) => (
          <AppText
            key={label}
            variant="caption"
            isCentered
            maxFontSizeMultiplier={1.5}
            style={styles.column}
          >
            {label}
          </AppText>
        ))}
      </View>
      {buildMonthGrid(selectedDate, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, index) => (
            <View key={date ?? index} style={styles.column}>
              {date && (
                <DayCell
                  date={date}
                  day={days.get(date)}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaching into the gutter keeps each of the seven cells 44 wide on a 320-wide screen.
  grid: { marginHorizontal: -(spacing.sm + 2), gap: 2 },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
