import { normalizeStyleTag, normalizeStyleTags } from './styleTags';

it('lower-cases a tag and removes its hash and extra spaces', () => {
  expect(normalizeStyleTag(' #Smart  Casual ')).toBe('smart casual');
});

it('splits tags at commas', () => {
  expect(normalizeStyleTags(['work, boho'])).toEqual(['work', 'boho']);
});

it('drops blank and duplicate tags', () => {
  expect(normalizeStyleTags(['Work', ' ', 'work'])).toEqual(['work']);
});
