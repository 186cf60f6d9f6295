import { buildItem, buildPlacement } from '../testing/builders';
import {
  getCopyName,
  pickEditedFields,
  toOutfitFields,
  toOutfitFormValues,
  transferPlacements,
  validateEditedItems,
} from './outfitForm';

const shirt = buildItem({ id: 'shirt', name: 'Shirt', category: 'top' });
const jumper = buildItem({ id: 'jumper', category: 'top' });
const jeans = buildItem({ id: 'jeans', name: 'Jeans', category: 'bottom' });
const dress = buildItem({ id: 'dress', category: 'dress' });

describe('validateEditedItems', () => {
  it('accepts two tops that the stored outfit already has', () => {
    expect(validateEditedItems([shirt, jumper], ['shirt', 'jumper'])).toBeNull();
  });

  it('applies the slot rules once an item is added', () => {
    expect(validateEditedItems([shirt, jumper, jeans], ['shirt', 'jumper'])).toBe(
      'Keep just one item from Tops.',
    );
  });

  it('rejects a stored outfit that is reduced to one item', () => {
    expect(validateEditedItems([shirt], ['shirt', 'jeans'])).toBe('Pick at least 2 items.');
  });
});

describe('transferPlacements', () => {
  const layout = [
    buildPlacement({ item_id: 'shirt', x: 0.2 }),
    buildPlacement({ item_id: 'jeans' }),
  ];

  it('puts a new top where the replaced top was', () => {
    expect(transferPlacements(layout, [shirt, jeans], [jeans, jumper])).toMatchObject([
      { item_id: 'jumper', x: 0.2 },
      { item_id: 'jeans', x: 0.5 },
    ]);
  });

  it('gives one placement to a top that replaces two tops', () => {
    const topsLayout = ['shirt', 'jumper'].map((item_id) => buildPlacement({ item_id }));

    const placements = transferPlacements(topsLayout, [shirt, jumper], [buildItem({ id: 'vest' })]);

    expect(placements).toMatchObject([{ item_id: 'vest' }]);
  });

  it('returns to the default layout when no arranged item remains', () => {
    expect(transferPlacements(layout, [shirt, jeans], [dress])).toBeNull();
  });
});

describe('toOutfitFields', () => {
  it('names an unnamed outfit after its items', () => {
    const values = toOutfitFormValues({ name: '  ' });

    expect(toOutfitFields(values, [shirt, jeans], []).name).toBe('Shirt and Jeans');
  });

  it.each([
    [' work ', 'Work'],
    ['Picnic', 'Picnic'],
    [' ', null],
  ])('stores the occasion %p as %p', (occasion, expected) => {
    const values = toOutfitFormValues({ occasion });

    expect(toOutfitFields(values, [shirt, jeans], ['Work']).occasion).toBe(expected);
  });

  it('completes a layout that lacks an item', () => {
    const values = toOutfitFormValues({ layout: [buildPlacement({ item_id: 'shirt' })] });

    const { layout } = toOutfitFields(values, [shirt, jeans], []);

    expect(layout).toMatchObject([{ item_id: 'shirt' }, { item_id: 'jeans' }]);
  });
});

describe('pickEditedFields', () => {
  const layout = [buildPlacement({ item_id: 'shirt' })];
  const initialValues = toOutfitFormValues({ name: 'Weekend', item_ids: ['shirt'], layout });

  it('leaves out the fields that were not edited', () => {
    const values = { ...initialValues, name: 'Sunday' };
    const fields = toOutfitFields(values, [shirt], []);

    expect(pickEditedFields(fields, values, initialValues)).toEqual({ name: 'Sunday' });
  });

  it('sends the layout with edited items', () => {
    const values = { ...initialValues, item_ids: ['shirt', 'jeans'] };
    const fields = toOutfitFields(values, [shirt, jeans], []);

    expect(Object.keys(pickEditedFields(fields, values, initialValues))).toEqual([
      'item_ids',
      'layout',
    ]);
  });
});

it('keeps the name of a copy within the limit', () => {
  expect(getCopyName('x'.repeat(38))).toHaveLength(38);
});
