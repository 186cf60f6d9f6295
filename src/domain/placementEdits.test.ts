import fc from 'fast-check';

import { zItemPlacement } from '../api/generated/zod.gen';
import { buildPlacement } from '../testing/builders';
import { editPlacement, findItemIdsAt, reorderPlacement } from './placementEdits';

describe('editPlacement', () => {
  const layout = [buildPlacement({ item_id: 'a' }), buildPlacement({ item_id: 'b' })];

  it('moves only the given item', () => {
    const edited = editPlacement(layout, 'b', { deltaX: 0.25 });

    expect(edited.map(({ x }) => x)).toEqual([0.5, 0.75]);
  });

  it('keeps the centre on the canvas', () => {
    const [placement] = editPlacement(layout, 'a', { deltaX: -3, deltaY: 3 });

    expect(placement).toMatchObject({ x: 0.05, y: 0.95 });
  });

  it('keeps the proportions at the largest size', () => {
    const [placement] = editPlacement(layout, 'a', { scale: 100 });

    expect(placement).toMatchObject({ width: 1.6, height: 0.8 });
  });

  it('stays within the bounds of the API after any edits', () => {
    const placement = buildPlacement();
    const offset = fc.double({ min: -500, max: 500, noNaN: true });
    const scale = fc.double({ min: 0, max: 1000, noNaN: true });
    const edit = fc.record({ deltaX: offset, deltaY: offset, rotation: offset, scale });

    fc.assert(
      fc.property(fc.array(edit), (edits) => {
        const [edited] = edits.reduce(
          (current, next) => editPlacement(current, placement.item_id, next),
          [placement],
        );
        expect(zItemPlacement.safeParse(edited).error).toBeUndefined();
      }),
    );
  });
});

describe('findItemIdsAt', () => {
  it('lists overlapping items from front to back', () => {
    const layout = [buildPlacement({ item_id: 'back' }), buildPlacement({ item_id: 'front' })];

    expect(findItemIdsAt(layout, 0.5, 0.5)).toEqual(['front', 'back']);
  });

  it.each([
    { x: 0.5, y: 0.64, expected: ['a'] },
    { x: 0.5, y: 0.66, expected: [] },
    { x: 0.68, y: 0.5, expected: [] },
  ])('tests ($x, $y) against the rotated box', ({ x, y, expected }) => {
    const layout = [buildPlacement({ item_id: 'a', rotation: Math.PI / 2 })];

    expect(findItemIdsAt(layout, x, y)).toEqual(expected);
  });
});

it.each([
  { itemId: 'b', offset: 1, expected: 'acb' },
  { itemId: 'b', offset: -1, expected: 'bac' },
  { itemId: 'a', offset: -1, expected: 'abc' },
  { itemId: 'c', offset: 1, expected: 'abc' },
])('reorders $itemId by $offset to give $expected', ({ itemId, offset, expected }) => {
  const layout = ['a', 'b', 'c'].map((item_id) => buildPlacement({ item_id }));

  const reordered = reorderPlacement(layout, itemId, offset);

  expect(reordered.map(({ item_id }) => item_id).join('')).toBe(expected);
});
