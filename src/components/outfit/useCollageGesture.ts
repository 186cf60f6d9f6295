import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ItemPlacement } from '../../api/generated';
import { editPlacement, findItemIdsAt, type PlacementEdit } from '../../domain/placementEdits';

export type CanvasSize = { width: number; height: number };

type Options = {
  layout: ItemPlacement[];
  canvasSize: CanvasSize;
  selectedId: string | null;
  onSelect: (itemId: string | null) => void;
  onChange: (layout: ItemPlacement[]) => void;
};

/** Shorter than a scroll view's or a sheet's threshold, so that the canvas takes the drag. */
const MIN_DRAG_DISTANCE = 4;

/**
 * Handles touches for the whole canvas, because two fingers do not fit on a small item. A gesture
 * edits `liveLayout` on the UI thread and calls `onChange` when it ends.
 */
export function useCollageGesture({
  layout,
  canvasSize,
  selectedId,
  onSelect,
  onChange,
}: Options): {
  gesture: ComposedGesture;
  liveLayout: SharedValue<ItemPlacement[]>;
} {
  const { width, height } = canvasSize;
  const liveLayout = useSharedValue(layout);
  const targetId = useSharedValue<string | null>(null);
  useEffect(() => liveLayout.set(layout), [liveLayout, layout]);

  function selectTarget(): void {
    'worklet';
    scheduleOnRN(onSelect, targetId.get());
  }

  function editTarget(edit: PlacementEdit): void {
    'worklet';
    liveLayout.set(editPlacement(liveLayout.get(), targetId.get(), edit));
  }

  function commitLayout(): void {
    'worklet';
    if (targetId.get() !== null) {
      scheduleOnRN(onChange, liveLayout.get());
    }
  }

  const pan = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      targetId.set(findItemIdsAt(liveLayout.get(), x / width, y / height)[0] ?? selectedId);
    })
    .onStart(selectTarget)
    .onChange(({ changeX, changeY }) => {
      editTarget({ deltaX: changeX / width, deltaY: changeY / height });
    })
    .onEnd(commitLayout);
  const pinch = Gesture.Pinch()
    .onStart(selectTarget)
    .onChange(({ scaleChange }) => {
      editTarget({ scale: scaleChange });
    })
    .onEnd(commitLayout);
  const rotation = Gesture.Rotation()
    .onChange(({ rotationChange }) => {
      editTarget({ rotation: rotationChange });
    })
    .onEnd(commitLayout);
  // Each further tap selects the next item down, so that a covered item can be reached.
  const tap = Gesture.Tap().onEnd(({ x, y }) => {
    const itemIds = findItemIdsAt(liveLayout.get(), x / width, y / height);
    const nextIndex = itemIds.findIndex((id) => id === selectedId) + 1;
    scheduleOnRN(onSelect, itemIds[nextIndex] ?? itemIds[0] ?? null);
  });

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap), liveLayout };
}
