import { buildItem } from '../../testing/builders';
import { getWeatherWarning } from './weatherFit';

const DRY = { isRainLikely: false, code: 2 };

it.each([
  [{ top: 3, bottom: 3 }, 15, DRY, null],
  [{ top: 4, bottom: 3, outerwear: 5, shoes: 3 }, 2, DRY, null],
  [{ dress: 2, bag: 5, accessory: 5 }, 24, DRY, null],
  [{ top: 4, bottom: 4 }, 6, DRY, 'It feels like 6°, so you’ll want a coat or jacket.'],
  [{ dress: 1 }, 15, DRY, 'This may be too light for 15°.'],
  [{ dress: 4, outerwear: 2 }, 2, DRY, 'This may be too light for 2°.'],
  [{ dress: 4, outerwear: 5, shoes: 1 }, 2, DRY, 'This may be too light for 2°.'],
  [{ dress: 2, outerwear: 5 }, 24, DRY, 'This may be too warm for 24°.'],
  [
    { dress: 3 },
    15,
    { isRainLikely: true, code: 61 },
    'Rain is likely and nothing here is waterproof.',
  ],
  [
    { dress: 5, outerwear: 5 },
    -3,
    { isRainLikely: true, code: 73 },
    'Snow is likely and nothing here is waterproof.',
  ],
])('checks warmths %j at %d °C with %j', (warmths, feelsC, weather, expected) => {
  const items = Object.entries(warmths).map(([category, warmth]) =>
    buildItem({ category, warmth }),
  );

  expect(getWeatherWarning(items, { feelsC, lowestFeelsC: feelsC, ...weather }, 'C')).toBe(
    expected,
  );
});
