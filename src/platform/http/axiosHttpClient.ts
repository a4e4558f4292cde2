import type { AxiosInstance } from 'axios';

import { AppError, throwIfCancelled } from '../../domain/errors';
import type { HttpClient } from './types';

export const REQUEST_TIMEOUT_MS = 30_000;

export function createAxiosHttpClient(instance: AxiosInstance, timeoutMs: number = REQUEST_TIMEOUT_MS): HttpClient {
  return {
    async sendRequest({ method, url, headers, body, signal }) {
      try {
        const { status, data } = await instance.request<unknown>({
          method,
          url,
          headers,
          data: body,
          signal,
          timeout: timeoutMs,
          transitional: { clarifyTimeoutError: true },
          maxRedirects: 0,
          validateStatus: null,
        });
        return { status, body: data };
      } catch (error) {
        throwIfCancelled(signal);
        // An axios error holds the request's headers and body, which contain credentials, so it is not kept as a cause.
        const isTimeout = error instanceof Error && 'code' in error && error.code === 'ETIMEDOUT';
        throw isTimeout
          ? new AppError('server_timeout', `${method} request exceeded timeoutMs=${timeoutMs}`)
          : new AppError('server_unreachable', `${method} request received no response`);
      }
    },
  };
}
