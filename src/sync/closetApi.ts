import { getErrorCode, getErrorStatus } from '../api/errors';
import * as sdk from '../api/generated';
import type { Client } from '../api/generated/client';
import { uploadPhoto } from '../api/uploadPhoto';
import type { FileService } from '../services/types';
import type { Operation } from './operations';
import type { Rejection } from './outbox';

/** A large closet is megabytes, which the default timeout does not allow on a slow connection. */
const FULL_SNAPSHOT_TIMEOUT_MS = 90_000;

/** Each function throws if its request gets no response or is aborted. */
export type ClosetApi = {
  /** Returns null if the server accepted `operation`. */
  sendOperation: (operation: Operation) => Promise<Rejection | null>;
  uploadLocalPhoto: (
    localPhotoPath: string,
  ) => Promise<{ path: string } | { rejection: Rejection }>;
  /** Also throws on an error response. */
  getChanges: (cursor: string | null) => Promise<sdk.SyncResponse>;
};

export type ClosetApiDependencies = { client: Client; files: FileService };

/** No request starts once `signal` is aborted, since `client` may then hold another user's token. */
export function createClosetApi(
  { client, files }: ClosetApiDependencies,
  signal: AbortSignal,
): ClosetApi {
  const requestOptions = { client, signal, throwOnError: true } as const;

  function requestOperation(operation: Operation): Promise<unknown> {
    const { id } = operation;
    const item = { ...requestOptions, path: { item_id: id } };
    const outfit = { ...requestOptions, path: { outfit_id: id } };
    const wearLog = { ...requestOptions, path: { wear_log_id: id } };
    const plan = { ...requestOptions, path: { planned_outfit_id: id } };
    switch (operation.type) {
      case 'create_item':
        return sdk.createItem({ ...item, body: operation.body });
      case 'update_item':
        return sdk.updateItem({ ...item, body: operation.body });
      case 'delete_item':
        return sdk.deleteItem(item);
      case 'create_outfit':
        return sdk.createOutfit({ ...outfit, body: operation.body });
      case 'update_outfit':
        return sdk.updateOutfit({ ...outfit, body: operation.body });
      case 'delete_outfit':
        return sdk.deleteOutfit(outfit);
      case 'create_wear_log':
        return sdk.createWearLog({ ...wearLog, body: operation.body });
      case 'delete_wear_log':
        return sdk.deleteWearLog(wearLog);
      case 'create_planned_outfit':
        return sdk.createPlannedOutfit({ ...plan, body: operation.body });
      case 'delete_planned_outfit':
        return sdk.deletePlannedOutfit(plan);
    }
  }

  return {
    sendOperation: (operation) => requestOperation(operation).then(() => null, parseRejection),

    async uploadLocalPhoto(localPhotoPath) {
      // A phone reports the upload of a missing file as a network error, which retries forever.
      if (!(await isFilePresent(files, localPhotoPath))) {
        return { rejection: { status: 404, code: 'media_not_found' } };
      }
      const uri = files.getUri(localPhotoPath);
      return uploadPhoto({ client, signal, files, uri, purpose: 'item' }).then(
        ({ path }) => ({ path }),
        (error: unknown) => ({ rejection: parseRejection(error) }),
      );
    },

    async getChanges(cursor) {
      const options =
        cursor === null ? { timeout: FULL_SNAPSHOT_TIMEOUT_MS } : { query: { cursor } };
      const { data } = await sdk.getChanges({ ...requestOptions, ...options });
      return data;
    },
  };
}

/** Rethrows `error` unless it carries a response. */
function parseRejection(error: unknown): Rejection {
  const status = getErrorStatus(error);
  if (status === undefined) {
    throw error;
  }
  return { status, code: getErrorCode(error) };
}

async function isFilePresent(files: FileService, path: string): Promise<boolean> {
  const nameIndex = path.lastIndexOf('/') + 1;
  const fileNames = await files.listFiles(path.slice(0, nameIndex).replace(/\/$/, ''));
  return fileNames.includes(path.slice(nameIndex));
}
