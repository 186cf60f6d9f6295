import { buildItem, buildOutfit } from '../testing/builders';
import {
  addOutfitItem,
  findAffectedOutfits,
  toggleOutfitItem,
  validateOutfitItems,
} from './outfitSlots';

const buildItems = (categories) => categories.map((category) => buildItem({ category }));

describe('addOutfitItem', () => {
  it("replaces the slot's occupant", () => {
    const [shirt, jeans, jumper] = buildItems(['top', 'bottom', 'top']);

    expect(addOutfitItem([shirt, jeans], jumper)).toEqual([jeans, jumper]);
  });

  it('replaces the top and the bottom with a dress', () => {
    const [shirt, jeans, boots, dress] = buildItems(['top', 'bottom', 'shoes', 'dress']);

    expect(addOutfitItem([shirt, jeans, boots], dress)).toEqual([boots, dress]);
  });

  it('replaces a dress with a top', () => {
    const [dress, shirt] = buildItems(['dress', 'top']);

    expect(addOutfitItem([dress], shirt)).toEqual([shirt]);
  });

  it('keeps several accessories', () => {
    const [hat, scarf] = buildItems(['accessory', 'accessory']);

    expect(addOutfitItem([hat], scarf)).toEqual([hat, scarf]);
  });
});

it('toggles off one of two tops in an outfit whose item changed category', () => {
  const [shirt, formerJacket, jeans] = buildItems(['top', 'top', 'bottom']);

  expect(toggleOutfitItem([shirt, formerJacket, jeans], shirt)).toEqual([formerJacket, jeans]);
});

it.each([
  [['top', 'bottom', 'outerwear', 'shoes', 'accessory', 'accessory'], null],
  [['dress'], 'Pick at least 2 items.'],
  [Array(7).fill('accessory'), 'An outfit can have up to 6 items.'],
  [['top', 'shoes', 'top'], 'Keep just one item from Tops.'],
  [['bottom', 'dress'], 'A dress takes the place of a top and a bottom. Remove one of them.'],
])('validates %j', (categories, expected) => {
  expect(validateOutfitItems(buildItems(categories))).toBe(expected);
});

describe('findAffectedOutfits', () => {
  const pair = buildOutfit({ item_ids: ['a', 'b'] });
  const trio = buildOutfit({ item_ids: ['a', 'c', 'd'] });
  const unrelated = buildOutfit({ item_ids: ['e', 'f'] });

  it('deletes only the outfits left with fewer than two items', () => {
    expect(findAffectedOutfits([pair, trio, unrelated], ['a'])).toEqual({
      deletedOutfits: [pair],
      updatedOutfits: [trio],
    });
  });

  it('counts items that are deleted together', () => {
    expect(findAffectedOutfits([trio], ['c', 'd']).deletedOutfits).toEqual([trio]);
  });
});
