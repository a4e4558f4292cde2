import axios, { AxiosError, type AxiosAdapter } from 'axios';

import { createAxiosHttpClient } from '../../src/platform/http/axiosHttpClient';
import type { HttpClient } from '../../src/platform/http/types';
import type { FakeOdoo } from '../../test/fakeOdoo/fakeOdoo';
import { EXAMPLE_URL } from './exampleServer';

function createFakeAdapter(odoo: FakeOdoo): AxiosAdapter {
  return async (config) => {
    const headers = Object.entries(config.headers.toJSON()).map(
      ([name, value]) => [name.toLowerCase(), value] as const,
    );
    const outcome = await odoo.handleRequest({
      path: (config.url ?? '').slice(EXAMPLE_URL.length),
      headers: Object.fromEntries(headers),
      body: typeof config.data === 'string' ? config.data : '',
    });
    if (!outcome) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return { status: outcome.status, statusText: '', headers: outcome.headers, data: outcome.body, config };
  };
}

/** Answers EXAMPLE_URL from `odoo` without a network, and passes every other request to `deviceClient`. */
export function createExampleHttpClient(odoo: FakeOdoo, deviceClient: HttpClient): HttpClient {
  const fakeClient = createAxiosHttpClient(axios.create({ adapter: createFakeAdapter(odoo) }));
  return {
    sendRequest: (request) =>
      (request.url.startsWith(`${EXAMPLE_URL}/`) ? fakeClient : deviceClient).sendRequest(request),
  };
}
