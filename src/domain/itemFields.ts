import type { Item } from '../api/generated';

/** The fields that the app sets. The others are generated, or derived from the wear logs. */
export type ItemFields = Omit<
  Item,
  'id' | 'created_at' | 'updated_at' | 'wear_count' | 'last_worn_on'
>;

export type ItemPhoto = Pick<Item, 'photo_path' | 'cutout_path' | 'use_cutout'>;
