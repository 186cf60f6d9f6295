import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { configureApiClient } from '../api/client';
import type { ErrorCode } from '../api/generated';
import { iconFontSource } from '../components/common/Icon';
import { connectQueryClient } from '../queries/queryClient';
import type { Services } from '../services/types';
import { persistSessionChanges, restoreSession } from '../stores/sessionPersistence';
import {
  endSession,
  expireSession,
  getSessionToken,
  renewSessionToken,
  useSessionStore,
} from '../stores/sessionStore';
import { clearUserData } from '../stores/userData';
import { fontSources } from '../styles/typography';

/** An expired session keeps the device's data for the next sign-in; a deleted account does not. */
function handleRejectedToken(code: ErrorCode | undefined, services: Services): void {
  const { session } = useSessionStore.getState();
  if (session && code === 'account_deleted') {
    endSession();
    void clearUserData(session.profile.id, services);
  } else {
    expireSession();
  }
}

/** Connects the API client and restores local state. Returns true when done; awaits no request. */
export function useStartup(services: Services, apiUrl: string): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...fontSources, ...iconFontSource });
  const [isSessionRestored, setIsSessionRestored] = useState(false);

  useEffect(
    () =>
      configureApiClient(apiUrl, {
        getToken: getSessionToken,
        onTokenRenewed: renewSessionToken,
        onTokenRejected: (code) => handleRejectedToken(code, services),
      }),
    [apiUrl, services],
  );

  useEffect(() => connectQueryClient(services.network), [services]);

  useEffect(() => {
    restoreSession(services.secureStorage)
      .catch(services.crashReports.reportError)
      .finally(() => setIsSessionRestored(true));
    return persistSessionChanges(services.secureStorage, services.crashReports.reportError);
  }, [services]);

  return isSessionRestored && (areFontsLoaded || fontError !== null);
}
