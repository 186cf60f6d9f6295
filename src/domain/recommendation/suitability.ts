import type { Item } from '../../api/generated';
import { SEASONS } from '../options';

export function isAvailable(item: Item): boolean {
  return item.status === 'active' && !item.is_unavailable;
}

/** Returns how many steps the item's warmth lies outside `band` ± 1. */
export function getWarmthGap(item: Item, band: number): number {
  return Math.max(Math.abs(item.warmth - band) - 1, 0);
}

export function isSuitable(item: Item, band: number): boolean {
  // Warmth says nothing about a bag, or about an accessory for all seasons such as a watch.
  if (item.category === 'bag') return true;
  if (item.category === 'accessory' && [0, SEASONS.length].includes(item.seasons.length)) {
    return true;
  }
  return getWarmthGap(item, band) === 0;
}
