import { type ReactElement, useMemo } from 'react';

import type { Category, Item } from '../../api/generated';
import { countCategories } from '../../domain/closetCounts';
import { CATEGORY_LABELS } from '../../domain/options';
import { ChipGroup } from '../common/ChipGroup';

type Props = {
  /** The items to count, not yet filtered by category. */
  items: readonly Item[];
  /** Null selects All. */
  value: Category | null;
  onChange: (category: Category | null) => void;
};

export function CategoryChips({ items, value, onChange }: Props): ReactElement {
  const options = useMemo(
    () => [
      { value: null, label: 'All', count: items.length },
      ...countCategories(items).map((category) => ({
        ...category,
        label: CATEGORY_LABELS[category.value].plural,
      })),
    ],
    [items],
  );
  return (
    <ChipGroup<Category | null>
      accessibilityLabel="Category"
      variant="category"
      options={options}
      selected={value}
      onPress={onChange}
    />
  );
}
