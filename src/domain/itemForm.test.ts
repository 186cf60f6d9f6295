import { buildItem } from '../testing/builders';
import { getItemFormValues, getSuggestedFormValues, itemFormSchema } from './itemForm';

function parseForm(values) {
  return itemFormSchema.safeParse({ ...getItemFormValues(buildItem()), ...values });
}

function getMessages(result) {
  return result.error.issues.map((issue) => issue.message);
}

it('requires only a category and a colour', () => {
  const result = itemFormSchema.safeParse(getSuggestedFormValues(null));

  expect(getMessages(result)).toEqual(['Choose a category.', 'Choose at least one colour.']);
});

it('saves an unchosen warmth as medium', () => {
  expect(parseForm({ warmth: null }).data.warmth).toBe(3);
});

it('reads the price "49,90" as 49.90', () => {
  expect(parseForm({ price: '49,90' }).data.price).toBe(49.9);
});

it('rejects a price that is not a number', () => {
  expect(getMessages(parseForm({ price: 'cheap' }))).toEqual(['Enter a price such as 49.90.']);
});

it('saves a blank brand as null', () => {
  expect(parseForm({ brand: '  ' }).data.brand).toBeNull();
});

it('saves a tag that was typed but not added', () => {
  const result = parseForm({ style_tags: ['work'], newStyleTag: ' #Date Night' });

  expect(result.data.style_tags).toEqual(['work', 'date night']);
});

it('rejects a typed sixth tag', () => {
  const result = parseForm({ style_tags: ['a', 'b', 'c', 'd', 'e'], newStyleTag: 'f' });

  expect(getMessages(result)).toEqual(['Choose up to 5 style tags.']);
});
