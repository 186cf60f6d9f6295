import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorageService } from '../services/types';
import { buildProfile } from '../testing/builders';
import { flushPromises } from '../testing/importHarness';
import { createMemorySecureStorage } from '../testing/memorySecureStorage';
import { persistSessionChanges, restoreSession } from './sessionPersistence';
import { endSession, renewSessionToken, startSession, useSessionStore } from './sessionStore';

const PROFILE = buildProfile();

let secureStorage: SecureStorageService;
let stopPersisting: () => void;

/** Drops the session from memory, then returns the one that is restored from the device. */
async function restartApp() {
  await flushPromises();
  stopPersisting();
  endSession();
  await restoreSession(secureStorage);
  return useSessionStore.getState().session;
}

beforeEach(async () => {
  secureStorage = createMemorySecureStorage();
  stopPersisting = persistSessionChanges(secureStorage, jest.fn());
  startSession({ token: 'first-token', profile: PROFILE });
  await flushPromises();
});

it('restores the renewed token and the profile', async () => {
  renewSessionToken('renewed-token');

  expect(await restartApp()).toEqual({ token: 'renewed-token', profile: PROFILE });
});

it('restores nothing after a sign-out that follows a renewal at once', async () => {
  renewSessionToken('renewed-token');
  endSession();

  expect(await restartApp()).toBeNull();
});

it('ignores a token that the keychain kept through a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await restartApp()).toBeNull();
});

it('keeps the token out of AsyncStorage', async () => {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  stopPersisting();

  expect(JSON.stringify(rows)).not.toContain('first-token');
});
