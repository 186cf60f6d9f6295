import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { buildMonthGrid, getWeekdayLabels } from '../../domain/calendar';
import type { LocalDate } from '../../domain/dates';
import type { CalendarDay } from '../../domain/plannedOutfits';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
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
  const isNarrow = useWindowDimensions().width < 7 * MIN_TOUCH_SIZE + 2 * spacing.gutter;
  const [calendar] = useCalendars();
  // expo-localization numbers the weekdays from 1 for Sunday.
  const firstWeekday = calendar.firstWeekday ? calendar.firstWeekday - 1 : undefined;
  return (
    <View
      role="radiogroup"
      accessibilityLabel="Day"
      style={isNarrow ? styles.narrowGrid : styles.grid}
    >
      <View aria-hidden style={styles.weekdays}>
        {getWeekdayLabels(firstWeekday).map((label) => (
          <AppText
            key={label}
            variant="caption"
            color="secondaryText"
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
                  isCompact={!week.some((weekDate) => weekDate && days.has(weekDate))}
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
  grid: { marginHorizontal: -2 },
  // Reaching into the gutter keeps each of the seven cells 44 wide on a 320-wide screen.
  narrowGrid: { marginHorizontal: -(spacing.sm + 2) },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
