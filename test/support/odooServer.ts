import { Agent } from 'node:https';

import type { AxiosStatic } from 'axios';

import { createEmptyState, getTestLogin, STOCK_LOCATION_ID, type TestLoginName } from '../../dev/erp/exampleServer';
import { createAxiosHttpClient } from '../../src/platform/http/axiosHttpClient';
import { createFakeOdoo, isWriteCall } from '../fakeOdoo/fakeOdoo';
import { LOOPBACK_CERTIFICATE, startHttpsServer } from '../fakeOdoo/httpsServer';
import { applyDrafts, clearDrafts } from '../fakeOdoo/quantMethods';
import { insertQuant, moveStock, type FakeProduct, type FakeQuant, type OdooState } from '../fakeOdoo/state';
import { registerCleanup } from './cleanup';

/** One version for each transport. */
export const TRANSPORT_VERSIONS = [17, 19];

interface ProductSeed extends Partial<FakeProduct> {
  quants?: Partial<FakeQuant>[];
}

export interface OdooServerOptions extends Partial<Omit<OdooState, 'products'>> {
  /** Product N defaults to id N, sku "SKU-N", name "Product N" and 10 units in WH/Stock, counting from 1. */
  products?: ProductSeed[];
  login?: TestLoginName;
}

/** Jest's presets resolve axios to its React Native build, which cannot open a socket on Node. */
export function createLoopbackClient(timeoutMs?: number) {
  const axios = jest.requireActual<AxiosStatic>('axios/dist/node/axios.cjs');
  const httpsAgent = new Agent({ ca: LOOPBACK_CERTIFICATE, keepAlive: true });
  registerCleanup(() => httpsAgent.destroy());
  return createAxiosHttpClient(axios.create({ adapter: 'http', httpsAgent, proxy: false }), timeoutMs);
}

function createState({ majorVersion = 19, products = [{}], login, ...stateFields }: OdooServerOptions) {
  const state = { ...createEmptyState(majorVersion), ...stateFields };
  for (const [index, { quants = [{}], ...product }] of products.entries()) {
    const productId = index + 1;
    state.products.push({ id: productId, name: `Product ${productId}`, sku: `SKU-${productId}`, ...product });
    for (const quant of quants)
      Object.assign(insertQuant(state, { productId, locationId: STOCK_LOCATION_ID }, 10), quant);
  }
  return state;
}

/** Serves the fake ERP over loopback HTTPS until the test ends. */
export async function startOdooServer(options: OdooServerOptions = {}) {
  const odoo = createFakeOdoo(createState(options));
  const { url, closeServer } = await startHttpsServer(odoo);
  registerCleanup(closeServer);
  const listQuants = (productId: number) => odoo.state.quants.filter((quant) => quant.productId === productId);

  return {
    odoo,
    credentials: { ...getTestLogin(options.login ?? 'manager'), url },
    httpClient: createLoopbackClient(),
    listQuants,
    getStock: (productId: number) => listQuants(productId).reduce((sum, { quantity }) => sum + quantity, 0),
    getDraft: (productId: number) => listQuants(productId).find(({ draft }) => draft)?.draft?.quantity ?? null,
    shipStock: (productId: number, units: number) =>
      moveStock(odoo.state, { productId, locationId: STOCK_LOCATION_ID }, -units),
    applyDraft: (productId: number) => applyDrafts(odoo.state, listQuants(productId)),
    discardDraft: (productId: number) => {
      const quantIds = listQuants(productId).map(({ id }) => id);
      clearDrafts(odoo.state, quantIds);
    },
    listWriteCalls: () => odoo.calls.filter(isWriteCall),
    /** Runs `action` once, after the server has committed the next write and before the client gets its response. */
    runDuringNextWrite: (action: () => unknown) => {
      const { interceptRequest } = odoo;
      const earlierWriteCount = odoo.calls.filter(isWriteCall).length;
      odoo.interceptRequest = async (_request, commitRequest) => {
        const outcome = commitRequest();
        if (odoo.calls.filter(isWriteCall).length > earlierWriteCount) {
          odoo.interceptRequest = interceptRequest;
          await action();
        }
        return outcome;
      };
    },
  };
}
