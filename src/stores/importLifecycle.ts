import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileService } from '../services/types';
import { type ImportQueue, type ImportQueueDependencies, startImportQueue } from './importQueue';
import { deleteStoredDrafts } from './importStorage';

// Two queues must never write one user's drafts at once, so each waits for its predecessor.
const queuesByUserId = new Map<string, Promise<ImportQueue>>();

export function openImportQueue(
  dependencies: Omit<ImportQueueDependencies, 'storage'>,
): Promise<ImportQueue> {
  const queue = closeImportQueue(dependencies.userId).then(() =>
    startImportQueue({ ...dependencies, storage: AsyncStorage }),
  );
  queuesByUserId.set(dependencies.userId, queue);
  return queue;
}

/** Stops the uploads and keeps the drafts for the next sign-in. */
export async function closeImportQueue(userId: string): Promise<void> {
  await Promise.allSettled([queuesByUserId.get(userId)?.then((queue) => queue.stop())]);
}

/** Stops the uploads and deletes the user's drafts and their photos from the device. */
export async function clearImportData(userId: string, files: FileService): Promise<void> {
  await closeImportQueue(userId);
  await deleteStoredDrafts(AsyncStorage, userId, files);
}
