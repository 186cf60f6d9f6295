import type { Category, Color, Season } from '../api/generated';

// The label tables are keyed by the server's enums, so a new enum value fails type checking here.
// Key order is display order.

export const CATEGORY_LABELS: Record<Category, { singular: string; plural: string }> = {
  top: { singular: 'Top', plural: 'Tops' },
  bottom: { singular: 'Bottom', plural: 'Bottoms' },
  outerwear: { singular: 'Outerwear', plural: 'Outerwear' },
  dress: { singular: 'Dress', plural: 'Dresses' },
  shoes: { singular: 'Shoes', plural: 'Shoes' },
  bag: { singular: 'Bag', plural: 'Bags' },
  accessory: { singular: 'Accessory', plural: 'Accessories' },
};

export const COLOR_LABELS: Record<Color, string> = {
  black: 'Black',
  white: 'White',
  grey: 'Grey',
  beige: 'Beige',
  brown: 'Brown',
  red: 'Red',
  burgundy: 'Burgundy',
  orange: 'Orange',
  yellow: 'Yellow',
  green: 'Green',
  olive: 'Olive',
  teal: 'Teal',
  blue: 'Blue',
  navy: 'Navy',
  purple: 'Purple',
  pink: 'Pink',
};

export const SEASON_LABELS: Record<Season, string> = {
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
};

export const CATEGORIES = Object.keys(CATEGORY_LABELS) as Category[];
export const COLORS = Object.keys(COLOR_LABELS) as Color[];
export const SEASONS = Object.keys(SEASON_LABELS) as Season[];

export const WARMTH_OPTIONS = [
  { value: 1, label: 'Very light' },
  { value: 2, label: 'Light' },
  { value: 3, label: 'Medium' },
  { value: 4, label: 'Warm' },
  { value: 5, label: 'Very warm' },
] as const;

export const SUGGESTED_STYLE_TAGS = [
  'casual',
  'work',
  'smart',
  'sport',
  'party',
  'outdoor',
  'minimal',
  'vintage',
] as const;

/** Suggestions for an outfit's free-text occasion. */
export const OUTFIT_OCCASIONS = ['Casual', 'Work', 'Smart', 'Sport', 'Party'] as const;

/** Today's occasion chips. `value` is the style tag that recommendations prefer. */
export const RECOMMENDATION_OCCASIONS = [
  { value: null, label: 'Any' },
  { value: 'casual', label: 'Casual' },
  { value: 'work', label: 'Work' },
  { value: 'smart', label: 'Smart' },
  { value: 'sport', label: 'Sport' },
] as const;

export function getWarmthLabel(warmth: number): string {
  return WARMTH_OPTIONS.find((option) => option.value === warmth)?.label ?? String(warmth);
}
