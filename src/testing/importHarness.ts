import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { TagSuggestion } from '../api/generated';
import { client } from '../api/generated/client.gen';
import { startImportQueue } from '../stores/importQueue';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';
import { createStubAdapter } from './stubAdapter';

export const BLUE_SHIRT_TAGS: TagSuggestion = {
  name: 'Blue shirt',
  category: 'top',
  colors: ['blue'],
  style_tags: ['casual'],
  warmth: 2,
  seasons: ['summer'],
  waterproof: false,
};

export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

export function rejectAsNetworkError(): Promise<never> {
  return Promise.reject(new AxiosError('Network Error'));
}

/** Lets every promise chain that is not waiting for a stub run to its end. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Answers the generated client's photo requests. Each stub resolves to a response body. */
export function stubPhotoApi() {
  type Stub = (config: InternalAxiosRequestConfig) => Promise<unknown>;
  const upload = jest.fn<ReturnType<Stub>, Parameters<Stub>>(async () => ({ path: 'photo.jpg' }));
  const tag = jest.fn<ReturnType<Stub>, Parameters<Stub>>(async () => BLUE_SHIRT_TAGS);
  const createCutout = jest.fn<ReturnType<Stub>, Parameters<Stub>>(async () => ({
    cutout_path: 'cutout.webp',
    is_confident: true,
  }));
  const stubsByUrl: Record<string, Stub> = {
    '/media': upload,
    '/ai/tags': tag,
    '/ai/cutouts': createCutout,
  };
  client.setConfig({
    adapter: createStubAdapter(async (config) => ({
      status: 200,
      data: await stubsByUrl[config.url!]!(config),
    })),
  });
  return { upload, tag, createCutout };
}

/** A phone's storage, files and closet, which outlive the queues that are started on it. */
export function createImportDevice() {
  const fileContents = new Map<string, Blob>();
  const itemIds = new Set<string>();
  const dependencies = {
    storage: createMemoryStorage(),
    files: createMemoryFiles(fileContents),
    photos: { compressPhoto: jest.fn(async (uri: string) => uri) },
    closet: {
      createItem: jest.fn((_fields: unknown, { id = '' } = {}) => (itemIds.add(id), id)),
      persistEdits: jest.fn(async () => {}),
      hasItem: (id: string) => itemIds.has(id),
    },
    onStorageError: jest.fn(),
  };

  async function startQueue(userId = 'user-1') {
    const queue = await startImportQueue({ ...dependencies, userId });
    queue.setOnline(true);
    return queue;
  }

  return { ...dependencies, fileContents, startQueue };
}
