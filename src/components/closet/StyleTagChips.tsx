import { union, xor } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';

import { countStyleTags } from '../../domain/closetCounts';
import { useItems } from '../../stores/closetHooks';
import { ChipGroup } from '../common/ChipGroup';
import { toStyleTagOption } from './chipOptions';
import type { ClosetView } from './useClosetView';

type Props = { view: ClosetView };

/** The tags of the visible items, each with the number of items that choosing it would leave. */
export function StyleTagChips({ view }: Props): ReactElement | null {
  const { options, updateOptions, visibleItems } = view;
  const { styleTags } = options;
  const items = useItems();

  const chipOptions = useMemo(() => {
    const counts = new Map(countStyleTags(visibleItems).map(({ value, count }) => [value, count]));
    // The whole closet decides the order, so that a chip does not move when it is pressed.
    const closetTags = countStyleTags(items).map(({ value }) => value);
    return union(closetTags, styleTags)
      .filter((tag) => counts.has(tag) || styleTags.includes(tag))
      .map((tag) => ({ ...toStyleTagOption(tag), count: counts.get(tag) ?? 0 }));
  }, [items, visibleItems, styleTags]);

  if (chipOptions.length === 0) {
    return null;
  }
  return (
    <ChipGroup
      accessibilityLabel="Style"
      options={chipOptions}
      selected={styleTags}
      onPress={(tag) => updateOptions({ styleTags: xor(styleTags, [tag]) })}
    />
  );
}
