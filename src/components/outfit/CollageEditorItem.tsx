import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Item, ItemPlacement } from '../../api/generated';
import { getItemName } from '../../domain/itemText';
import { ItemImage } from '../closet/ItemImage';
import { COLLAGE_ACTIONS, type CollageAction } from './collageTools';
import type { CanvasSize } from './useCollageGesture';

type Props = {
  item: Item;
  placement: ItemPlacement;
  liveLayout: SharedValue<ItemPlacement[]>;
  canvasSize: CanvasSize;
  isSelected: boolean;
  onSelect: () => void;
  onAction: (action: CollageAction) => void;
};

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  ...COLLAGE_ACTIONS.map(({ label }) => ({ name: label, label })),
];

export function CollageEditorItem({
  item,
  placement,
  liveLayout,
  canvasSize,
  isSelected,
  onSelect,
  onAction,
}: Props): ReactElement {
  // The view is laid out at the canvas's width and scaled, so that a pinch causes no layout pass.
  const viewHeight = (canvasSize.height * placement.height) / placement.width;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, width, rotation } =
      liveLayout.get().find(({ item_id }) => item_id === placement.item_id) ?? placement;
    return {
      transform: [
        { translateX: (x - 0.5) * canvasSize.width },
        { translateY: y * canvasSize.height - viewHeight / 2 },
        { rotate: `${rotation}rad` },
        { scale: width },
      ],
    };
  });

  return (
    <Animated.View
      accessible
      role="button"
      accessibilityLabel={`Arrange ${getItemName(item)}`}
      aria-selected={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = COLLAGE_ACTIONS.find(({ label }) => label === nativeEvent.actionName);
        onSelect();
        if (action) {
          onAction(action);
        }
      }}
      style={[styles.item, { width: canvasSize.width, height: viewHeight }, animatedStyle]}
    >
      <View style={styles.image}>
        <ItemImage item={item} size="full" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', top: 0, left: 0 },
  image: { flex: 1, pointerEvents: 'none' },
});
