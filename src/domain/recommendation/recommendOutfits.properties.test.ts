import fc from 'fast-check';

import { buildItem } from '../../testing/builders';
import { buildRecommendationOptions } from '../../testing/recommendationOptions';
import { getWeatherBand } from '../conditions';
import { addDays } from '../dates';
import { CATEGORIES } from '../options';
import { findClosetGap } from './closetGap';
import { recommendOutfits } from './recommendOutfits';

const rareBoolean = fc.integer({ min: 0, max: 7 }).map((value) => value === 7);

const itemArbitrary = fc
  .record({
    category: fc.constantFrom(...CATEGORIES),
    warmth: fc.integer({ min: 1, max: 5 }),
    waterproof: fc.boolean(),
    style_tags: fc.subarray(['work', 'casual']),
    status: rareBoolean.map((isArchived) => (isArchived ? 'archived' : 'active')),
    is_unavailable: rareBoolean,
    is_prioritized: rareBoolean,
    last_worn_on: fc.option(fc.nat(10).map((daysAgo) => addDays('2027-03-10', -daysAgo))),
  })
  .map((fields) => buildItem(fields));

const optionsArbitrary = fc
  .tuple(
    fc.array(itemArbitrary, { maxLength: 30, size: 'max' }),
    fc.record({ feels_c: fc.integer({ min: -10, max: 35 }), precip_prob: fc.nat(100) }),
    fc.record({ seed: fc.nat(), occasion: fc.constantFrom(null, 'work') }),
  )
  .map((args) => buildRecommendationOptions(...args));

const recommend = (options) => recommendOutfits(options).map(({ itemIds }) => itemIds);
const filterCategory = (items, category) => items.filter((item) => item.category === category);
const isUsable = (item) => item.status === 'active' && !item.is_unavailable;

function checkEveryCloset(check) {
  fc.assert(fc.property(optionsArbitrary, check), { seed: 1, numRuns: 300 });
}

function checkEveryOutfit(check) {
  checkEveryCloset((options) => {
    for (const itemIds of recommend(options)) {
      const outfit = options.items.filter((item) => itemIds.includes(item.id));
      const band = getWeatherBand(options.conditions.feelsC);
      check({ outfit, closet: options.items.filter(isUsable), band, ...options.conditions });
    }
  });
}

it('uses only active items that are not in the wash', () => {
  checkEveryOutfit(({ outfit }) => {
    expect(outfit.filter((item) => !isUsable(item))).toEqual([]);
  });
});

it('has either one top and one bottom, or one dress', () => {
  checkEveryOutfit(({ outfit }) => {
    const counts = ['top', 'bottom', 'dress'].map((slot) => filterCategory(outfit, slot).length);
    expect(['1,1,0', '0,0,1']).toContain(String(counts));
  });
});

it('has one pair of shoes if the closet has any', () => {
  checkEveryOutfit(({ outfit, closet }) => {
    const expectedCount = Math.min(filterCategory(closet, 'shoes').length, 1);
    expect(filterCategory(outfit, 'shoes')).toHaveLength(expectedCount);
  });
});

it('has outerwear exactly when the band is 4 or higher and the closet has any', () => {
  checkEveryOutfit(({ outfit, closet, band }) => {
    const expectedCount = band >= 4 ? Math.min(filterCategory(closet, 'outerwear').length, 1) : 0;
    expect(filterCategory(outfit, 'outerwear')).toHaveLength(expectedCount);
  });
});

it('has outerwear within one step of the band if the closet has any', () => {
  checkEveryOutfit(({ outfit, closet, band }) => {
    const hasWarmCoat = (items) =>
      filterCategory(items, 'outerwear').some((item) => Math.abs(item.warmth - band) <= 1);
    expect(hasWarmCoat(outfit)).toBe(band >= 4 && hasWarmCoat(closet));
  });
});

it('has waterproof shoes in rain if the closet has any', () => {
  checkEveryOutfit(({ outfit, closet, isRainLikely }) => {
    const isRainproof = (items) =>
      isRainLikely && filterCategory(items, 'shoes').some((item) => item.waterproof);
    expect(isRainproof(outfit)).toBe(isRainproof(closet));
  });
});

it('gives distinct outfits', () => {
  checkEveryCloset((options) => {
    const outfits = recommend(options);
    expect(new Set(outfits.map(String)).size).toBe(outfits.length);
  });
});

it('gives no outfit exactly when the closet has a gap', () => {
  checkEveryCloset((options) => {
    expect(recommend(options).length === 0).toBe(findClosetGap(options.items) !== null);
  });
});

it('ignores the order, names and colours of items', () => {
  checkEveryCloset((options) => {
    const items = options.items.map((item) => ({ ...item, name: 'Edited', colors: ['pink'] }));
    expect(recommend({ ...options, items: items.reverse() })).toEqual(recommend(options));
  });
});

it('stays the same when an item that it did not use is deleted', () => {
  checkEveryCloset((options) => {
    const outfits = recommend(options);
    const unusedItem = options.items.find((item) => !outfits.flat().includes(item.id));
    const items = options.items.filter((item) => item !== unusedItem);
    expect(recommend({ ...options, items })).toEqual(outfits);
  });
});
