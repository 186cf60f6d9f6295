import type { Item } from '../api/generated';
import { buildClosetItems, buildItem, buildWeather } from '../testing/builders';
import { getCurrentConditions } from './conditions';
import {
  createSuggestionState,
  editSuggestion,
  listSuggestions,
  regenerateRecommendations,
  requireItems,
  selectOccasion,
  toggleItemLock,
} from './suggestions';

const initialState = createSuggestionState('2026-05-20');

function buildContext(items: Item[], weather = buildWeather()) {
  return { items, conditions: getCurrentConditions(weather) };
}

describe('locking', () => {
  const items = buildClosetItems();
  const context = buildContext(items);
  const [top, otherTop] = items as [Item, Item];

  it('leaves the current outfits as they are', () => {
    const state = toggleItemLock(initialState, top, items);

    expect(listSuggestions(state, context)).toEqual(listSuggestions(initialState, context));
  });

  it('keeps the item in every regenerated outfit', () => {
    const lockedState = toggleItemLock(initialState, top, items);

    const state = regenerateRecommendations(lockedState, listSuggestions(lockedState, context));

    const outfits = listSuggestions(state, context);
    expect(outfits.map(({ itemIds }) => itemIds.includes(top.id))).toEqual([true, true, true]);
  });

  it('releases an item that competes for the same slot', () => {
    const state = toggleItemLock(toggleItemLock(initialState, top, items), otherTop, items);

    expect(state.lockedItemIds).toEqual([otherTop.id]);
  });

  it('keeps the item when rain would replace it', () => {
    const shoes = items.at(-1)!;
    const wellies = buildItem({ category: 'shoes', waterproof: true });
    const rainyContext = buildContext([...items, wellies], buildWeather({ precip_prob: 90 }));

    const outfits = listSuggestions(toggleItemLock(initialState, shoes, items), rainyContext);

    expect(outfits.map(({ itemIds }) => itemIds.includes(shoes.id))).toEqual([true, true, true]);
  });

  it('yields when no outfit can contain the item', () => {
    const dress = buildItem({ category: 'dress' });

    const outfits = listSuggestions(
      toggleItemLock(initialState, top, items),
      buildContext([top, dress]),
    );

    expect(outfits.map(({ itemIds }) => itemIds)).toEqual([[dress.id]]);
  });

  it('survives a change of occasion', () => {
    const state = selectOccasion(toggleItemLock(initialState, top, items), 'work');

    expect(state).toMatchObject({ occasion: 'work', requiredItemIds: [top.id] });
  });
});

describe('editing', () => {
  const top = buildItem({ category: 'top' });
  const bottom = buildItem({ category: 'bottom' });
  const jacket = buildItem({ category: 'outerwear' });
  const context = buildContext([top, bottom, jacket]);
  const outfit = listSuggestions(initialState, context)[0]!;
  const editedState = editSuggestion(initialState, outfit, [top.id, bottom.id, jacket.id]);

  it('replaces the items of the outfit', () => {
    expect(listSuggestions(editedState, context)[0]?.itemIds).toEqual([
      top.id,
      bottom.id,
      jacket.id,
    ]);
  });

  it('is dropped when an added item is archived', () => {
    const archivedContext = buildContext([top, bottom, { ...jacket, status: 'archived' }]);

    expect(listSuggestions(editedState, archivedContext)[0]?.itemIds).toEqual([top.id, bottom.id]);
  });

  it('unlocks an item that leaves the outfit', () => {
    const lockedState = requireItems(initialState, [jacket.id]);
    const lockedOutfit = listSuggestions(lockedState, context)[0]!;

    expect(editSuggestion(lockedState, lockedOutfit, [top.id, bottom.id]).lockedItemIds).toEqual(
      [],
    );
  });
});

it('regenerates outfits that differ from those shown', () => {
  const context = buildContext(buildClosetItems());
  const shownOutfits = listSuggestions(initialState, context);

  const outfits = listSuggestions(regenerateRecommendations(initialState, shownOutfits), context);

  expect(new Set([...shownOutfits, ...outfits].map(({ key }) => key)).size).toBe(6);
});
