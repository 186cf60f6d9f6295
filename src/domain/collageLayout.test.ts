import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { buildItem } from '../testing/builders';
import { buildDefaultLayout, resolveLayout } from './collageLayout';
import { CATEGORIES } from './options';

const buildItems = (categories) => categories.map((category) => buildItem({ category }));
const getArea = (box) => box.width * box.height;

function getOverlap(first, second, centre, size) {
  const start = Math.max(first[centre] - first[size] / 2, second[centre] - second[size] / 2);
  const end = Math.min(first[centre] + first[size] / 2, second[centre] + second[size] / 2);
  return Math.max(end - start, 0);
}

function checkEveryLayout(check) {
  const categories = fc.array(fc.constantFrom(...CATEGORIES), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(categories.map(buildItems), (items) => check(buildDefaultLayout(items), items)),
    { seed: 1, numRuns: 500 },
  );
}

describe('buildDefaultLayout', () => {
  it('places every item once', () => {
    checkEveryLayout((layout, items) => {
      expect(layout.map((box) => box.item_id).sort()).toEqual(items.map((item) => item.id));
    });
  });

  it('keeps every box on the canvas', () => {
    checkEveryLayout((layout) => {
      const reaches = layout.flatMap((box) => [
        Math.abs(box.x - 0.5) + box.width / 2,
        Math.abs(box.y - 0.5) + box.height / 2,
      ]);
      expect(Math.max(...reaches)).toBeLessThan(0.5);
    });
  });

  it('hides at most 8% of a box behind another', () => {
    checkEveryLayout((layout) => {
      const hiddenShares = layout.flatMap((back, index) =>
        layout
          .slice(index + 1)
          .map(
            (front) =>
              getOverlap(back, front, 'x', 'width') * getOverlap(back, front, 'y', 'height'),
          )
          .map((area) => area / getArea(back)),
      );
      expect(Math.max(0, ...hiddenShares)).toBeLessThanOrEqual(0.08);
    });
  });

  it('covers more than half of the canvas', () => {
    checkEveryLayout((layout) => {
      expect(sumBy(layout, getArea)).toBeGreaterThan(0.5);
    });
  });

  it('does not depend on the order of the items', () => {
    checkEveryLayout((layout, items) => {
      expect(buildDefaultLayout([...items].reverse())).toEqual(layout);
    });
  });

  it('puts the top above the bottom, and the shoes lowest', () => {
    const items = buildItems(['top', 'bottom', 'shoes']);

    const layout = buildDefaultLayout(items).sort((first, second) => first.y - second.y);

    expect(layout.map((box) => box.item_id)).toEqual(items.map((item) => item.id));
  });

  it('puts outerwear at the back', () => {
    const items = buildItems(['top', 'bottom', 'outerwear']);

    expect(buildDefaultLayout(items)[0].item_id).toBe(items[2].id);
  });

  it('is empty without items', () => {
    expect(buildDefaultLayout([])).toEqual([]);
  });
});

describe('resolveLayout', () => {
  const [top, bottom] = buildItems(['top', 'bottom']);
  const buildPlacement = (item_id) => ({
    item_id,
    x: 0.1,
    y: 0.2,
    width: 1,
    height: 1,
    rotation: 2,
  });

  it('keeps saved placements in their order', () => {
    const saved = [buildPlacement(bottom.id), buildPlacement(top.id)];

    expect(resolveLayout([top, bottom], saved)).toEqual(saved);
  });

  it('drops the placement of a removed item', () => {
    const saved = [buildPlacement(bottom.id), buildPlacement(top.id)];

    expect(resolveLayout([top], saved)).toEqual([saved[1]]);
  });

  it('puts an added item in front', () => {
    const layout = resolveLayout([top, bottom], [buildPlacement(bottom.id)]);

    expect(layout.map((box) => box.item_id)).toEqual([bottom.id, top.id]);
  });
});
