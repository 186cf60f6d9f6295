import { sortBy, sumBy } from 'es-toolkit';

import type { Item } from '../../api/generated';
import { MAX_OUTFIT_ITEMS } from '../outfitSlots';
import type { CandidatePools } from './candidatePools';
import { getCost, type Candidate } from './ranking';

type ItemIdLists = readonly (readonly string[])[];

function countOutfitsContaining(outfits: ItemIdLists, group: readonly Candidate[]): number {
  return outfits.filter((itemIds) => group.every(({ item }) => itemIds.includes(item.id))).length;
}

/**
 * Returns the best outfit that is in neither list, or undefined if there is none. Between outfits
 * of equal cost, it shares the fewest items with `selectedOutfits` and then with `excludedOutfits`.
 */
export function selectOutfit(
  pools: CandidatePools,
  selectedOutfits: ItemIdLists,
  excludedOutfits: ItemIdLists,
): Item[] | undefined {
  const shownOutfits = [...excludedOutfits, ...selectedOutfits];
  const isShown = (group: Candidate[]): boolean => countOutfitsContaining(shownOutfits, group) > 0;
  const countUses = (outfits: ItemIdLists, group: Candidate[]): number =>
    sumBy(group, (candidate) => countOutfitsContaining(outfits, [candidate]));

  const sortGroups = (
    groups: Candidate[][],
    getShownCount = (_: Candidate[]) => 0,
  ): Candidate[][] =>
    sortBy(
      groups.map((group) => ({
        group,
        shownCount: getShownCount(group),
        cost: getCost(group),
        selectedUseCount: countUses(selectedOutfits, group),
        excludedUseCount: countUses(excludedOutfits, group),
        tieBreak: group[0]?.tieBreak,
      })),
      ['shownCount', 'cost', 'selectedUseCount', 'excludedUseCount', 'tieBreak'],
    ).map(({ group }) => group);

  // One more candidate than there are shown outfits always includes an unused one.
  const listChoices = (pool: Candidate[]): Candidate[][] =>
    sortGroups(pool.slice(0, shownOutfits.length + 1).map((candidate) => [candidate]));
  const listOptionalChoices = (pool: Candidate[]): Candidate[][] =>
    pool.length > 0 ? listChoices(pool) : [[]];

  const bottoms = listChoices(pools.bottom);
  const separates = listChoices(pools.top).flatMap((top) => {
    const newBottom = bottoms.find((bottom) => !isShown([...top, ...bottom]));
    return (newBottom ? [newBottom] : bottoms).map((bottom) => [...top, ...bottom]);
  });
  // New garments come before the same garments with other shoes or outerwear.
  const garmentGroups = sortGroups([...separates, ...listChoices(pools.dress)], (group) =>
    countOutfitsContaining(shownOutfits, group),
  );

  const outerwearChoices = listOptionalChoices(pools.outerwear);
  const shoeChoices = listOptionalChoices(pools.shoes);
  for (const garments of garmentGroups) {
    for (const outerwear of outerwearChoices) {
      for (const shoes of shoeChoices) {
        const group = [...garments, ...outerwear, ...shoes];
        if (isShown(group)) continue;
        return [...group.map(({ item }) => item), ...pools.extras].slice(0, MAX_OUTFIT_ITEMS);
      }
    }
  }
  return undefined;
}
