import { isAxiosError } from 'axios';

import type { ErrorCode } from './generated';

/** Returns the `code` of an API error response, or undefined for any other error. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isAxiosError<{ code?: ErrorCode }>(error) ? error.response?.data?.code : undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** True when a request got no response: it failed to connect, timed out or was cancelled. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}
