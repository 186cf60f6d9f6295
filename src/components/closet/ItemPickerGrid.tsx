import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category, Item } from '../../api/generated';
import { filterItems } from '../../domain/closetSearch';
import { useItems } from '../../stores/closetHooks';
import { spacing } from '../../styles/metrics';
import { EmptyState } from '../common/EmptyState';
import { Grid } from '../common/Grid';
import { SearchField } from '../common/SearchField';
import { CategoryChips } from './CategoryChips';
import { ItemTile } from './ItemTile';

export type ItemPickerGridProps = {
  /** The candidates in display order. Defaults to the closet; archived items are never shown. */
  items?: readonly Item[];
  initialCategory?: Category | null;
  /** Turns the tiles into checkboxes. The caller toggles an ID in `onSelect`. */
  selectedIds?: readonly string[];
  onSelect: (item: Item) => void;
};

export function ItemPickerGrid(props: ItemPickerGridProps): ReactElement {
  const closetItems = useItems();
  const { items = closetItems, initialCategory = null, selectedIds, onSelect } = props;
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(initialCategory);
  const matchingItems = useMemo(() => filterItems(items, { query }), [items, query]);
  const visibleItems = useMemo(
    () => filterItems(matchingItems, { category }),
    [matchingItems, category],
  );

  function clearFilters(): void {
    setQuery('');
    setCategory(null);
  }

  const emptyState =
    query === '' && category === null ? (
      <EmptyState
        illustration="closet"
        title="Nothing to choose yet"
        message="Add your clothes in the Closet tab first."
      />
    ) : (
      <EmptyState
        illustration="search"
        title="No matches"
        action={{ label: 'Show everything', onPress: clearFilters }}
      />
    );

  return (
    <View style={styles.container}>
      <SearchField
        label="Search your closet"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <CategoryChips items={matchingItems} value={category} onChange={setCategory} />
      <Grid
        layout="tile"
        scrollResetKey={`${category}:${query}`}
        data={visibleItems}
        extraData={selectedIds}
        emptyState={emptyState}
        renderEntry={(item) => (
          <ItemTile item={item} isSelected={selectedIds?.includes(item.id)} onPress={onSelect} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xs },
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
