import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Item, ItemPlacement } from '../../api/generated';
import { CANVAS_ASPECT_RATIO, resolveLayout } from '../../domain/collageLayout';
import { radii } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { ItemImage } from '../closet/ItemImage';

type Props = {
  items: Item[];
  /** A saved arrangement. Without one, the items form the default flat lay. */
  layout?: ItemPlacement[] | null;
  imageSize?: 'thumbnail' | 'full';
  /** Wraps one item's image, for example to make it pressable. The result must fill its parent. */
  renderItem?: (item: Item, image: ReactElement) => ReactNode;
  style?: StyleProp<ViewStyle>;
};

function getPlacementStyle({ x, y, width, height, rotation }: ItemPlacement): ViewStyle {
  return {
    position: 'absolute',
    left: `${(x - width / 2) * 100}%`,
    top: `${(y - height / 2) * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
    transform: [{ rotate: `${rotation}rad` }],
  };
}

/** Draws an outfit on a 3:4 tile that fills its parent's width. */
export function OutfitCollage({
  items,
  layout = null,
  imageSize,
  renderItem,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.canvas, style]}>
      {resolveLayout(items, layout).map((placement) => {
        const item = items.find(({ id }) => id === placement.item_id)!;
        const image = <ItemImage item={item} size={imageSize} />;
        return (
          <View key={item.id} style={getPlacementStyle(placement)}>
            {renderItem ? renderItem(item, image) : image}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  canvas: {
    aspectRatio: CANVAS_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.garmentTile,
  },
}));
