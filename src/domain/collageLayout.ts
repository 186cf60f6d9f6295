import { chunk, maxBy, range, sortBy } from 'es-toolkit';

import type { Category, Item, ItemPlacement } from '../api/generated';

/** Width divided by height. */
export const CANVAS_ASPECT_RATIO = 3 / 4;

type LayoutItem = Pick<Item, 'id' | 'category'>;

/** A rectangle in fractions of the canvas's width and height. */
type Region = readonly [left: number, top: number, width: number, height: number];

/** `garments` holds a region each for a top and a bottom, or one for a single garment. */
type Template = { garments: Region[]; outerwear?: Region; smallItems?: Region };

const FULL_CANVAS: Region = [0.05, 0.04, 0.9, 0.92];
const CELL_FILL_RATIO = 0.94;
const MAX_SMALL_ITEM_HEIGHT = 0.32;

/** Categories from back to front, which is also from top to bottom in a grid. */
const CATEGORY_ORDER: Record<Category, number> = {
  outerwear: 0,
  dress: 1,
  top: 2,
  bottom: 3,
  accessory: 4,
  bag: 5,
  shoes: 6,
};

/** Radians. A slight tilt makes the pieces look laid out by hand. */
const ROTATIONS: Record<Category, number> = {
  outerwear: -0.04,
  dress: 0,
  top: 0.02,
  bottom: 0,
  accessory: 0.08,
  bag: 0.04,
  shoes: -0.06,
};

function selectSeparatesTemplate(hasOuterwear: boolean, smallItemCount: number): Template {
  if (hasOuterwear) {
    return {
      garments: [
        [0.49, 0.04, 0.48, 0.37],
        [0.51, 0.4, 0.45, 0.57],
      ],
      outerwear: smallItemCount > 0 ? [0.03, 0.04, 0.48, 0.52] : [0.03, 0.16, 0.5, 0.64],
      smallItems: [0.04, 0.56, 0.46, 0.41],
    };
  }
  if (smallItemCount === 0) {
    return {
      garments: [
        [0.03, 0.06, 0.57, 0.52],
        [0.55, 0.27, 0.42, 0.69],
      ],
    };
  }
  if (smallItemCount === 1) {
    return {
      garments: [
        [0.03, 0.05, 0.57, 0.5],
        [0.56, 0.23, 0.41, 0.72],
      ],
      smallItems: [0.05, 0.57, 0.5, 0.38],
    };
  }
  return {
    garments: [
      [0.03, 0.03, 0.58, 0.41],
      [0.07, 0.43, 0.5, 0.54],
    ],
    smallItems: [0.6, 0.06, 0.38, 0.9],
  };
}

function selectSingleGarmentTemplate(hasOuterwear: boolean, smallItemCount: number): Template {
  if (hasOuterwear) {
    return smallItemCount > 0
      ? {
          garments: [[0.49, 0.08, 0.49, 0.84]],
          outerwear: [0.03, 0.04, 0.48, 0.52],
          smallItems: [0.04, 0.56, 0.45, 0.41],
        }
      : { garments: [[0.47, 0.2, 0.51, 0.77]], outerwear: [0.03, 0.04, 0.49, 0.58] };
  }
  if (smallItemCount === 0) return { garments: [[0.08, 0.06, 0.84, 0.88]] };
  return smallItemCount === 1
    ? { garments: [[0.03, 0.04, 0.62, 0.8]], smallItems: [0.59, 0.67, 0.39, 0.3] }
    : { garments: [[0.03, 0.06, 0.59, 0.88]], smallItems: [0.61, 0.06, 0.37, 0.9] };
}

function placeInRegion(item: LayoutItem, [left, top, width, height]: Region): ItemPlacement {
  return {
    item_id: item.id,
    x: left + width / 2,
    y: top + height / 2,
    width,
    height,
    rotation: ROTATIONS[item.category],
  };
}

/** Fills `region` with the grid that has the largest cells. The last row may be shorter. */
function placeInGrid(
  items: readonly LayoutItem[],
  [left, top, width, height]: Region,
  maxItemHeight = 1,
): ItemPlacement[] {
  const getCellSize = (columnCount: number): number =>
    Math.min(
      (width * CANVAS_ASPECT_RATIO) / columnCount,
      height / Math.ceil(items.length / columnCount),
    );
  const rows = chunk(items, maxBy(range(1, items.length + 1), getCellSize) ?? 1);
  const cellHeight = height / rows.length;
  return rows.flatMap((row, rowIndex) =>
    row.map((item, columnIndex) => {
      const cellWidth = width / row.length;
      const cell: Region = [
        left + columnIndex * cellWidth,
        top + rowIndex * cellHeight,
        cellWidth,
        cellHeight,
      ];
      return {
        ...placeInRegion(item, cell),
        width: cellWidth * CELL_FILL_RATIO,
        height: Math.min(cellHeight * CELL_FILL_RATIO, maxItemHeight),
      };
    }),
  );
}

/**
 * Arranges any items as a flat lay, back to front. Each placement is a box in which the image is
 * drawn with `contain`. Boxes barely overlap, because a photo without a cutout is opaque.
 */
export function buildDefaultLayout(items: readonly LayoutItem[]): ItemPlacement[] {
  const sortedItems = sortBy(items, [(item) => CATEGORY_ORDER[item.category], 'id']);
  const filterItems = (...categories: Category[]): LayoutItem[] =>
    sortedItems.filter((item) => categories.includes(item.category));
  const garments = filterItems('dress', 'top', 'bottom');
  const outerwear = filterItems('outerwear');
  const smallItems = filterItems('accessory', 'bag', 'shoes');

  // A wear log, or an outfit whose item changed category, need not follow the slot rules.
  const isIrregular = garments.length === 0 || garments.length > 2 || outerwear.length > 1;
  // A top without a bottom would leave most of a dress's tall box empty.
  const isLoneTop = garments.length === 1 && sortedItems[0]?.category === 'top';
  if (isIrregular || isLoneTop) return placeInGrid(sortedItems, FULL_CANVAS);

  const selectTemplate =
    garments.length === 2 ? selectSeparatesTemplate : selectSingleGarmentTemplate;
  const template = selectTemplate(outerwear.length > 0, smallItems.length);
  return [
    ...outerwear.map((item) => placeInRegion(item, template.outerwear ?? FULL_CANVAS)),
    ...garments.map((item, index) => placeInRegion(item, template.garments[index] ?? FULL_CANVAS)),
    ...placeInGrid(smallItems, template.smallItems ?? FULL_CANVAS, MAX_SMALL_ITEM_HEIGHT),
  ];
}

/**
 * Returns one placement per item. Saved placements keep their position and order; items that
 * `savedLayout` lacks are put in front, at their default position.
 */
export function resolveLayout(
  items: readonly LayoutItem[],
  savedLayout: readonly ItemPlacement[] | null = null,
): ItemPlacement[] {
  const savedPlacements = (savedLayout ?? []).filter(({ item_id }) =>
    items.some((item) => item.id === item_id),
  );
  const addedPlacements = buildDefaultLayout(items).filter(
    ({ item_id }) => !savedPlacements.some((placement) => placement.item_id === item_id),
  );
  return [...savedPlacements, ...addedPlacements];
}
