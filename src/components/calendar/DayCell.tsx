import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate, type LocalDate } from '../../domain/dates';
import type { CalendarDay } from '../../domain/plannedOutfits';
import { formatCount } from '../../domain/text';
import { lightColors } from '../../styles/colors';
import { CARD_ASPECT_RATIO, MIN_TOUCH_SIZE, radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { RecordCollage } from './RecordCollage';

type Props = {
  date: LocalDate;
  day?: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  /** Leaves out the space of the collage, for a week without any. */
  isCompact: boolean;
  onPress: (date: LocalDate) => void;
};

export const DayCell = memo(function DayCell({
  date,
  day,
  isToday,
  isSelected,
  isCompact,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const wearCount = day?.wearLogs.length ?? 0;
  const record = day?.wearLogs[0] ?? day?.pendingPlan;
  const isPlanned = record !== undefined && wearCount === 0;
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
      style={[styles.cell, isPlanned && styles.planned, isSelected && styles.selected]}
    >
      <View
        style={[
          styles.tile,
          record && styles.filledTile,
          isSelected && (record ? styles.selectedFilledTile : styles.selectedTile),
        ]}
      >
        <View style={[styles.number, isToday && styles.today]}>
          <AppText
            variant="caption"
            color={record || isToday ? 'onGarmentTile' : 'secondaryText'}
            maxFontSizeMultiplier={1.5}
          >
            {Number(date.slice(8))}
          </AppText>
        </View>
        {!isCompact && (
          <View style={styles.collage}>{record && <RecordCollage record={record} />}</View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  cell: { padding: 1, borderWidth: 1.5, borderColor: colors.background, borderRadius: radii.tile },
  planned: { borderStyle: 'dashed', borderColor: colors.accentText },
  selected: { borderStyle: 'solid', borderColor: colors.text },
  tile: {
    minHeight: MIN_TOUCH_SIZE - spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.surface,
  },
  selectedTile: { backgroundColor: colors.accentTint },
  filledTile: { backgroundColor: colors.garmentTile },
  // The dark theme's tint would hide dark garments.
  selectedFilledTile: { backgroundColor: lightColors.accentTint },
  number: { paddingHorizontal: 6, borderRadius: radii.circle },
  today: { backgroundColor: colors.accent },
  collage: { width: '84%', aspectRatio: CARD_ASPECT_RATIO },
}));
