import { buildItem } from '../testing/builders';
import { filterItems, sortItems } from './closetSearch';

const getNames = (items) => items.map((item) => item.name);

describe('search', () => {
  const items = [
    buildItem({ name: 'linen shirt', style_tags: ['work'] }),
    buildItem({ name: 'wool coat', category: 'outerwear', colors: ['grey'] }),
    buildItem({ name: 'Café T-shirt', colors: ['red'] }),
    buildItem({ name: '50% silk (slip)', category: 'dress' }),
    buildItem({ name: 'tailored 501', category: 'bottom', brand: 'Levi’s' }),
    buildItem({ name: 'Платье', category: 'dress' }),
    buildItem({ name: '白いスカーフ', category: 'accessory' }),
  ];

  it.each([
    ['wool', ['wool coat']],
    ['WOOL ', ['wool coat']],
    ['cafe', ['Café T-shirt']],
    ['gray', ['wool coat']],
    ['gra', ['wool coat']],
    ['50%', ['50% silk (slip)']],
    ['(slip', ['50% silk (slip)']],
    ["levi's", ['tailored 501']],
    ['work', ['linen shirt']],
    ['shirt blue', ['linen shirt']],
    ['linen coat', []],
    ['tshirt', ['Café T-shirt']],
    ['coats', ['wool coat']],
    ['dresses', ['50% silk (slip)', 'Платье']],
    ['accessories', ['白いスカーフ']],
    ['red', ['Café T-shirt']],
    ['платье', ['Платье']],
    ['スカーフ', ['白いスカーフ']],
  ])('for "%s" finds %j', (query, expected) => {
    expect(getNames(filterItems(items, { query }))).toEqual(expected);
  });

  it('keeps every item for a blank query', () => {
    expect(filterItems(items, { query: '  ' })).toHaveLength(7);
  });

  it('finds an edited item by its new name', () => {
    filterItems(items, { query: 'tunic' });

    expect(filterItems([{ ...items[0], name: 'tunic' }], { query: 'tunic' })).toHaveLength(1);
  });
});

describe('filters', () => {
  const items = [
    buildItem({ name: 'a', colors: ['red'], seasons: ['summer'], style_tags: ['work', 'smart'] }),
    buildItem({ name: 'b', colors: ['navy'], seasons: ['winter'], style_tags: ['work'] }),
    buildItem({ name: 'c', category: 'shoes', seasons: [], is_unavailable: true }),
    buildItem({ name: 'd', status: 'archived' }),
  ];

  it.each([
    [{}, ['a', 'b', 'c']],
    [{ status: 'archived' }, ['d']],
    [{ category: 'shoes' }, ['c']],
    [{ colors: ['red', 'navy'] }, ['a', 'b']],
    [{ seasons: ['winter'] }, ['b', 'c']],
    [{ styleTags: ['work', 'smart'] }, ['a']],
    [{ isUnavailableOnly: true }, ['c']],
    [{ colors: ['red'], seasons: ['winter'] }, []],
  ])('%j keep %j', (filters, expected) => {
    expect(getNames(filterItems(items, filters))).toEqual(expected);
  });
});

describe('sortItems', () => {
  const items = [
    buildItem({ name: 'old', wear_count: 9, last_worn_on: '2027-01-01' }),
    buildItem({ name: 'unworn', created_at: '2027-01-01T10:00:00Z' }),
    buildItem({
      name: 'new',
      wear_count: 1,
      last_worn_on: '2027-02-01',
      created_at: '2027-01-01T10:00:00.500000Z',
    }),
  ];

  it.each([
    ['newest', ['new', 'unworn', 'old']],
    ['mostWorn', ['old', 'new', 'unworn']],
    ['leastRecentlyWorn', ['unworn', 'old', 'new']],
  ])('sorts by %s', (sort, expected) => {
    expect(getNames(sortItems(items, sort))).toEqual(expected);
  });

  it('keeps the order of 30 items that share created_at when one is edited', () => {
    const [first, ...others] = Array.from({ length: 30 }, () => buildItem());
    const edited = { ...first, name: 'Edited', updated_at: '2027-02-01T00:00:00Z' };

    expect(sortItems([...others, edited])).toEqual([edited, ...others]);
  });
});
