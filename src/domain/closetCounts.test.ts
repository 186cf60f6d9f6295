import { buildItem } from '../testing/builders';
import { countCategories, countStyleTags, suggestBrands } from './closetCounts';

it('counts every category in chip order', () => {
  const items = [buildItem({ category: 'bag' }), buildItem(), buildItem()];

  expect(countCategories(items).map(({ value, count }) => `${value} ${count}`)).toEqual([
    'top 2',
    'bottom 0',
    'outerwear 0',
    'dress 0',
    'shoes 0',
    'bag 1',
    'accessory 0',
  ]);
});

it('counts style tags, most frequent first', () => {
  const items = [['work', 'constructor'], ['work']].map((style_tags) => buildItem({ style_tags }));

  expect(countStyleTags(items)).toEqual([
    { value: 'work', count: 2 },
    { value: 'constructor', count: 1 },
  ]);
});

it.each([
  ['', ['Hermès', 'COS']],
  ['herme', ['Hermès']],
  ['cos', ['COS']],
  ['COS', []],
])('suggests brands for "%s"', (input, expected) => {
  const items = ['hermes', 'Hermès', 'Hermès', 'COS', null].map((brand) => buildItem({ brand }));

  expect(suggestBrands(items, input)).toEqual(expected);
});
