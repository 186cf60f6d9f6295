import fc from 'fast-check';

import { buildItem } from '../../testing/builders';
import { buildRecommendationOptions } from '../../testing/recommendationOptions';
import { getWeatherBand } from '../conditions';
import { addDays, countDaysBetween } from '../dates';
import { recommendOutfits } from './recommendOutfits';

const DAY_COUNT = 90;
const CLOSET_SIZES = { top: 24, bottom: 12, dress: 8, outerwear: 6, shoes: 7, bag: 3 };
const SEEDS = [1, 2, 3, 4, 5];

const isSuitable = (item, band) => Math.abs(item.warmth - band) <= 1;

function buildCloset() {
  return Object.entries(CLOSET_SIZES).flatMap(([category, size]) =>
    Array.from({ length: size }, (_, index) =>
      buildItem({ category, warmth: (index % 5) + 1, waterproof: index % 3 === 0 }),
    ),
  );
}

/** Wears the first suggestion each day, while the weather warms unevenly from 0 °C to 27 °C. */
function simulateDays(seed) {
  const variations = fc.sample(
    fc.noBias(fc.record({ offset: fc.integer({ min: -6, max: 6 }), precip_prob: fc.nat(80) })),
    { seed, numRuns: DAY_COUNT },
  );
  let items = buildCloset();
  return variations.map(({ offset, precip_prob }, dayIndex) => {
    const date = addDays('2027-03-01', dayIndex);
    const weather = { feels_c: dayIndex * 0.3 + offset, precip_prob };
    const [{ itemIds }] = recommendOutfits(
      buildRecommendationOptions(items, weather, { date, seed }),
    );
    const day = { date, band: getWeatherBand(weather.feels_c), items, itemIds };
    items = items.map((item) =>
      itemIds.includes(item.id) ? { ...item, last_worn_on: date } : item,
    );
    return day;
  });
}

it.each(SEEDS)('repeats no top within 3 days while a suitable one is free (seed %d)', (seed) => {
  const repeatDays = simulateDays(seed).filter(({ date, band, items, itemIds }) => {
    const tops = items.filter((item) => item.category === 'top');
    const isRecent = (top) => top.last_worn_on && countDaysBetween(top.last_worn_on, date) <= 3;
    return (
      tops.some((top) => itemIds.includes(top.id) && isRecent(top)) &&
      tops.some((top) => isSuitable(top, band) && !isRecent(top))
    );
  });

  expect(repeatDays.map(({ date }) => date)).toEqual([]);
});

it.each(SEEDS)('wears 90%% of the garments that suited 30 or more days (seed %d)', (seed) => {
  const days = simulateDays(seed);
  const wornIds = new Set(days.flatMap(({ itemIds }) => itemIds));

  const garments = days[0].items
    .filter((item) => ['top', 'bottom', 'dress'].includes(item.category))
    .filter((item) => days.filter(({ band }) => isSuitable(item, band)).length >= 30);

  const wornShare = garments.filter((item) => wornIds.has(item.id)).length / garments.length;
  expect(wornShare).toBeGreaterThanOrEqual(0.9);
});
