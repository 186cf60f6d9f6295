import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { ItemPlacement } from '../../api/generated';
import { radii } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import type { CanvasSize } from './useCollageGesture';

type Props = {
  placement: ItemPlacement;
  liveLayout: SharedValue<ItemPlacement[]>;
  canvasSize: CanvasSize;
};

export function SelectionFrame({ placement, liveLayout, canvasSize }: Props): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, width, height, rotation } =
      liveLayout.get().find(({ item_id }) => item_id === placement.item_id) ?? placement;
    return {
      left: (x - width / 2) * canvasSize.width,
      top: (y - height / 2) * canvasSize.height,
      width: width * canvasSize.width,
      height: height * canvasSize.height,
      transform: [{ rotate: `${rotation}rad` }],
    };
  });
  return <Animated.View style={[styles.frame, animatedStyle]} />;
}

const useStyles = createStyles((colors) => ({
  frame: {
    position: 'absolute',
    borderRadius: radii.tag,
    borderWidth: 2,
    borderColor: colors.accent,
    // The accent alone is too faint on a pale tile or photo.
    boxShadow: `0 0 0 1px ${colors.scrim}`,
    pointerEvents: 'none',
  },
}));
