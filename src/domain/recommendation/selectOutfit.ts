import { sumBy } from 'es-toolkit';

import type { Item } from '../../api/generated';
import { MAX_OUTFIT_ITEMS } from '../outfitSlots';
import type { CandidatePools } from './candidatePools';
import { getCost, type Candidate } from './ranking';

type ItemIdLists = readonly (readonly string[])[];

/** Items that are chosen together: one item, or a top and a bottom. */
type Group = Candidate[];

/** Returns a function that counts the `outfits` that contain every item of a group. */
function createOutfitCounter(outfits: ItemIdLists): (group: Group) => number {
  const outfitsByItemId = new Map<string, ItemIdLists>();
  for (const itemIds of outfits) {
    for (const id of itemIds)
      outfitsByItemId.set(id, [...(outfitsByItemId.get(id) ?? []), itemIds]);
  }
  return (group) => {
    const possibleOutfits = group[0] && outfitsByItemId.get(group[0].item.id);
    if (!possibleOutfits) return 0;
    return possibleOutfits.filter((ids) => group.every(({ item }) => ids.includes(item.id))).length;
  };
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
  const countShown = createOutfitCounter(shownOutfits);
  const countSelected = createOutfitCounter(selectedOutfits);

  const sortGroups = (groups: Group[]): Group[] =>
    groups
      .map((group) => ({
        group,
        cost: getCost(group),
        selectedCount: sumBy(group, (candidate) => countSelected([candidate])),
        shownCount: sumBy(group, (candidate) => countShown([candidate])),
        tieBreak: group[0]?.tieBreak ?? 0,
      }))
      .sort(
        (first, second) =>
          first.cost - second.cost ||
          first.selectedCount - second.selectedCount ||
          first.shownCount - second.shownCount ||
          first.tieBreak - second.tieBreak,
      )
      .map(({ group }) => group);

  // One more candidate than there are shown outfits always includes an unused one.
  const listChoices = (pool: Candidate[]): Group[] =>
    sortGroups(pool.slice(0, shownOutfits.length + 1).map((candidate) => [candidate]));
  const listOptionalChoices = (pool: Candidate[]): Group[] =>
    pool.length > 0 ? listChoices(pool) : [[]];

  const bottoms = listChoices(pools.bottom);
  const separates = listChoices(pools.top).flatMap((top) => {
    const newBottom = bottoms.find((bottom) => countShown([...top, ...bottom]) === 0);
    return (newBottom ? [newBottom] : bottoms).map((bottom) => [...top, ...bottom]);
  });
  // New garments come before the same garments with other shoes or outerwear.
  const garmentChoices = sortGroups([...separates, ...listChoices(pools.dress)]).sort(
    (first, second) => countShown(first) - countShown(second),
  );

  const outerwearChoices = listOptionalChoices(pools.outerwear);
  const shoeChoices = listOptionalChoices(pools.shoes);
  for (const garments of garmentChoices) {
    for (const outerwear of outerwearChoices) {
      for (const shoes of shoeChoices) {
        const group = [...garments, ...outerwear, ...shoes];
        if (countShown(group) > 0) continue;
        return [...group.map(({ item }) => item), ...pools.extras].slice(0, MAX_OUTFIT_ITEMS);
      }
    }
  }
  return undefined;
}
