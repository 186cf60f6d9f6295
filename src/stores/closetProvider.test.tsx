import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { client } from '../api/generated/client.gen';
import { ServicesContext } from '../services/ServicesContext';
import { createClosetStorage } from '../sync/closetStorage';
import { buildItem } from '../testing/builders';
import { buildSnapshot, buildSyncResponse } from '../testing/closetBuilders';
import { createMemoryFiles } from '../testing/memoryFiles';
import { useClosetActions, useItems, useSyncStatus } from './closetHooks';
import { clearClosetData } from './closetLifecycle';
import { ClosetProvider } from './closetProvider';
import { useToastStore } from './toastStore';

const services = { files: createMemoryFiles(), network: { subscribe: () => () => {} } };
const sendRequest = jest.fn();

function useCloset() {
  return { items: useItems(), actions: useClosetActions(), status: useSyncStatus() };
}

async function renderCloset(userId) {
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <ClosetProvider userId={userId}>{children}</ClosetProvider>
    </ServicesContext>
  );
  const { result } = renderHook(useCloset, { wrapper });
  await waitFor(() => expect(result.current).not.toBeNull());
  return result;
}

beforeEach(async () => {
  await clearClosetData('returning-user', services.files);
  await clearClosetData('new-user', services.files);
  const snapshot = buildSnapshot({ items: [buildItem({ id: 'shirt' })] });
  await createClosetStorage(AsyncStorage, 'returning-user').save({ snapshot, outbox: [] });
  sendRequest.mockReset().mockReturnValue(new Promise(() => {}));
  client.setConfig({ adapter: sendRequest });
});

it('shows the stored closet while the server has not answered', async () => {
  const closet = await renderCloset('returning-user');

  expect(closet.current.items).toMatchObject([{ id: 'shirt' }]);
  expect(closet.current.status.initialSync).toBe('complete');
});

it('reports a first sync that has failed', async () => {
  sendRequest.mockRejectedValue(new Error('Network Error'));

  const closet = await renderCloset('new-user');

  await waitFor(() => expect(closet.current.status.initialSync).toBe('failed'));
});

it('syncs when the app returns to the foreground', async () => {
  sendRequest.mockResolvedValue({ status: 200, data: buildSyncResponse() });
  const closet = await renderCloset('new-user');
  await waitFor(() => expect(closet.current.status.initialSync).toBe('complete'));
  const data = buildSyncResponse({ items: [buildItem({ id: 'coat' })] });
  sendRequest.mockResolvedValue({ status: 200, data });
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  await act(async () => handleAppStateChange('active'));

  await waitFor(() => expect(closet.current.items).toMatchObject([{ id: 'coat' }]));
});

it('tells the user when an edit cannot be stored', async () => {
  const closet = await renderCloset('returning-user');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await act(async () => closet.current.actions.deleteItem('shirt'));

  expect(useToastStore.getState().toast.message).toContain('We couldn’t save to this phone');
});

it('stores nothing more once clearClosetData has run under a mounted provider', async () => {
  const closet = await renderCloset('returning-user');

  await act(() => clearClosetData('returning-user', services.files));
  await act(async () => closet.current.actions.deleteItem('shirt'));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
