import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '../../services/ServicesContext';
import { SyncEngineContext } from '../../stores/closetContext';
import { buildItemFields } from '../../testing/closetBuilders';
import { startTestEngine } from '../../testing/syncEngineHarness';
import { SyncIndicator } from './SyncIndicator';

const requestConfirmation = jest.fn();

let engine;

async function renderIndicator() {
  render(
    <ServicesContext value={{ dialogs: { requestConfirmation } }}>
      <SyncEngineContext value={engine}>
        <SyncIndicator />
      </SyncEngineContext>
    </ServicesContext>,
  );
  // Icons load their font after the first render.
  await act(async () => {});
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(async () => {
  engine = await startTestEngine();
  engine.actions.createItem(buildItemFields({ name: 'Wool coat' }));
});

afterEach(() => {
  jest.useRealTimers();
});

it('is hidden when everything is synced', async () => {
  await engine.sync();

  await renderIndicator();

  expect(screen.queryByRole('button')).toBeNull();
});

it('counts the unsent edits while offline', async () => {
  engine.setOnline(false);

  await renderIndicator();

  expect(screen.getByRole('button', { name: 'Offline, 1 change waiting to sync' })).toBeTruthy();
});

it('appears online only when an edit stays unsent', async () => {
  jest.useFakeTimers();
  await renderIndicator();
  expect(screen.queryByRole('button')).toBeNull();

  await act(async () => jest.advanceTimersByTime(1500));

  expect(screen.getByRole('button', { name: '1 change waiting to sync' })).toBeTruthy();
});

describe('with a rejected entry', () => {
  beforeEach(async () => {
    engine.replyToWrite.mockReturnValue({ status: 422, data: { code: 'item_limit_reached' } });
    await engine.sync();
    await renderIndicator();
    await pressButton('1 change couldn’t sync');
  });

  it('names the edit and the reason', () => {
    expect(screen.getByText('Adding “Wool coat”')).toBeTruthy();
    expect(screen.getByText('Your closet is full. Delete some items, then retry.')).toBeTruthy();
  });

  it('queues it again on Retry', async () => {
    await pressButton(/^Retry/);

    expect(engine.getState().outbox).toMatchObject([{ status: 'pending' }]);
  });

  it('sends it on Sync now', async () => {
    engine.replyToWrite.mockReturnValue({ status: 204 });

    await pressButton('Sync now');

    expect(screen.getByText('Everything is synced')).toBeTruthy();
  });

  it('removes the item on a confirmed Discard', async () => {
    requestConfirmation.mockResolvedValue(true);

    await pressButton(/^Discard/);

    expect(engine.getState().replica.items.list).toEqual([]);
  });

  it('keeps the item when Discard is cancelled', async () => {
    requestConfirmation.mockResolvedValue(false);

    await pressButton(/^Discard/);

    expect(engine.getState().replica.items.list).toHaveLength(1);
  });
});
