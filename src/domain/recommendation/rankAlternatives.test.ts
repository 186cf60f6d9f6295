import { buildItem } from '../../testing/builders';
import { buildRecommendationOptions } from '../../testing/recommendationOptions';
import { rankAlternatives } from './rankAlternatives';

const current = buildItem();

const rankNames = (items) =>
  rankAlternatives(current, [current.id], buildRecommendationOptions([current, ...items])).map(
    (item) => item.name,
  );

it('ranks alternatives as recommendations do', () => {
  const items = [
    buildItem({ name: 'just worn', last_worn_on: '2027-03-09' }),
    buildItem({ name: 'too warm', warmth: 5 }),
    buildItem({ name: 'suitable' }),
    buildItem({ name: 'wear soon', is_prioritized: true }),
  ];

  expect(rankNames(items)).toEqual(['wear soon', 'suitable', 'too warm', 'just worn']);
});

it.each([{ category: 'bottom' }, { status: 'archived' }, { is_unavailable: true }])(
  'leaves out an item with %j',
  (fields) => {
    expect(rankNames([buildItem(fields)])).toEqual([]);
  },
);
