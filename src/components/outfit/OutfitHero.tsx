import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Item, ItemPlacement } from '../../api/generated';
import { CANVAS_ASPECT_RATIO } from '../../domain/collageLayout';
import { getItemName } from '../../domain/itemText';
import { formatList } from '../../domain/text';
import { radii } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { OutfitCollage } from './OutfitCollage';

type Props = {
  items: Item[];
  layout: ItemPlacement[] | null;
  /** The collage's largest height, as a fraction of the window's. */
  heightFraction: number;
};

/** A full-width tile with the collage at its centre. */
export function OutfitHero({ items, layout, heightFraction }: Props): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={formatList(items.map(getItemName))}
      style={styles.tile}
    >
      <View style={[styles.collage, { maxWidth: height * heightFraction * CANVAS_ASPECT_RATIO }]}>
        <OutfitCollage items={items} layout={layout} imageSize="full" style={styles.canvas} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.garmentTile,
  },
  collage: { width: '100%' },
  // An item that overhangs the canvas is clipped at the tile's visible edge instead.
  canvas: { overflow: 'visible' },
}));
