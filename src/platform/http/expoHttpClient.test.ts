import { REQUEST_TIMEOUT_MS } from './axiosHttpClient';
import { expoHttpClient } from './expoHttpClient';
import type { HttpRequest } from './types';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const fetchMock = jest.requireMock<{ fetch: jest.Mock<Promise<unknown>, [Request, RequestInit]> }>('expo/fetch').fetch;
const REQUEST: HttpRequest = { method: 'POST', url: 'https://erp.example.com/jsonrpc', body: { id: 1 } };

function mockResponse(status: number, text: string, contentType = 'application/json') {
  const headers = new Headers({ 'content-type': contentType });
  fetchMock.mockResolvedValue({ status, statusText: '', headers, text: async () => text });
}

afterEach(() => jest.useRealTimers());

describe('expoHttpClient', () => {
  it('tells the native client to follow no redirect and to send no cookie', async () => {
    mockResponse(200, '{}');

    await expoHttpClient.sendRequest(REQUEST);

    expect(fetchMock.mock.lastCall?.[1]).toEqual({ redirect: 'manual', credentials: 'omit' });
  });

  it('resolves with the parsed body of an error status', async () => {
    mockResponse(422, '{"name":"odoo.exceptions.UserError"}');

    expect(await expoHttpClient.sendRequest(REQUEST)).toEqual({
      status: 422,
      body: { name: 'odoo.exceptions.UserError' },
    });
  });

  it('resolves with the text of a body that is not JSON', async () => {
    mockResponse(200, '<html></html>', 'text/html');

    expect(await expoHttpClient.sendRequest(REQUEST)).toEqual({ status: 200, body: '<html></html>' });
  });

  it.each(['', '[{"id":1},{"i'])('reports the truncated JSON body %j as a lost connection', async (text) => {
    mockResponse(200, text);

    await expect(expoHttpClient.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'server_unreachable' });
  });

  it('aborts a request after 30 seconds', async () => {
    jest.useFakeTimers();
    fetchMock.mockImplementation(
      ({ signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted')))),
    );

    const assertion = expect(expoHttpClient.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'server_timeout' });
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    await assertion;
  });
});
