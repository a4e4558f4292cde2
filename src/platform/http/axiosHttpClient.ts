import type { AxiosInstance, AxiosResponseHeaders } from 'axios';

import { throwIfCancelled } from '../../domain/cancellation';
import { AppError } from '../../domain/errors';
import type { HttpClient } from './types';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Throws for truncated JSON. On Android, expo/fetch resolves with the bytes received before a connection dropped. */
function parseBody(text: string, headers: AxiosResponseHeaders, status?: number): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (status === 200 && headers.hasContentType('json')) throw error;
    return text;
  }
}

export function createAxiosHttpClient(instance: AxiosInstance, timeoutMs: number = REQUEST_TIMEOUT_MS): HttpClient {
  return {
    async sendRequest({ method, url, headers, body, signal }) {
      throwIfCancelled(signal);
      // axios reports its own timeout through the abort reason, which React Native's AbortController drops.
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      const timeoutId = setTimeout(abortRequest, timeoutMs);
      signal?.addEventListener('abort', abortRequest);
      try {
        const { status, data } = await instance.request<unknown>({
          method,
          url,
          headers,
          data: body,
          signal: controller.signal,
          maxRedirects: 0,
          validateStatus: null,
          transformResponse: parseBody,
        });
        return { status, body: data };
      } catch {
        // An axios error holds the request's headers and body, which contain credentials, so it is not kept as a cause.
        throwIfCancelled(signal);
        throw controller.signal.aborted
          ? new AppError('server_timeout', `${method} request exceeded timeoutMs=${timeoutMs}`)
          : new AppError('server_unreachable', `${method} request received no complete response`);
      } finally {
        clearTimeout(timeoutId);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
