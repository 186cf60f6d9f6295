import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorageService } from '../services/types';
import { type Session, startSession, useSessionStore } from './sessionStore';

const TOKEN_KEY = 'session.token';
const PROFILE_KEY = 'session:profile';

/** Needs both parts: the iOS keychain keeps the token after the app is uninstalled. */
export async function restoreSession(secureStorage: SecureStorageService): Promise<void> {
  const [token, profileJson] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    AsyncStorage.getItem(PROFILE_KEY),
  ]);
  if (token && profileJson) {
    startSession({ token, profile: JSON.parse(profileJson) });
  }
}

async function writeSession(
  secureStorage: SecureStorageService,
  session: Session | null,
): Promise<void> {
  if (session) {
    await secureStorage.setItem(TOKEN_KEY, session.token);
    await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(session.profile));
  } else {
    await AsyncStorage.removeItem(PROFILE_KEY);
    await secureStorage.deleteItem(TOKEN_KEY);
  }
}

/** Writes every session change to the device, in order. Returns the function that stops it. */
export function persistSessionChanges(
  secureStorage: SecureStorageService,
  onError: (error: unknown) => void,
): () => void {
  let lastWrite = Promise.resolve();
  return useSessionStore.subscribe(({ session }) => {
    lastWrite = lastWrite.then(() => writeSession(secureStorage, session)).catch(onError);
  });
}
