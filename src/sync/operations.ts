import type {
  ItemCreate,
  ItemUpdate,
  OutfitCreate,
  OutfitUpdate,
  PlannedOutfitCreate,
  WearLogCreate,
} from '../api/generated';

/** One closet write. `type` is the API's operation ID and `id` is the record's UUID. */
export type Operation =
  | { type: 'create_item'; id: string; body: Required<ItemCreate>; localPhotoPath?: string }
  | { type: 'update_item'; id: string; body: ItemUpdate; localPhotoPath?: string }
  | { type: 'delete_item'; id: string }
  | { type: 'create_outfit'; id: string; body: Required<OutfitCreate> }
  | { type: 'update_outfit'; id: string; body: OutfitUpdate }
  | { type: 'delete_outfit'; id: string }
  | { type: 'create_wear_log'; id: string; body: Required<WearLogCreate> }
  | { type: 'delete_wear_log'; id: string }
  | { type: 'create_planned_outfit'; id: string; body: Required<PlannedOutfitCreate> }
  | { type: 'delete_planned_outfit'; id: string };

type OperationWithAction<Action extends string> = Extract<
  Operation,
  { type: `${Action}_${string}` }
>;

export function isCreate(operation: Operation): operation is OperationWithAction<'create'> {
  return operation.type.startsWith('create_');
}

export function isUpdate(operation: Operation): operation is OperationWithAction<'update'> {
  return operation.type.startsWith('update_');
}

export function isDelete(operation: Operation): operation is OperationWithAction<'delete'> {
  return operation.type.startsWith('delete_');
}

/** Returns the IDs of the other records that must exist for the server to accept `operation`. */
export function getReferencedIds(operation: Operation): string[] {
  switch (operation.type) {
    case 'create_outfit':
    case 'update_outfit':
      return operation.body.item_ids ?? [];
    case 'create_wear_log':
    case 'create_planned_outfit': {
      const { item_ids, outfit_id } = operation.body;
      return outfit_id ? [...item_ids, outfit_id] : item_ids;
    }
    default:
      return [];
  }
}

export function getLocalPhotoPath(operation: Operation): string | undefined {
  return 'localPhotoPath' in operation ? operation.localPhotoPath : undefined;
}

export function getPhotoPath(operation: Operation): string | undefined {
  const isItemWrite = operation.type === 'create_item' || operation.type === 'update_item';
  return isItemWrite ? operation.body.photo_path : undefined;
}
