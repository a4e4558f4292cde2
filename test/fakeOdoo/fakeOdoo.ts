import type { ModelCall } from './modelMethods';
import { createHtmlResponse, routeRequest, type FakeRequest, type FakeResponse, type OdooServer } from './protocol';
import type { OdooState } from './state';
import { createSwitches } from './switches';

// This directory imports no Node module outside httpsServer.ts, so the dev entry can run it in a browser or on a phone.

/** `null` closes the connection without a response. */
export type FakeOutcome = FakeResponse | null;

export interface FakeOdoo extends OdooServer {
  /** Every request that arrived, in order. */
  requests: FakeRequest[];
  /** Runs around each request. Until it calls `commitRequest`, the request has had no effect. */
  interceptRequest: (request: FakeRequest, commitRequest: () => FakeOutcome) => FakeOutcome | Promise<FakeOutcome>;
  handleRequest: (request: FakeRequest) => Promise<FakeOutcome>;
}

const READ_METHODS = ['context_get', 'has_group', 'fields_get', 'read', 'search_read'];

export function isWriteCall({ method }: ModelCall) {
  return !READ_METHODS.includes(method);
}

export function createFakeOdoo(state: OdooState): FakeOdoo {
  const odoo: FakeOdoo = {
    state,
    switches: createSwitches(),
    calls: [],
    requests: [],
    interceptRequest: (_request, commitRequest) => commitRequest(),
    async handleRequest(request) {
      const { network, slowDelayMs } = odoo.switches;
      if (network === 'offline') return null;
      odoo.requests.push(request);
      if (network === 'slow') await new Promise((resolve) => setTimeout(resolve, slowDelayMs));
      return odoo.interceptRequest(request, () => executeRequest(odoo, request));
    },
  };
  return odoo;
}

function executeRequest(server: OdooServer, request: FakeRequest): FakeOutcome {
  const { switches, calls } = server;
  if (switches.server === 'wifi_portal') return createHtmlResponse(200);
  if (switches.server === 'rate_limited') return createHtmlResponse(429);

  const earlierCallCount = calls.length;
  const response = routeRequest(server, request);
  const isWrite = calls.slice(earlierCallCount).some(isWriteCall);
  return isWrite && switches.network === 'drop_write_responses' ? null : response;
}
