import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { DayPanel } from '../components/calendar/DayPanel';
import { MonthGrid } from '../components/calendar/MonthGrid';
import { MonthHeader } from '../components/calendar/MonthHeader';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { NavigationHeader } from '../components/common/NavigationHeader';
import { Screen } from '../components/common/Screen';
import { ScreenContent } from '../components/common/ScreenContent';
import { Skeleton } from '../components/common/Skeleton';
import { useCalendarDays } from '../hooks/useCalendarDays';
import { useToday } from '../hooks/useToday';
import type { StackScreenProps } from '../navigation/types';
import { useSyncStatus } from '../stores/closetHooks';
import { spacing } from '../styles/metrics';

export function CalendarScreen({ route }: StackScreenProps<'Calendar'>): ReactElement {
  const today = useToday();
  const days = useCalendarDays();
  const { initialSync, refresh } = useSyncStatus();
  // A deep link can carry any text as its date.
  const [selectedDate, setSelectedDate] = useState(() =>
    z.iso.date().catch(today).parse(route.params?.date),
  );

  return (
    <Screen>
      <NavigationHeader title="Calendar">
        {selectedDate !== today && (
          <Button
            label="Today"
            variant="text"
            size="small"
            onPress={() => setSelectedDate(today)}
          />
        )}
      </NavigationHeader>
      <ScreenContent contentContainerStyle={styles.content}>
        {initialSync === 'failed' && (
          <Banner
            tone="error"
            message="We couldn’t load your calendar"
            action={{ label: 'Retry', onPress: refresh }}
          />
        )}
        <MonthHeader today={today} selectedDate={selectedDate} onSelect={setSelectedDate} />
        <MonthGrid
          days={days}
          today={today}
          selectedDate={selectedDate}
          onSelect={setSelectedDate}
        />
        {initialSync === 'pending' ? (
          <Skeleton style={styles.skeleton} />
        ) : (
          <DayPanel
            key={selectedDate}
            date={selectedDate}
            today={today}
            day={days.get(selectedDate)}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: 0 },
  skeleton: { height: 150, marginTop: spacing.md },
});
