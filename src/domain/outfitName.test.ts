import { buildItem } from '../testing/builders';
import { suggestOutfitName } from './outfitName';

it('names an outfit after its top and bottom', () => {
  const items = [
    buildItem({ category: 'shoes', name: 'Boots' }),
    buildItem({ category: 'bottom', name: 'Jeans' }),
    buildItem({ category: 'top', name: 'Shirt' }),
  ];

  expect(suggestOutfitName(items)).toBe('Shirt and Jeans');
});

it('uses only the top when both names would exceed 40 characters', () => {
  const items = [
    buildItem({ category: 'top', name: 'Cream cable-knit jumper' }),
    buildItem({ category: 'bottom', name: 'Charcoal wool trousers' }),
  ];

  expect(suggestOutfitName(items)).toBe('Cream cable-knit jumper');
});
