import { buildItem } from '../testing/builders';
import { buildSyncResponse } from '../testing/closetBuilders';
import { startTestEngine } from '../testing/syncEngineHarness';

const NETWORK_ERROR = {};

let engine;

async function syncRepeatedly(syncCount) {
  for (let index = 0; index < syncCount; index += 1) {
    await engine.sync();
  }
}

function listStatuses() {
  return engine.getState().outbox.map((entry) => entry.status);
}

beforeEach(async () => {
  engine = await startTestEngine({ items: ['shirt', 'coat'].map((id) => buildItem({ id })) });
  engine.actions.updateItem('shirt', { name: 'Edited' });
  engine.actions.deleteItem('coat');
});

it('sends the entries in order, then pulls from the stored cursor', async () => {
  await engine.sync();

  expect(engine.requests).toEqual([
    'PATCH /items/shirt',
    'DELETE /items/coat',
    'GET /sync?cursor=cursor-1',
  ]);
  expect(listStatuses()).toEqual([]);
});

it('keeps showing an acknowledged edit until a pull succeeds', async () => {
  engine.replyToPull.mockReturnValue(NETWORK_ERROR);

  await engine.sync();

  expect(engine.getState().replica.items.list).toMatchObject([{ name: 'Edited' }]);
});

it('does not send an acknowledged entry again', async () => {
  engine.replyToPull.mockReturnValueOnce(NETWORK_ERROR);

  await syncRepeatedly(2);

  expect(engine.replyToWrite).toHaveBeenCalledTimes(2);
});

it('keeps an edit that is made during a pull, and schedules its push', async () => {
  engine.replyToPull.mockImplementationOnce(() => {
    engine.actions.updateItem('shirt', { name: 'During the pull' });
    const items = [buildItem({ id: 'shirt', name: 'Edited' })];
    return { status: 200, data: buildSyncResponse({ items }) };
  });

  await engine.sync();

  expect(engine.getState().replica.items.byId.get('shirt').name).toBe('During the pull');
  expect(engine.getScheduledDelays()).toEqual([0]);
});

it('sends the outbox again when a cursor is answered with a full snapshot', async () => {
  const data = buildSyncResponse({ is_full_snapshot: true });
  engine.replyToPull.mockReturnValueOnce({ status: 200, data });

  await engine.sync();

  expect(listStatuses()).toEqual(['pending', 'pending']);
});

it.each([undefined, 408, 429, 502, 503])('keeps the order after status %s', async (status) => {
  engine.replyToWrite.mockReturnValue({ status });

  await syncRepeatedly(6);

  expect(listStatuses()).toEqual(['pending', 'pending']);
  expect(engine.requests).not.toContain('DELETE /items/coat');
});

it('doubles the retry delay up to one minute', async () => {
  engine.replyToWrite.mockReturnValue(NETWORK_ERROR);
  const delays = [];

  for (let index = 0; index < 7; index += 1) {
    await engine.sync();
    delays.push(...engine.getScheduledDelays());
  }

  expect(delays).toEqual([2000, 4000, 8000, 16000, 32000, 60000, 60000]);
});

it('pulls again after 15 idle minutes', async () => {
  await engine.sync();

  expect(engine.getScheduledDelays()).toEqual([900000]);
});

it('keeps the outbox and stops retrying after a 401', async () => {
  engine.replyToWrite.mockReturnValue({ status: 401 });

  await engine.sync();

  expect(listStatuses()).toEqual(['pending', 'pending']);
  expect(engine.getScheduledDelays()).toEqual([]);
});

it('rejects an entry at its fifth 500 and then sends the next', async () => {
  engine.replyToWrite.mockReturnValue({ status: 500 });
  await syncRepeatedly(5);
  engine.replyToWrite.mockReturnValue({ status: 204 });

  await engine.sync();

  expect(engine.getState().outbox).toMatchObject([{ sequence: 1, status: 'rejected' }]);
});

it('rejects nothing while every request gets a 500', async () => {
  engine.replyToWrite.mockReturnValue({ status: 500 });
  engine.replyToPull.mockReturnValue({ status: 500 });

  await syncRepeatedly(6);

  expect(listStatuses()).toEqual(['pending', 'pending']);
});

it("does not take a proxy's 404 as the acknowledgement of a deletion", async () => {
  engine.replyToWrite.mockReturnValue({ status: 404, data: '<html>Not Found</html>' });

  await engine.sync();

  expect(listStatuses()).toEqual(['rejected', 'rejected']);
});

it('sends a rejected entry again on retry', async () => {
  engine.replyToWrite.mockReturnValueOnce({ status: 422 });
  await engine.sync();

  engine.actions.retryRejectedEntry(1);
  await engine.sync();

  expect(listStatuses()).toEqual([]);
});

it('starts no request after it has stopped', async () => {
  engine.replyToWrite.mockImplementationOnce(async () => {
    await engine.stop();
    return { status: 204 };
  });

  await engine.sync();

  expect(engine.requests).toEqual(['PATCH /items/shirt']);
  expect(engine.getScheduledDelays()).toEqual([]);
});
