import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, type LocalDate } from '../../domain/dates';
import type { CalendarDay } from '../../domain/plannedOutfits';
import { formatCount } from '../../domain/text';
import { CARD_ASPECT_RATIO, radii } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { RecordCollage } from './RecordCollage';

type Props = {
  date: LocalDate;
  day?: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  onPress: (date: LocalDate) => void;
};

export const DayCell = memo(function DayCell({
  date,
  day,
  isToday,
  isSelected,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const wearCount = day?.wearLogs.length ?? 0;
  const record = day?.wearLogs[0] ?? day?.pendingPlan;
  const labels = [
    formatDate(date, 'long'),
    isToday && 'today',
    wearCount > 0 && `${formatCount(wearCount, 'outfit')} worn`,
    day?.pendingPlan && 'outfit planned',
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={labels.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View style={[styles.number, isToday && styles.today]}>
        <AppText
          variant="caption"
          color={isToday ? 'onAccent' : 'secondaryText'}
          maxFontSizeMultiplier={1.5}
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
      <View style={styles.tile}>
        {record && <RecordCollage record={record} />}
        {record && wearCount === 0 && <View style={[styles.outline, styles.planned]} />}
        {isSelected && <View style={[styles.outline, styles.selected]} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  cell: { gap: 2, padding: 2 },
  number: { alignSelf: 'center', paddingHorizontal: 6, borderRadius: radii.circle },
  today: { backgroundColor: colors.accent },
  tile: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  outline: { ...StyleSheet.absoluteFill, borderRadius: radii.tile },
  planned: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.accentText },
  selected: { borderWidth: 2, borderColor: colors.text },
}));
