import { getErrorCode } from './errors';
import type { ErrorCode } from './generated';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

type SessionHandlers = {
  getToken: () => string | null;
  onTokenRenewed: (token: string) => void;
  onTokenRejected: (code: ErrorCode | undefined) => void;
};

/** Points the generated client at `apiUrl`. Returns the function that detaches `handlers`. */
export function configureApiClient(apiUrl: string, handlers: SessionHandlers): () => void {
  client.setConfig({
    baseURL: apiUrl.replace(/\/+$/, ''),
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => handlers.getToken() ?? undefined,
  });

  // A late response to a request of the previous user must not change the current session.
  const isCurrentToken = (authorization: unknown): boolean =>
    authorization === `Bearer ${handlers.getToken()}`;

  const interceptors = client.instance.interceptors.response;
  const interceptorId = interceptors.use(
    (response) => {
      const renewedToken: unknown = response.headers['x-session-token'];
      if (
        typeof renewedToken === 'string' &&
        isCurrentToken(response.config.headers.Authorization)
      ) {
        handlers.onTokenRenewed(renewedToken);
      }
      return response;
    },
    (error) => {
      if (error.response?.status === 401 && isCurrentToken(error.config.headers.Authorization)) {
        handlers.onTokenRejected(getErrorCode(error));
      }
      throw error;
    },
  );
  return () => interceptors.eject(interceptorId);
}

/** Resolves a URL that is relative to the API, such as a signed media URL in a response. */
export function getMediaUrl(relativeUrl: string): string {
  return `${client.getConfig().baseURL}${relativeUrl}`;
}

/** Returns an expo-image source whose cache key stays the same when the signature is renewed. */
export function getMediaSource(relativeUrl: string): { uri: string; cacheKey: string } {
  const [path, query] = relativeUrl.split('?');
  const size = new URLSearchParams(query).get('size') ?? 'full';
  return { uri: getMediaUrl(relativeUrl), cacheKey: `${path}:${size}` };
}
