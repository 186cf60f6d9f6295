import { minBy } from 'es-toolkit';

import type { Item } from '../../api/generated';
import { getWeatherBand, type Conditions } from '../conditions';
import type { LocalDate } from '../dates';
import { filterUnwornItems } from '../unwornItems';
import { getRandomFraction, hashText } from './random';
import { isAvailable, isSuitable } from './suitability';

/** Returns an unworn item that suits the weather. The choice changes from day to day. */
export function selectUnwornItem(
  items: readonly Item[],
  conditions: Conditions,
  date: LocalDate,
): Item | undefined {
  const band = getWeatherBand(conditions.feelsC);
  const seedHash = hashText(date);
  const candidates = filterUnwornItems(items, date).filter(
    (item) => isAvailable(item) && isSuitable(item, band),
  );
  return minBy(candidates, (item) => getRandomFraction(item.id, seedHash));
}
