import { sortBy } from 'es-toolkit';

import type { Category, Item, ItemPlacement } from '../api/generated';
import { CANVAS_ASPECT_RATIO } from './collageLayout';

/** The largest box of a category, in fractions of the canvas. `x` is its centre. */
type Slot = { layer: number; x: number; top: number; width: number; height: number };

/** The first box of the column beside the body. */
const SIDE_SLOT: Slot = { layer: 6, x: 0.13, top: 0.04, width: 0.2, height: 0.145 };
const SIDE_SLOT_SPACING = 0.155;

/** For a person who faces the camera and fills the height of the photo. */
const SLOTS: Record<Category, Slot> = {
  // One picture of a pair cannot cover two feet, so shoes stand beside them.
  shoes: { layer: 1, x: 0.8, top: 0.795, width: 0.27, height: 0.175 },
  bottom: { layer: 0, x: 0.5, top: 0.41, width: 0.35, height: 0.52 },
  dress: { layer: 2, x: 0.5, top: 0.18, width: 0.47, height: 0.6 },
  top: { layer: 3, x: 0.5, top: 0.168, width: 0.48, height: 0.39 },
  outerwear: { layer: 4, x: 0.5, top: 0.158, width: 0.5, height: 0.58 },
  bag: { layer: 5, x: 0.73, top: 0.55, width: 0.22, height: 0.22 },
  // A hat, a scarf and a watch share this category, so accessories start beside the body.
  accessory: SIDE_SLOT,
};

type OverlayItem = Pick<Item, 'id' | 'category' | 'use_cutout'>;

/** A photo without a cutout is opaque, and on the body it would hide the person. */
function getSlot({ category, use_cutout }: OverlayItem): Slot {
  return use_cutout ? SLOTS[category] : SIDE_SLOT;
}

function fitToSlot(slot: Slot, aspectRatio: number | undefined): Pick<Slot, 'width' | 'height'> {
  if (aspectRatio === undefined) return slot;
  const height = Math.min(slot.height, (slot.width * CANVAS_ASPECT_RATIO) / aspectRatio);
  return { width: (height * aspectRatio) / CANVAS_ASPECT_RATIO, height };
}

/**
 * Places items over a full-length photo, back to front. `aspectRatios` holds the width divided by
 * the height of each item's image, so that shorts hang from the waist as trousers do.
 */
export function buildOverlayLayout(
  items: readonly OverlayItem[],
  aspectRatios: Readonly<Partial<Record<string, number>>> = {},
): ItemPlacement[] {
  const sideItems = items.filter((item) => getSlot(item) === SIDE_SLOT);
  return sortBy(items, [(item) => getSlot(item).layer]).map((item) => {
    const slot = getSlot(item);
    const { width, height } = fitToSlot(slot, aspectRatios[item.id]);
    const top = slot.top + Math.max(0, sideItems.indexOf(item)) * SIDE_SLOT_SPACING;
    // Shoes stand on the floor; everything else hangs from the top of its slot.
    const y = slot === SLOTS.shoes ? top + slot.height - height / 2 : top + height / 2;
    return { item_id: item.id, x: slot.x, y, width, height, rotation: 0 };
  });
}
