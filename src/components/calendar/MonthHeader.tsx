import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths, getStartOfMonth } from '../../domain/calendar';
import { formatDate, type LocalDate } from '../../domain/dates';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

type Props = { today: LocalDate; selectedDate: LocalDate; onSelect: (date: LocalDate) => void };

export function MonthHeader({ today, selectedDate, onSelect }: Props): ReactElement {
  function selectMonth(offset: number): void {
    const firstDate = addMonths(selectedDate, offset);
    onSelect(firstDate === getStartOfMonth(today) ? today : firstDate);
  }

  return (
    <View style={styles.header}>
      <AppText role="heading" aria-live="polite" variant="sheetTitle" style={styles.title}>
        {formatDate(selectedDate, 'monthAndYear')}
      </AppText>
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous month"
        onPress={() => selectMonth(-1)}
      />
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Next month"
        onPress={() => selectMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
});
