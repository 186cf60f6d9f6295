import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import type { Item, ItemPlacement } from '../../api/generated';
import { CANVAS_ASPECT_RATIO } from '../../domain/collageLayout';
import { getItemName } from '../../domain/itemText';
import { useItemList } from '../../hooks/useItemList';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { OutfitCollage } from '../outfit/OutfitCollage';
import { SaveOutfitButton } from './SaveOutfitButton';

/** Keeps the actions visible on a 568-high screen. */
const MIN_COLLAGE_HEIGHT = 130;

type Props = {
  itemIds: string[];
  layout?: ItemPlacement[] | null;
  lockedItemIds?: string[];
  /** A warning about the outfit. */
  note?: string | null;
  /** Says what `onItemPress` does. */
  itemHint: string;
  onItemPress: (item: Item) => void;
  /** Shown under the collage. */
  children?: ReactNode;
};

/** One page of OutfitPager: the largest collage that fits, with pressable items. */
export function OutfitPage({
  itemIds,
  layout,
  lockedItemIds = [],
  note,
  itemHint,
  onItemPress,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const items = useItemList(itemIds);
  const [area, setArea] = useState<LayoutRectangle>();

  function renderItem(item: Item, image: ReactElement): ReactElement {
    const isLocked = lockedItemIds.includes(item.id);
    return (
      <Touchable
        accessibilityLabel={isLocked ? `${getItemName(item)}, locked` : getItemName(item)}
        accessibilityHint={itemHint}
        onPress={() => onItemPress(item)}
        style={styles.item}
      >
        <View style={StyleSheet.absoluteFill}>{image}</View>
        {isLocked && (
          <View style={styles.lockBadge}>
            <Icon name="lock" size={12} color="onAccent" />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.page}>
      <View style={styles.collageArea} onLayout={(event) => setArea(event.nativeEvent.layout)}>
        {area && (
          <OutfitCollage
            items={items}
            layout={layout}
            imageSize="full"
            renderItem={renderItem}
            style={[
              styles.collage,
              { width: Math.min(area.width, area.height * CANVAS_ASPECT_RATIO) },
            ]}
          />
        )}
      </View>
      <SaveOutfitButton items={items} style={styles.saveButton} />
      {note ? <Banner icon="alert-outline" message={note} style={styles.note} /> : null}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.xs + 2,
    borderRadius: radii.sheet,
    backgroundColor: colors.garmentTile,
  },
  collageArea: {
    flexGrow: 1,
    minHeight: MIN_COLLAGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  collage: { position: 'absolute' },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  lockBadge: { padding: spacing.xs, borderRadius: radii.circle, backgroundColor: colors.accent },
  saveButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  note: { backgroundColor: colors.background },
}));
