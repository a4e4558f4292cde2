import type * as SentryModule from '@sentry/react-native';
import { NativeModules } from 'react-native';

import type * as DiagnosticsModule from './sentryDiagnostics';

// On import, Sentry looks up its native module and starts an interval, so both are replaced first.
const nativeSdk = { initNativeSdk: jest.fn() };
Object.assign(NativeModules, { RNSentry: nativeSdk });
jest.useFakeTimers({ doNotFake: ['performance'] });
const Sentry = jest.requireActual<typeof SentryModule>('@sentry/react-native');
const { startDiagnostics } = jest.requireActual<typeof DiagnosticsModule>('./sentryDiagnostics');

const ITEM_NAME = 'Saffron';
const QUANTITY = '4,321.5';
const HERMES_FRAME = '    at saveCount (address at /var/containers/4F1C/ShelfTally.app/main.jsbundle:1:2048)';

const COMMON_FIELDS = {
  event_id: expect.any(String),
  timestamp: expect.any(Number),
  platform: 'javascript',
  environment: expect.any(String),
  release: 'shelftally@1.2.3',
  sdk: expect.any(Object),
  tags: { screen: 'ItemDetail' },
};
const OS_CONTEXT = { name: 'ios', version: expect.any(String) };

const fetchMock = jest.fn<Promise<object>, [string, { body: string }]>();
fetchMock.mockResolvedValue({ status: 200, headers: new Map() });
Object.assign(globalThis, { fetch: fetchMock });

function startWithDsn(sentryDsn: string | null = 'https://key@localhost/1') {
  const diagnostics = startDiagnostics({ sentryDsn, appVersion: '1.2.3' });
  diagnostics.setScreenName('ItemDetail');
  return diagnostics;
}

function createHermesError(message = `Cannot save ${ITEM_NAME}: countedQty=${QUANTITY}`) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${HERMES_FRAME}` });
}

/** The bodies of all requests. A body is one JSON value per line, and the last is the event. */
async function getSentText() {
  await jest.advanceTimersByTimeAsync(100);
  return fetchMock.mock.calls.map(([, request]) => request.body).join('\n');
}

async function getSentEvent(): Promise<unknown> {
  return JSON.parse((await getSentText()).split('\n').at(-1) ?? '');
}

afterEach(() => {
  fetchMock.mockClear();
  Sentry.getIsolationScope().clear();
});

describe('without a DSN', () => {
  it('sends nothing', async () => {
    startWithDsn(null).captureError(createHermesError());

    expect(await getSentText()).toBe('');
  });
});

describe('with a DSN', () => {
  it('does not start the native SDK, which bypasses the allow-list', () => {
    startWithDsn();

    expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
  });

  it('sends exactly the allowed fields of an error', async () => {
    startWithDsn().captureError(createHermesError());

    const frame = { filename: 'app:///main.jsbundle', function: 'saveCount', lineno: 1, colno: 2049, in_app: true };
    expect(await getSentEvent()).toEqual({
      ...COMMON_FIELDS,
      level: 'error',
      contexts: { os: OS_CONTEXT },
      exception: {
        values: [{ type: 'TypeError', mechanism: { type: 'generic', handled: true }, stacktrace: { frames: [frame] } }],
      },
    });
  });

  it('sends exactly the allowed fields of a timing', async () => {
    await startWithDsn().measureDuration('app_start', async () => ITEM_NAME);

    expect(await getSentEvent()).toEqual({
      ...COMMON_FIELDS,
      type: 'transaction',
      transaction: 'app_start',
      start_timestamp: expect.any(Number),
      contexts: { os: OS_CONTEXT, trace: { trace_id: expect.any(String), span_id: expect.any(String) } },
    });
  });

  it.each([
    ['the message', createHermesError()],
    ['a message line that resembles a frame', createHermesError(`Bad row\n    at ${ITEM_NAME} (${QUANTITY}:3:7)`)],
    ['the name', Object.assign(createHermesError(), { name: `${ITEM_NAME} ${QUANTITY}` })],
    ['the cause', new Error('Save failed', { cause: createHermesError() })],
    ['a thrown object', { name: ITEM_NAME, countedQty: QUANTITY }],
    ['a thrown string', `${ITEM_NAME} ${QUANTITY}`],
  ])('sends an event without the item name and quantity in %s', async (_name, error) => {
    startWithDsn().captureError(error);

    const sentText = await getSentText();
    expect(sentText).toContain('"exception"');
    expect(sentText).not.toContain(ITEM_NAME);
    expect(sentText).not.toContain(QUANTITY);
  });

  it('drops breadcrumbs, route parameters, URLs and tags', async () => {
    const diagnostics = startWithDsn();
    Sentry.addBreadcrumb({ type: 'http', data: { url: `https://localhost/${ITEM_NAME}` } });
    Sentry.setContext('route', { params: { name: ITEM_NAME } });
    Sentry.setTag('item', ITEM_NAME);

    diagnostics.captureError(createHermesError('Save failed'));

    const sentText = await getSentText();
    expect(sentText).toContain('"exception"');
    expect(sentText).not.toContain(ITEM_NAME);
  });
});
