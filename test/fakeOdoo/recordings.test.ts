import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createEmptyState } from '../../dev/erp/exampleServer';
import { createFakeOdoo, type FakeOutcome } from './fakeOdoo';
import { moveStock, SUPPORTED_VERSIONS, type OdooState, type QuantIdentity } from './state';

// The fixtures are exchanges with real Odoo servers. Labels, messages and the fields that the app does not read
// are removed, and stock moves are numbered from 1.

interface RecordedExchange {
  note: string;
  path: string;
  headers: Record<string, string>;
  body: unknown;
  /** The id that the real server gave to the quant that this request creates. */
  nextQuantId?: number;
  response: { status: number; body: unknown };
}

type Step = RecordedExchange | { transfer: QuantIdentity; quantityChange: number } | { concurrentUpdateCount: number };

interface Recording {
  state: Partial<OdooState>;
  scenarios: { name: string; state: Partial<OdooState>; steps: Step[] }[];
}

const TRIMMED_KEYS = ['jsonrpc', 'message', 'arguments', 'context', 'debug'];

function readRecording(majorVersion: number) {
  const filePath = path.join(__dirname, '..', 'fixtures', 'odoo', `${majorVersion}.json`);
  return JSON.parse(readFileSync(filePath, 'utf8')) as Recording;
}

function trimValue(key: string, value: unknown) {
  if (TRIMMED_KEYS.includes(key)) return undefined;
  return key.endsWith('_id') && Array.isArray(value) ? (value.slice(0, 1) as unknown) : value;
}

function trimResponse(outcome: FakeOutcome) {
  if (outcome?.headers['content-type'] !== 'application/json') return { status: outcome?.status, body: 'html' };
  return { status: outcome.status, body: JSON.parse(outcome.body, trimValue) as unknown };
}

describe.each(SUPPORTED_VERSIONS)('the fake as Odoo %i', (majorVersion) => {
  const recording = readRecording(majorVersion);

  it.each(recording.scenarios)('gives the recorded responses for $name', async ({ state, steps }) => {
    const odoo = createFakeOdoo({ ...createEmptyState(majorVersion), ...recording.state, ...state });

    for (const step of steps) {
      if ('transfer' in step) {
        moveStock(odoo.state, step.transfer, step.quantityChange);
      } else if ('concurrentUpdateCount' in step) {
        odoo.switches.lostWriteCount = step.concurrentUpdateCount;
      } else {
        odoo.state.nextQuantId = step.nextQuantId ?? odoo.state.nextQuantId;
        const outcome = await odoo.handleRequest({ ...step, body: JSON.stringify(step.body) });
        expect({ note: step.note, ...trimResponse(outcome) }).toEqual({ note: step.note, ...step.response });
      }
    }
  });
});
