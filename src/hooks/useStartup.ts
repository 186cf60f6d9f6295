import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { configureApiClient } from '../api/client';
import { iconFontSource } from '../components/common/Icon';
import { connectQueryClient } from '../queries/queryClient';
import type { Services } from '../services/types';
import { persistSessionChanges, restoreSession } from '../stores/sessionPersistence';
import { expireSession, getSessionToken, renewSessionToken } from '../stores/sessionStore';
import { fontSources } from '../styles/typography';

/** Connects the API client and restores local state. Returns true when done; awaits no request. */
export function useStartup(services: Services, apiUrl: string): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...fontSources, ...iconFontSource });
  const [isSessionRestored, setIsSessionRestored] = useState(false);

  useEffect(
    () =>
      configureApiClient(apiUrl, {
        getToken: getSessionToken,
        onTokenRenewed: renewSessionToken,
        onTokenRejected: expireSession,
      }),
    [apiUrl],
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
