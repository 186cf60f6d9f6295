import { z } from 'zod';

import type { Category, Item, TagSuggestion } from '../api/generated';
import { zCategory, zItemCreate } from '../api/generated/zod.gen';
import { formatPriceInput, parsePrice } from './price';
import { MAX_STYLE_TAG_LENGTH, MAX_STYLE_TAGS, normalizeStyleTags } from './styleTags';

// `unwrap` removes the option to omit a field: the form always has a value for each.
const { shape } = zItemCreate;
const brandSchema = shape.brand.unwrap();

export const MAX_NAME_LENGTH = shape.name.maxLength ?? undefined;
export const MAX_BRAND_LENGTH = brandSchema.unwrap().maxLength ?? undefined;
export const MAX_COLORS = 3;
const DEFAULT_WARMTH = 3;

function toPrice(text: string, context: z.RefinementCtx): number | null {
  const { price, error } = parsePrice(text);
  if (error) context.addIssue(error);
  return price;
}

/** Validates what the user entered, and converts it to the fields of an item. */
export const itemFormSchema = z
  .object({
    name: z.string().trim().pipe(shape.name),
    category: zCategory.nullable().pipe(z.enum(zCategory.options, 'Choose a category.')),
    colors: shape.colors.element.array().min(1, 'Choose at least one colour.').pipe(shape.colors),
    warmth: shape.warmth.nullable().transform((warmth) => warmth ?? DEFAULT_WARMTH),
    seasons: shape.seasons.unwrap(),
    waterproof: z.boolean(),
    style_tags: shape.style_tags.unwrap(),
    // A tag that is typed but not yet added is saved too.
    newStyleTag: z.string().max(MAX_STYLE_TAG_LENGTH),
    brand: z
      .string()
      .transform((brand) => brand.trim() || null)
      .pipe(brandSchema),
    price: z.string().transform(toPrice),
    purchased_on: shape.purchased_on.unwrap(),
  })
  .transform(({ newStyleTag, ...fields }) => ({
    ...fields,
    style_tags: normalizeStyleTags([...fields.style_tags, newStyleTag]),
  }))
  .refine((fields) => fields.style_tags.length <= MAX_STYLE_TAGS, {
    path: ['newStyleTag'],
    error: `Choose up to ${MAX_STYLE_TAGS} style tags.`,
  });

export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFormFields = z.output<typeof itemFormSchema>;

const BLANK_FORM_VALUES: ItemFormValues = {
  name: '',
  category: null,
  colors: [],
  warmth: null,
  seasons: [],
  waterproof: false,
  style_tags: [],
  newStyleTag: '',
  brand: '',
  price: '',
  purchased_on: null,
};

export function getSuggestedFormValues(suggestion: TagSuggestion | null): ItemFormValues {
  return { ...BLANK_FORM_VALUES, ...suggestion };
}

export function getItemFormValues(item: Item): ItemFormValues {
  const { name, category, colors, warmth, seasons, waterproof, style_tags, purchased_on } = item;
  return {
    ...getSuggestedFormValues({ name, category, colors, warmth, seasons, waterproof, style_tags }),
    brand: item.brand ?? '',
    price: formatPriceInput(item.price),
    purchased_on,
  };
}

/** Recommendations use `waterproof` for these categories, and a photo does not reveal it. */
export function isWaterproofRelevant(category: Category | null): boolean {
  return category === 'shoes' || category === 'outerwear';
}
