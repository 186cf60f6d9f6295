import { buildItem } from '../testing/builders';
import { buildItemFields, buildSyncResponse } from '../testing/closetBuilders';
import { startTestEngine } from '../testing/syncEngineHarness';

let engine;

function failStorageWrites() {
  engine.beforeStorageWrite.mockImplementation(() => {
    throw new Error('database or disk is full');
  });
}

beforeEach(async () => {
  engine = await startTestEngine({ items: [buildItem({ id: 'shirt' })] });
});

describe('sync triggers', () => {
  it('starts without a request and schedules the first sync', () => {
    expect(engine.requests).toEqual([]);
    expect(engine.getScheduledDelays()).toEqual([0]);
  });

  it('schedules a sync after an edit', async () => {
    await engine.sync();

    engine.actions.deleteItem('shirt');

    expect(engine.getScheduledDelays()).toEqual([0]);
  });

  it('schedules a sync on reconnection', async () => {
    engine.setOnline(false);
    await engine.sync();

    engine.setOnline(true);

    expect(engine.getScheduledDelays()).toEqual([0]);
  });
});

describe('persistence', () => {
  it('stores an edit without being asked to', async () => {
    engine.actions.deleteItem('shirt');

    await new Promise((resolve) => setImmediate(resolve));

    expect((await engine.loadStoredCloset()).outbox).toHaveLength(1);
  });

  it('stores the renewed media signature', async () => {
    const data = buildSyncResponse({ media_signature: 'signature-2' });
    engine.replyToPull.mockReturnValue({ status: 200, data });

    await engine.sync();
    await engine.stop();

    expect((await engine.loadStoredCloset()).snapshot.mediaSignature).toBe('signature-2');
  });

  it('reports a failed write', async () => {
    failStorageWrites();

    engine.actions.deleteItem('shirt');

    await expect(engine.actions.persistEdits()).rejects.toThrow('disk is full');
    expect(engine.getState().hasStorageFailed).toBe(true);
  });

  it('sends an edit that it could not store', async () => {
    failStorageWrites();
    engine.actions.deleteItem('shirt');

    await engine.sync();

    expect(engine.requests).toContain('DELETE /items/shirt');
  });

  it('stores no edit after it has stopped', async () => {
    await engine.stop();

    engine.actions.deleteItem('shirt');

    await expect(engine.actions.persistEdits()).rejects.toThrow('has stopped');
    expect((await engine.loadStoredCloset()).outbox).toEqual([]);
  });
});

describe('local photos', () => {
  beforeEach(() => {
    engine.fileContents.set('imports/coat.jpg', new Blob());
    engine.actions.createItem(buildItemFields(), { localPhotoPath: 'imports/coat.jpg' });
  });

  it('keeps the file while its item is unsent', async () => {
    engine.replyToWrite.mockReturnValue({ status: 503 });

    await engine.sync();

    expect(engine.fileContents.has('imports/coat.jpg')).toBe(true);
  });

  it('deletes the file when its item is discarded', () => {
    engine.actions.discardRejectedEntry(1);

    expect(engine.fileContents.has('imports/coat.jpg')).toBe(false);
  });

  it('rejects the item when both the upload and the file are gone', async () => {
    engine.fileContents.clear();
    engine.replyToWrite.mockReturnValue({ status: 404, data: { code: 'media_not_found' } });

    await engine.sync();

    expect(engine.getState().outbox).toMatchObject([{ status: 'rejected' }]);
    expect(engine.requests).not.toContain('POST /media');
  });
});
