import { isEqual, pickBy } from 'es-toolkit';
import { z } from 'zod';

import type { Item, ItemPlacement, Outfit } from '../api/generated';
import { zOutfitCreate } from '../api/generated/zod.gen';
import { resolveLayout } from './collageLayout';
import { suggestOutfitName } from './outfitName';
import { MIN_OUTFIT_ITEMS, validateOutfitItems } from './outfitSlots';
import { foldText } from './text';

export type OutfitFormValues = Pick<Outfit, 'item_ids' | 'layout' | 'name'> & { occasion: string };

export type EditableOutfitFields = Pick<Outfit, 'item_ids' | 'layout' | 'name' | 'occasion'>;

export const MAX_NAME_LENGTH = zOutfitCreate.shape.name.maxLength!;
export const MAX_OCCASION_LENGTH = zOutfitCreate.shape.occasion.unwrap().unwrap().maxLength!;

export const outfitNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use up to ${MAX_NAME_LENGTH} characters`);

export const occasionSchema = z
  .string()
  .trim()
  .max(MAX_OCCASION_LENGTH, `Use up to ${MAX_OCCASION_LENGTH} characters`);

export function toOutfitFormValues(fields: Partial<EditableOutfitFields>): OutfitFormValues {
  const { item_ids = [], layout = null, name = '', occasion } = fields;
  return { item_ids, layout, name, occasion: occasion ?? '' };
}

/**
 * Returns the message for the user, or null if `items` can be saved. Items that `storedItemIds`
 * already combines are accepted, because a category change can make them break the slot rules.
 */
export function validateEditedItems(
  items: readonly Item[],
  storedItemIds: readonly string[] = [],
): string | null {
  const isStored = items.every((item) => storedItemIds.includes(item.id));
  return isStored && items.length >= MIN_OUTFIT_ITEMS ? null : validateOutfitItems(items);
}

/** Gives a new item the placement of the item of its category that it replaces. */
export function transferPlacements(
  layout: readonly ItemPlacement[] | null,
  previousItems: readonly Item[],
  items: readonly Item[],
): ItemPlacement[] | null {
  const addedItems = items.filter((item) => !previousItems.some(({ id }) => id === item.id));
  const placements: ItemPlacement[] = [];
  for (const placement of layout ?? []) {
    const category = previousItems.find(({ id }) => id === placement.item_id)?.category;
    const item =
      items.find(({ id }) => id === placement.item_id) ??
      addedItems.find((addedItem) => addedItem.category === category);
    if (item && !placements.some(({ item_id }) => item_id === item.id)) {
      placements.push({ ...placement, item_id: item.id });
    }
  }
  return placements.length > 0 ? placements : null;
}

/** An occasion takes its spelling from `knownOccasions`, so that it has one filter chip. */
export function toOutfitFields(
  values: OutfitFormValues,
  items: readonly Item[],
  knownOccasions: readonly string[],
): EditableOutfitFields {
  const occasion = occasionSchema.parse(values.occasion);
  const knownOccasion = knownOccasions.find((known) => foldText(known) === foldText(occasion));
  return {
    item_ids: items.map((item) => item.id),
    layout: values.layout && resolveLayout(items, values.layout),
    name: outfitNameSchema.parse(values.name) || suggestOutfitName(items),
    occasion: occasion ? (knownOccasion ?? occasion) : null,
  };
}

/** Leaves out unedited fields, which would overwrite an edit synced while the form was open. */
export function pickEditedFields(
  fields: EditableOutfitFields,
  values: OutfitFormValues,
  initialValues: OutfitFormValues,
): Partial<EditableOutfitFields> {
  const editedFields = pickBy(fields, (_, name) => !isEqual(values[name], initialValues[name]));
  // A stored layout is dropped unless it has a placement for every item.
  return editedFields.item_ids ? { ...editedFields, layout: fields.layout } : editedFields;
}

export function getCopyName(name: string): string {
  const copyName = `${name} copy`;
  return copyName.length <= MAX_NAME_LENGTH ? copyName : name;
}
