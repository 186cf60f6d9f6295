import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item, Season } from '../../api/generated';
import type { LocalDate } from '../../domain/dates';
import { describeItems, getItemName } from '../../domain/itemText';
import { describeUnwornItem } from '../../domain/statisticsText';
import { isInSeason } from '../../domain/unwornItems';
import { useClosetActions } from '../../stores/closetHooks';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { ItemRow } from '../closet/ItemRow';
import { useItemCommands } from '../closet/useItemCommands';
import { Button } from '../common/Button';

type Props = { item: Item; today: LocalDate; season: Season };

export function UnwornItemRow({ item, today, season }: Props): ReactElement {
  const styles = useStyles();
  const { updateItem } = useClosetActions();
  const { setStatus } = useItemCommands();
  const name = getItemName(item);
  const isPrioritized = item.is_prioritized;
  const seasonNote = isInSeason(item, season) ? '' : '\nOut of season';

  function togglePriority(): void {
    updateItem(item.id, { is_prioritized: !isPrioritized });
    if (!isPrioritized) {
      showToast(`We’ll suggest ${describeItems([item])} when the weather suits it`);
    }
  }

  return (
    <View style={styles.row}>
      <ItemRow item={item} description={describeUnwornItem(item, today) + seasonNote} />
      <View style={styles.actions}>
        <Button
          label="Wear soon"
          accessibilityLabel={`${isPrioritized ? 'Cancel wear soon' : 'Wear soon'}: ${name}`}
          icon={isPrioritized ? 'check' : 'clock-outline'}
          variant={isPrioritized ? 'primary' : 'secondary'}
          size="small"
          onPress={togglePriority}
          style={styles.action}
        />
        <Button
          label="Archive"
          accessibilityLabel={`Archive: ${name}`}
          icon="archive-outline"
          variant="secondary"
          size="small"
          onPress={() => setStatus([item], 'archived')}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
}));
