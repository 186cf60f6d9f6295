import type { ItemPlacement } from '../api/generated';
import { CANVAS_ASPECT_RATIO } from './collageLayout';

// Gestures call the functions marked 'worklet' on the UI thread.

/** `deltaX` and `deltaY` are fractions of the canvas, and `rotation` is in radians. */
export type PlacementEdit = { deltaX?: number; deltaY?: number; scale?: number; rotation?: number };

/** A centre stays this far inside the canvas, so that its item remains visible. */
const EDGE_MARGIN = 0.05;
/** Bounds for the larger of a placement's `width` and `height`. */
const MIN_SIZE = 0.12;
const MAX_SIZE = 1.6;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves, resizes and rotates the placement of `itemId`, keeping it on the canvas. */
export function editPlacement(
  layout: readonly ItemPlacement[],
  itemId: string | null,
  edit: PlacementEdit,
): ItemPlacement[] {
  'worklet';
  const { deltaX = 0, deltaY = 0, scale = 1, rotation = 0 } = edit;
  return layout.map((placement) => {
    if (placement.item_id !== itemId) return placement;
    const size = Math.max(placement.width, placement.height);
    const boundedScale = clampValue(size * scale, MIN_SIZE, MAX_SIZE) / size;
    return {
      item_id: placement.item_id,
      x: clampValue(placement.x + deltaX, EDGE_MARGIN, 1 - EDGE_MARGIN),
      y: clampValue(placement.y + deltaY, EDGE_MARGIN, 1 - EDGE_MARGIN),
      width: placement.width * boundedScale,
      height: placement.height * boundedScale,
      rotation: (placement.rotation + rotation) % (2 * Math.PI),
    };
  });
}

/** Returns the IDs of the items whose rotated box contains the point, front to back. */
export function findItemIdsAt(layout: readonly ItemPlacement[], x: number, y: number): string[] {
  'worklet';
  return layout
    .filter((placement) => {
      // Rotation needs one unit on both axes, so widths are converted to canvas heights.
      const offsetX = (x - placement.x) * CANVAS_ASPECT_RATIO;
      const offsetY = y - placement.y;
      const cosine = Math.cos(placement.rotation);
      const sine = Math.sin(placement.rotation);
      return (
        Math.abs(offsetX * cosine + offsetY * sine) <=
          (placement.width * CANVAS_ASPECT_RATIO) / 2 &&
        Math.abs(offsetY * cosine - offsetX * sine) <= placement.height / 2
      );
    })
    .map((placement) => placement.item_id)
    .reverse();
}

/** Moves `itemId` by `offset` layers. A positive `offset` is towards the front. */
export function reorderPlacement(
  layout: readonly ItemPlacement[],
  itemId: string,
  offset: number,
): ItemPlacement[] {
  const index = layout.findIndex((placement) => placement.item_id === itemId);
  const reordered = [...layout];
  reordered.splice(Math.max(0, index + offset), 0, ...reordered.splice(index, 1));
  return reordered;
}
