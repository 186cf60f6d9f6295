import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../api/generated';
import { getItemName } from '../../domain/itemText';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ItemImage } from './ItemImage';

type Props = {
  item: Item;
  /** Defined only while the tile is part of a selection. */
  isSelected?: boolean;
  onPress: (item: Item) => void;
  onLongPress?: (item: Item) => void;
};

/** A square tile that fills its parent's width. Pass stable callbacks to keep it memoised. */
export const ItemTile = memo(function ItemTile({
  item,
  isSelected,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const styles = useStyles();
  const name = getItemName(item);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      accessibilityLabel={item.is_unavailable ? `${name}, in the wash` : name}
      aria-checked={isSelected}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={styles.tile}
    >
      <View style={styles.image}>
        <ItemImage item={item} />
      </View>
      {isSelected && <View style={styles.selectionBorder} />}
      {isSelected && (
        <View style={[styles.badge, styles.selectionBadge]}>
          <Icon name="check" size={16} color="onAccent" />
        </View>
      )}
      {item.is_unavailable && (
        <View style={[styles.badge, styles.unavailableBadge]}>
          <Icon name="washing-machine" size={16} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  tile: { aspectRatio: 1, borderRadius: radii.tile, backgroundColor: colors.garmentTile },
  image: { position: 'absolute', inset: '8%' },
  selectionBorder: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.tile,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  badge: { position: 'absolute', padding: spacing.xs, borderRadius: radii.circle },
  selectionBadge: { top: 6, right: 6, backgroundColor: colors.accent },
  unavailableBadge: { bottom: 6, left: 6, backgroundColor: colors.background },
}));
