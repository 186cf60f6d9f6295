import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
// Unlike React Native's list, this one scrolls sideways inside a draggable sheet on Android.
import { FlatList } from 'react-native-gesture-handler';

import type { Item } from '../../api/generated';
import { getItemName } from '../../domain/itemText';
import { CATEGORY_LABELS } from '../../domain/options';
import { spacing } from '../../styles/metrics';
import { ItemTile } from '../closet/ItemTile';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';

type Props = {
  isVisible: boolean;
  item: Item;
  /** Best first. */
  alternatives: Item[];
  isLocked: boolean;
  onSwap: (alternative: Item) => void;
  onToggleLock: () => void;
  /** Defined if the outfit is complete without `item`. */
  onRemove?: () => void;
  onClose: () => void;
};

export function SwapItemSheet({
  isVisible,
  item,
  alternatives,
  isLocked,
  onSwap,
  onToggleLock,
  onRemove,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={getItemName(item)} onClose={onClose}>
      <AppText variant="label" color="secondaryText">
        {alternatives.length > 0
          ? 'Swap it for one of these'
          : `You have no other ${CATEGORY_LABELS[item.category].plural.toLowerCase()} to swap in.`}
      </AppText>
      {alternatives.length > 0 && (
        <FlatList
          horizontal
          data={alternatives}
          keyExtractor={({ id }) => id}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.alternatives}
          renderItem={({ item: alternative }) => (
            <View style={styles.alternative}>
              <ItemTile item={alternative} onPress={onSwap} />
              <AppText aria-hidden variant="caption" numberOfLines={2}>
                {getItemName(alternative)}
              </AppText>
            </View>
          )}
        />
      )}
      <ListGroup>
        <SwitchRow
          icon="lock-outline"
          label="Lock this piece"
          description="It stays when you tap Another"
          value={isLocked}
          onChange={onToggleLock}
        />
        {onRemove && (
          <ListRow
            icon="minus-circle-outline"
            label="Leave it out"
            accessory={<View />}
            onPress={onRemove}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  alternatives: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  alternative: { width: 104, gap: spacing.xs },
});
