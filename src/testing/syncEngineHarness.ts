import type { SyncResponse } from '../api/generated';
import { createClient } from '../api/generated/client';
import { createClosetStorage } from '../sync/closetStorage';
import { startSyncEngine } from '../sync/syncEngine';
import { buildSnapshot, buildSyncResponse } from './closetBuilders';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';
import { createStubAdapter, type StubReply } from './stubAdapter';

const NOW = Date.parse('2026-06-01T08:00:00.000Z');

/** Starts an engine whose stored snapshot holds `records`, with every dependency stubbed. */
export async function startTestEngine(records: Partial<SyncResponse> = {}) {
  const requests: string[] = [];
  const replyToWrite = jest.fn((): StubReply | Promise<StubReply> => ({ status: 204 }));
  const replyToPull = jest.fn((): StubReply | Promise<StubReply> => ({
    status: 200,
    data: buildSyncResponse(),
  }));
  const beforeStorageWrite = jest.fn();
  const download = jest.fn(async (_url: string) => new Blob());
  const timers = new Set<{ delayMs: number }>();
  const fileContents = new Map<string, Blob>();
  const storage = createMemoryStorage(new Map(), beforeStorageWrite);

  const adapter = createStubAdapter((config) => {
    requests.push(`${config.method?.toUpperCase()} ${config.url}`);
    return config.method === 'get' ? replyToPull() : replyToWrite();
  });

  function scheduleTimer(_callback: () => void, delayMs: number) {
    const timer = { delayMs };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  const closetStorage = createClosetStorage(storage, 'user-1');
  await closetStorage.save({ snapshot: buildSnapshot(records), outbox: [] });
  const engine = await startSyncEngine({
    userId: 'user-1',
    storage,
    files: createMemoryFiles(fileContents, download),
    client: createClient({ adapter }),
    getMediaUrl: (relativeUrl) => relativeUrl,
    clock: { getTime: () => NOW, schedule: scheduleTimer },
  });

  return {
    ...engine,
    getState: engine.store.getState,
    getScheduledDelays: () => [...timers].map((timer) => timer.delayMs),
    loadStoredCloset: closetStorage.load,
    requests,
    replyToWrite,
    replyToPull,
    beforeStorageWrite,
    download,
    fileContents,
  };
}
