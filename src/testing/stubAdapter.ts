import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

/** A reply without `status` is a network error. */
export type StubReply = { status?: number; data?: unknown; headers?: Record<string, string> };

/** Returns an axios adapter that answers each request with the result of `getReply`. */
export function createStubAdapter(
  getReply: (config: InternalAxiosRequestConfig) => StubReply | Promise<StubReply>,
): AxiosAdapter {
  return async (config) => {
    const { status, data, headers = {} } = await getReply(config);
    const response = status ? { status, data, statusText: '', headers, config } : undefined;
    if (!response || response.status >= 400) {
      throw new AxiosError(`Request failed with status ${status}`, '', config, null, response);
    }
    return response;
  };
}
