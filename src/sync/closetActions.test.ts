import { buildItem } from '../testing/builders';
import { buildItemFields } from '../testing/closetBuilders';
import { startTestEngine } from '../testing/syncEngineHarness';

async function startWithShirt(overrides = {}) {
  const engine = await startTestEngine({ items: [buildItem({ id: 'shirt', ...overrides })] });
  const listBodies = () => engine.getState().outbox.map((entry) => entry.operation.body);
  return { ...engine, listBodies };
}

it('queues only the fields that changed', async () => {
  const { actions, listBodies } = await startWithShirt({ name: 'Shirt', colors: ['blue'] });

  actions.updateItem('shirt', { name: 'Shirt', colors: ['blue'], warmth: 1 });

  expect(listBodies()).toEqual([{ warmth: 1, updated_at: '2026-06-01T08:00:00.000Z' }]);
});

it('queues nothing for an edit that changes nothing', async () => {
  const { actions, listBodies } = await startWithShirt({ status: 'archived' });

  actions.updateItems(['shirt', 'deleted'], { status: 'archived' });

  expect(listBodies()).toEqual([]);
});

it('stamps each edit later than a record that is ahead of the clock', async () => {
  const { actions, listBodies } = await startWithShirt({
    updated_at: '2026-06-02T08:00:00.000900Z',
  });

  actions.updateItem('shirt', { name: 'First' });
  actions.updateItem('shirt', { name: 'Second' });

  expect(listBodies().map((body) => body.updated_at)).toEqual([
    '2026-06-02T08:00:00.001Z',
    '2026-06-02T08:00:00.002Z',
  ]);
});

it('clears the cutout when the photo is replaced', async () => {
  const { actions, getState } = await startWithShirt({ cutout_path: 'a.webp', use_cutout: true });

  actions.updateItem('shirt', { photo_path: 'b.jpg' });

  expect(getState().replica.items.list).toMatchObject([
    { photo_path: 'b.jpg', cutout_path: null, use_cutout: false },
  ]);
});

it('sends a new cutout together with its photo', async () => {
  const { actions, listBodies } = await startWithShirt({ photo_path: 'a.jpg' });

  actions.updateItem('shirt', { cutout_path: 'a.webp' });

  expect(listBodies()).toMatchObject([{ photo_path: 'a.jpg', cutout_path: 'a.webp' }]);
});

it('creates one item when a creation is repeated with its ID', async () => {
  const { actions, getState } = await startTestEngine();

  actions.createItem(buildItemFields(), { id: 'coat' });
  actions.createItem(buildItemFields(), { id: 'coat' });

  expect(getState().outbox).toHaveLength(1);
});

it('returns the ID with which a wear can be undone', async () => {
  const { actions, getState } = await startWithShirt();
  const logId = actions.logWear({ worn_on: '2026-06-01', item_ids: ['shirt'] });

  actions.deleteWearLog(logId);

  expect(getState().replica.items.list).toMatchObject([{ wear_count: 0, last_worn_on: null }]);
});

it('does not reuse a sequence after the outbox has emptied', async () => {
  const { actions, getState, sync } = await startWithShirt();
  actions.updateItem('shirt', { name: 'First' });
  await sync();

  actions.updateItem('shirt', { name: 'Second' });

  expect(getState().outbox).toMatchObject([{ sequence: 2 }]);
});
