import type { Category, ItemPlacement } from '../api/generated';
import { CANVAS_ASPECT_RATIO } from './collageLayout';
import { CATEGORIES } from './options';
import { buildOverlayLayout } from './overlayLayout';

const getTop = ({ y, height }: ItemPlacement) => y - height / 2;
const getBottom = ({ y, height }: ItemPlacement) => y + height / 2;

function placeItem(category: Category, aspectRatio?: number): ItemPlacement {
  return buildOverlayLayout([{ id: 'item', category, use_cutout: true }], {
    item: aspectRatio,
  })[0]!;
}

function placeItems(categories: Category[]): ItemPlacement[] {
  return buildOverlayLayout(
    categories.map((category, index) => ({
      id: `${category}-${index}`,
      category,
      use_cutout: true,
    })),
  );
}

it('layers a top over a bottom, and outerwear over both', () => {
  const layout = placeItems(['outerwear', 'top', 'bottom']);

  expect(layout.map(({ item_id }) => item_id)).toEqual(['bottom-2', 'top-1', 'outerwear-0']);
});

it('hangs shorts from the same waist as trousers', () => {
  expect(getTop(placeItem('bottom', 1.1))).toBeCloseTo(getTop(placeItem('bottom', 0.4)));
});

it('stands trainers on the same floor as boots', () => {
  expect(getBottom(placeItem('shoes', 1.9))).toBeCloseTo(getBottom(placeItem('shoes', 0.9)));
});

it.each([0.4, 2])('gives an image of aspect ratio %d a box of that shape', (aspectRatio) => {
  const { width, height } = placeItem('top', aspectRatio);

  expect((width * CANVAS_ASPECT_RATIO) / height).toBeCloseTo(aspectRatio);
});

it('puts a photo without a cutout beside the body', () => {
  const [placement] = buildOverlayLayout([{ id: 'item', category: 'top', use_cutout: false }]);

  expect(placement!.x + placement!.width / 2).toBeLessThan(0.25);
});

it('keeps accessories apart', () => {
  const [first, second] = placeItems(['accessory', 'accessory']);

  expect(getTop(second!)).toBeGreaterThan(getBottom(first!));
});

it.each(CATEGORIES)('keeps six items of category %s on the canvas', (category) => {
  const edges = placeItems(Array(6).fill(category)).flatMap((placement) => [
    getTop(placement),
    getBottom(placement),
    placement.x - placement.width / 2,
    placement.x + placement.width / 2,
  ]);

  expect(edges.filter((edge) => edge < 0 || edge > 1)).toEqual([]);
});
