import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { SyncEngineContext } from '../stores/closetContext';
import { useToastStore } from '../stores/toastStore';
import { buildItem } from '../testing/builders';
import { startTestEngine } from '../testing/syncEngineHarness';
import { useLogWear } from './useLogWear';

jest.mock('../queries/weather', () => ({ useCachedWeather: () => null }));

async function renderLogWear({ isConfirmed = true } = {}) {
  const item = buildItem({ is_prioritized: true });
  const engine = await startTestEngine({ items: [item] });
  const requestConfirmation = jest.fn(async () => isConfirmed);
  const services = { dialogs: { requestConfirmation }, haptics: { playSuccess: jest.fn() } };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services as unknown as Services}>
      <SyncEngineContext value={engine}>{children}</SyncEngineContext>
    </ServicesContext>
  );
  const { result } = renderHook(useLogWear, { wrapper });
  // Offline, the edits stay in the outbox, where the stubbed server cannot acknowledge them.
  act(() => engine.setOnline(false));
  return {
    requestConfirmation,
    wearItem: (date: string) => act(() => result.current({ itemIds: [item.id], date })),
    getItem: () => engine.getState().replica.items.byId.get(item.id),
  };
}

it('logs the same items on another date without asking', async () => {
  const { wearItem, requestConfirmation } = await renderLogWear();

  await wearItem('2026-05-01');
  await wearItem('2026-05-02');

  expect(requestConfirmation).not.toHaveBeenCalled();
});

it.each([
  [true, 2],
  [false, 1],
])(
  'asks before a second wear on one date: the answer %s gives a count of %i',
  async (isConfirmed, expectedCount) => {
    const { wearItem, getItem } = await renderLogWear({ isConfirmed });

    await wearItem('2026-05-01');
    await wearItem('2026-05-01');

    expect(getItem()?.wear_count).toBe(expectedCount);
  },
);

it('restores the count and the priority on Undo', async () => {
  const { wearItem, getItem } = await renderLogWear();
  await wearItem('2026-05-01');

  act(() => useToastStore.getState().toast?.action?.onPress());

  expect(getItem()).toMatchObject({ wear_count: 0, last_worn_on: null, is_prioritized: true });
});
