import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Outfit } from '../../api/generated';
import { formatRelativeDate } from '../../domain/dates';
import { listOutfitWearDates } from '../../domain/wearLogs';
import { useToday } from '../../hooks/useToday';
import { useWearLogs } from '../../stores/closetHooks';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { FigureRow } from '../common/FigureRow';

type Props = { outfit: Outfit; name: string };

export function OutfitSummary({ outfit, name }: Props): ReactElement {
  const today = useToday();
  const wearDates = listOutfitWearDates(useWearLogs(), outfit);
  const lastWornOn = wearDates[wearDates.length - 1];
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="title" style={styles.name}>
          {name}
        </AppText>
        {outfit.occasion && (
          <View style={styles.occasion}>
            <Chip label={outfit.occasion} />
          </View>
        )}
      </View>
      <FigureRow
        figures={[
          { label: 'Times worn', value: wearDates.length },
          {
            label: 'Last worn',
            value: lastWornOn ? formatRelativeDate(lastWornOn, today) : 'Never',
          },
          { label: 'Items', value: outfit.item_ids.length },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  occasion: { maxWidth: '100%' },
});
