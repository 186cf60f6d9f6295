import type { ItemPlacement } from '../../api/generated';
import { editPlacement, type PlacementEdit, reorderPlacement } from '../../domain/placementEdits';
import type { IconName } from '../common/Icon';

/** One step of a gesture, offered as a button and as a screen reader action. */
export type CollageAction = {
  label: string;
  icon: IconName;
  apply: (layout: ItemPlacement[], itemId: string) => ItemPlacement[];
};

export type CollageTool = { label: string; icon: IconName; actions: CollageAction[] };

const MOVE_STEP = 0.04;
const SCALE_STEP = 1.1;
const ROTATION_STEP = Math.PI / 18;

function createEditAction(label: string, icon: IconName, edit: PlacementEdit): CollageAction {
  return { label, icon, apply: (layout, itemId) => editPlacement(layout, itemId, edit) };
}

function createReorderAction(label: string, icon: IconName, offset: number): CollageAction {
  return { label, icon, apply: (layout, itemId) => reorderPlacement(layout, itemId, offset) };
}

export const COLLAGE_TOOLS: CollageTool[] = [
  {
    label: 'Move',
    icon: 'arrow-all',
    actions: [
      createEditAction('Move left', 'arrow-left', { deltaX: -MOVE_STEP }),
      createEditAction('Move up', 'arrow-up', { deltaY: -MOVE_STEP }),
      createEditAction('Move down', 'arrow-down', { deltaY: MOVE_STEP }),
      createEditAction('Move right', 'arrow-right', { deltaX: MOVE_STEP }),
    ],
  },
  {
    label: 'Size',
    icon: 'arrow-expand',
    actions: [
      createEditAction('Make smaller', 'minus', { scale: 1 / SCALE_STEP }),
      createEditAction('Make larger', 'plus', { scale: SCALE_STEP }),
    ],
  },
  {
    label: 'Rotate',
    icon: 'rotate-right',
    actions: [
      createEditAction('Rotate left', 'rotate-left', { rotation: -ROTATION_STEP }),
      createEditAction('Rotate right', 'rotate-right', { rotation: ROTATION_STEP }),
    ],
  },
  {
    label: 'Layer',
    icon: 'layers-outline',
    actions: [
      createReorderAction('Send backward', 'arrange-send-backward', -1),
      createReorderAction('Bring forward', 'arrange-bring-forward', 1),
    ],
  },
];

export const COLLAGE_ACTIONS = COLLAGE_TOOLS.flatMap((tool) => tool.actions);
