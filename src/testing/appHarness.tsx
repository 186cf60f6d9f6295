import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { App } from '../../App';
import type { SyncResponse } from '../api/generated';
import { client } from '../api/generated/client.gen';
import { createClosetStorage } from '../sync/closetStorage';
import { buildProfile, buildWeather } from './builders';
import { buildSnapshot } from './closetBuilders';
import { createPendingPromise } from './importHarness';
import { createMemoryFiles } from './memoryFiles';

/** Stores what a signed-in user's last launch left on the phone. */
export async function storeUserData(records: Partial<SyncResponse>): Promise<void> {
  const profile = buildProfile();
  const { id, lat, lon, city_name: cityName } = profile;
  const weather = { weather: buildWeather(), fetchedAt: Date.now(), lat, lon, cityName };
  await AsyncStorage.setItem('session:profile', JSON.stringify(profile));
  await AsyncStorage.setItem(`weather:${id}`, JSON.stringify(weather));
  await createClosetStorage(AsyncStorage, id).save({
    snapshot: buildSnapshot(records),
    outbox: [],
  });
}

/** Renders the whole app against a server that never answers. Use it with fake timers. */
export async function launchApp(): Promise<void> {
  client.setConfig({ adapter: createPendingPromise });
  const services = {
    secureStorage: {
      getItem: async (key: string) => (key === 'session.token' ? 'token' : null),
      setItem: async () => {},
      deleteItem: async () => {},
    },
    network: { subscribe: () => noop },
    files: createMemoryFiles(),
    reminders: { subscribeToReminderPress: () => noop },
    haptics: { playSelection: noop, playSuccess: noop },
    crashReports: { reportError: console.error },
  };
  render(<App services={services} apiUrl="https://api.test" />);
  await runPendingWork();
}

/** Runs the promises, effects and short timers that follow an event. */
export async function runPendingWork(): Promise<void> {
  await act(async () => {});
  await act(() => jest.advanceTimersByTimeAsync(500));
}

export async function pressControl(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByLabelText(name));
  await runPendingWork();
}
