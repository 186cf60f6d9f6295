import { buildClosetItems, buildItem } from '../../testing/builders';
import { buildRecommendationOptions } from '../../testing/recommendationOptions';
import { recommendOutfits } from './recommendOutfits';

const YESTERDAY = '2027-03-09';
const COLD = { feels_c: 2 };
const RAIN = { precip_prob: 70 };

const recommend = (...args) =>
  recommendOutfits(buildRecommendationOptions(...args)).map(({ itemIds }) => itemIds);
const countContaining = (outfits, item) => outfits.filter((ids) => ids.includes(item.id)).length;
const buildBottom = (fields) => buildItem({ category: 'bottom', ...fields });
const buildCoat = (fields) => buildItem({ category: 'outerwear', warmth: 5, ...fields });

describe('slots', () => {
  it('gives no outfit for an empty closet', () => {
    expect(recommend([])).toEqual([]);
  });

  it('gives one outfit for one top and one bottom', () => {
    const [top, bottom] = [buildItem(), buildBottom()];

    expect(recommend([top, bottom])).toEqual([[top.id, bottom.id]]);
  });

  it('gives outfits for a closet of dresses and shoes', () => {
    const [dress, shoes] = [buildItem({ category: 'dress' }), buildItem({ category: 'shoes' })];

    expect(recommend([dress, shoes])).toEqual([[dress.id, shoes.id]]);
  });

  it.each([{ status: 'archived' }, { is_unavailable: true }])(
    'ignores an item with %j',
    (fields) => {
      expect(recommend([buildItem(fields), buildBottom()])).toEqual([]);
    },
  );
});

describe('weather', () => {
  it('includes the only warm coat in every outfit at 2 °C, even if worn yesterday', () => {
    const coat = buildCoat({ last_worn_on: YESTERDAY });

    const outfits = recommend([coat, buildCoat({ warmth: 3 }), ...buildClosetItems()], COLD);

    expect(countContaining(outfits, coat)).toBe(3);
  });

  it.each([
    [11, 3],
    [12, 0],
  ])('at %d °C adds outerwear to %d outfits', (feels_c, expected) => {
    const coat = buildCoat({ warmth: 4 });

    expect(countContaining(recommend([coat, ...buildClosetItems()], { feels_c }), coat)).toBe(
      expected,
    );
  });

  it('uses the only waterproof shoes in rain, even if too warm and worn yesterday', () => {
    const boots = buildItem({
      category: 'shoes',
      waterproof: true,
      warmth: 5,
      last_worn_on: YESTERDAY,
    });

    expect(countContaining(recommend([boots, ...buildClosetItems()], RAIN), boots)).toBe(3);
  });

  it('prefers the waterproof one of two warm coats in rain', () => {
    const parka = buildCoat({ warmth: 4, waterproof: true });

    const outfits = recommend([buildCoat(), parka, ...buildClosetItems()], { ...COLD, ...RAIN });

    expect(countContaining(outfits, parka)).toBe(3);
  });

  it('prefers a warm coat to a thin raincoat in cold rain', () => {
    const [coat, raincoat] = [buildCoat(), buildCoat({ warmth: 3, waterproof: true })];

    const outfits = recommend([coat, raincoat, ...buildClosetItems()], { ...COLD, ...RAIN });

    expect(countContaining(outfits, coat)).toBe(3);
  });

  it('suggests summer shorts at 28 °C in late September', () => {
    const shorts = buildBottom({ warmth: 1, seasons: ['summer'] });
    const items = [buildItem({ warmth: 1 }), shorts, buildBottom({ seasons: ['autumn'] })];

    expect(recommend(items, { feels_c: 28 }, { date: '2027-09-28' })[0]).toContain(shorts.id);
  });

  it('gives fewer outfits rather than shorts at 2 °C', () => {
    const items = [
      buildItem({ warmth: 5 }),
      buildBottom({ warmth: 4 }),
      buildBottom({ warmth: 1 }),
    ];

    expect(recommend(items, COLD)).toHaveLength(1);
  });

  it('gives the closest outfit when nothing suits', () => {
    const [vest, shirt, shorts] = [
      buildItem({ warmth: 1 }),
      buildItem({ warmth: 2 }),
      buildBottom({ warmth: 1 }),
    ];

    expect(recommend([vest, shirt, shorts], COLD)[0]).toEqual([shirt.id, shorts.id]);
  });
});

describe('precedence', () => {
  const WORK = { style_tags: ['work'] };
  const RECENT = { last_worn_on: YESTERDAY };

  it.each([
    [
      'one step too light',
      { warmth: 1 },
      'worn three days ago',
      { last_worn_on: '2027-03-07' },
      null,
    ],
    [
      'worn four days ago',
      { last_worn_on: '2027-03-06' },
      'one step too light',
      { warmth: 1 },
      null,
    ],
    ['suitable', {}, 'for the occasion but too light', { ...WORK, warmth: 1 }, 'work'],
    ['for the occasion', WORK, 'to wear soon', { is_prioritized: true }, 'work'],
    ['for the occasion but just worn', { ...WORK, ...RECENT }, 'unworn', {}, 'work'],
    ['to wear soon but just worn', { is_prioritized: true, ...RECENT }, 'unworn', {}, null],
    ['suitable', {}, 'to wear soon but too light', { is_prioritized: true, warmth: 1 }, null],
  ])(
    'prefers a top that is %s (%j) to one that is %s',
    (_, winnerFields, __, loserFields, occasion) => {
      const winner = buildItem(winnerFields);
      const items = [buildItem(loserFields), winner, buildBottom()];

      const firstTopIds = [1, 2, 3, 4, 5].map(
        (seed) => recommend(items, {}, { seed, occasion })[0][0],
      );

      expect(new Set(firstTopIds)).toEqual(new Set([winner.id]));
    },
  );

  it('prefers a recently worn jumper to a top that is two steps too light', () => {
    const jumper = buildItem({ warmth: 5, ...RECENT });
    const items = [buildItem({ warmth: 2 }), jumper, buildBottom({ warmth: 4 })];

    expect(recommend(items, COLD)[0]).toContain(jumper.id);
  });

  it('prefers a top to wear soon to a dress, even if the only bottom was just worn', () => {
    const top = buildItem({ is_prioritized: true });
    const items = [top, buildBottom(RECENT), buildItem({ category: 'dress' })];

    expect(recommend(items)[0]).toContain(top.id);
  });

  it('adds a bag that is marked to wear soon', () => {
    const bag = buildItem({ category: 'bag', warmth: 1, is_prioritized: true });

    expect(recommend([bag, ...buildClosetItems()])[0]).toContain(bag.id);
  });

  it('keeps a winter scarf that is marked to wear soon for a cold day', () => {
    const scarf = buildItem({
      category: 'accessory',
      warmth: 5,
      seasons: ['winter'],
      is_prioritized: true,
    });

    expect(countContaining(recommend([scarf, ...buildClosetItems()]), scarf)).toBe(0);
  });

  it('weights ties towards the longest unworn', () => {
    const neglected = buildItem({ last_worn_on: '2027-01-01' });
    const items = [neglected, buildItem({ last_worn_on: '2027-03-01' }), buildBottom()];

    const firstOutfits = Array.from(
      { length: 100 },
      (_, seed) => recommend(items, {}, { seed })[0],
    );

    expect(countContaining(firstOutfits, neglected)).toBeGreaterThan(90);
  });
});

describe('required items', () => {
  it.each(['top', 'dress', 'outerwear', 'shoes', 'bag', 'accessory'])(
    'keeps a required %s in every outfit, whatever the weather',
    (category) => {
      const item = buildItem({ category, warmth: 5 });
      const items = [item, ...buildClosetItems()];

      const outfits = recommend(items, { feels_c: 22 }, { requiredItemIds: [item.id] });

      expect(countContaining(outfits, item)).toBe(3);
    },
  );

  it('ignores a required item that has been archived', () => {
    const item = buildItem({ status: 'archived' });

    const outfits = recommend([item, ...buildClosetItems()], {}, { requiredItemIds: [item.id] });

    expect(outfits.map((ids) => ids.includes(item.id))).toEqual([false, false, false]);
  });
});

describe('variety', () => {
  it('shares no item between outfits when there are three of each', () => {
    expect(new Set(recommend(buildClosetItems()).flat()).size).toBe(9);
  });

  it('stays the same when the temperature moves within its band', () => {
    const items = buildClosetItems();

    expect(recommend(items, { feels_c: 12 })).toEqual(recommend(items, { feels_c: 19 }));
  });

  it('shows all 27 combinations before it repeats one', () => {
    const items = buildClosetItems();
    const excludedOutfits = [];

    for (let seed = 0; seed < 9; seed += 1) {
      excludedOutfits.push(...recommend(items, {}, { seed, excludedOutfits }));
    }

    expect(new Set(excludedOutfits.map(String)).size).toBe(27);
  });

  it('repeats an outfit rather than giving none', () => {
    const [top, bottom] = [buildItem(), buildBottom()];
    const excludedOutfits = [[top.id, bottom.id]];

    expect(recommend([top, bottom], {}, { excludedOutfits })).toEqual(excludedOutfits);
  });
});
