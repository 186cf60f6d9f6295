import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Category, Item } from '../../api/generated';
import { filterItems } from '../../domain/closetSearch';
import { CATEGORIES, CATEGORY_LABELS } from '../../domain/options';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useItems } from '../../stores/closetHooks';
import { radii, spacing } from '../../styles/metrics';
import { createStyles } from '../../styles/theme';
import { ItemPickerSheet } from '../closet/ItemPickerSheet';
import { ItemTile } from '../closet/ItemTile';
import { AppText } from '../common/AppText';
import { ChipGroup } from '../common/ChipGroup';
import { IconButton } from '../common/IconButton';
import { RecyclingList } from '../common/RecyclingList';

const MAX_TILE_SIZE = 100;
const TILE_HEIGHT_FRACTION = 0.125;

type Props = { selectedItems: Item[]; onToggle: (item: Item) => void };

/** Slot chips above a strip of the slot's items, with a search of the whole closet. */
export function SlotPicker({ selectedItems, onToggle }: Props): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const tileSize = Math.min(MAX_TILE_SIZE, useWindowDimensions().height * TILE_HEIGHT_FRACTION);
  const closetItems = useItems();
  const [category, setCategory] = useState<Category>('top');
  const [isSearching, setIsSearching] = useState(false);
  const slotItems = useMemo(() => filterItems(closetItems, { category }), [closetItems, category]);
  const selectedIds = selectedItems.map((item) => item.id);

  return (
    <View style={[styles.panel, { paddingBottom: bottomInset + spacing.sm }]}>
      <View style={styles.header}>
        <View style={styles.chips}>
          <ChipGroup
            accessibilityLabel="Slot"
            variant="category"
            options={CATEGORIES.map((value) => ({
              value,
              label: CATEGORY_LABELS[value].plural,
              icon: selectedItems.some((item) => item.category === value) ? 'check' : undefined,
            }))}
            selected={category}
            onPress={setCategory}
          />
        </View>
        <IconButton
          icon="magnify"
          accessibilityLabel="Search your closet"
          onPress={() => setIsSearching(true)}
        />
      </View>
      <View style={{ height: tileSize }}>
        {slotItems.length > 0 ? (
          <RecyclingList
            key={category}
            horizontal
            data={slotItems}
            extraData={selectedIds}
            keyExtractor={(item) => item.id}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.strip}
            renderItem={({ item }) => (
              <View style={[styles.tile, { width: tileSize }]}>
                <ItemTile
                  item={item}
                  isSelected={selectedIds.includes(item.id)}
                  onPress={onToggle}
                />
              </View>
            )}
          />
        ) : (
          <View style={styles.emptySlot}>
            <AppText variant="small" color="secondaryText" isCentered maxFontSizeMultiplier={1.5}>
              No {CATEGORY_LABELS[category].plural.toLowerCase()} in your closet yet
            </AppText>
          </View>
        )}
      </View>
      <ItemPickerSheet
        isVisible={isSearching}
        title="Pick items"
        selectedIds={selectedIds}
        onSelect={onToggle}
        onClose={() => setIsSearching(false)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  chips: { flex: 1 },
  strip: { paddingHorizontal: spacing.gutter - spacing.xs },
  tile: { marginHorizontal: spacing.xs },
  emptySlot: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
}));
