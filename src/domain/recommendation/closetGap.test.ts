import { buildItem } from '../../testing/builders';
import { findClosetGap } from './closetGap';

const [top, bottom, dress] = ['top', 'bottom', 'dress'].map((category) => buildItem({ category }));
const toUnavailable = (item) => ({ ...item, is_unavailable: true });

it('asks for a top and a bottom in an empty closet', () => {
  expect(findClosetGap([])).toEqual({
    kind: 'missing',
    categories: ['top', 'bottom'],
    message: 'Add at least one top and one bottom to get outfits',
  });
});

it('asks only for what is missing', () => {
  expect(findClosetGap([top]).message).toBe('Add at least one bottom to get outfits');
});

it('finds no gap if there is a dress', () => {
  expect(findClosetGap([top, dress])).toBeNull();
});

it('asks for a bottom to go with a required top, although there is a dress', () => {
  expect(findClosetGap([top, dress], [top.id]).categories).toEqual(['bottom']);
});

it('says which category is in the wash', () => {
  expect(findClosetGap([toUnavailable(top), bottom])).toEqual({
    kind: 'unavailable',
    categories: ['top'],
    message: 'All your tops are in the wash',
  });
});

it('says when the only dresses are in the wash', () => {
  expect(findClosetGap([toUnavailable(dress)]).message).toBe('All your dresses are in the wash');
});
