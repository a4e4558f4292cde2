import { randomBytes, randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import axios from 'axios';

import { fetchLocations } from '../../src/api/locations';
import { connectToOdoo, type OdooClient } from '../../src/api/odooClient';
import { initializeDatabase } from '../../src/database/connection';
import { getItem, listItemsBySku } from '../../src/database/items';
import { getSessionTotals } from '../../src/database/totals';
import { parseServerUrl, type ErpCredentials } from '../../src/domain/erpConnection';
import { getErrorCode } from '../../src/domain/errors';
import { parseQuantity } from '../../src/domain/quantityInput';
import { createAxiosHttpClient } from '../../src/platform/http/axiosHttpClient';
import type { ServiceContext } from '../../src/services/context';
import { saveCountedQuantity } from '../../src/services/counting/saveCountedQuantity';
import { importSession } from '../../src/services/erp/import/importSession';
import { queueItems } from '../../src/services/erp/queueItems';
import { uploadQueue } from '../../src/services/erp/upload/uploadQueue';
import { openNodeConnection } from '../../test/support/nodeDatabaseOpener';

// Runs the app's Odoo client and sync service on Node with an in-memory database. It writes to Odoo only with --sku.

const { values: options } = parseArgs({
  options: {
    location: { type: 'string' },
    sku: { type: 'string' },
    count: { type: 'string' },
    apply: { type: 'boolean' },
  },
});

function readVariable(name: string): string {
  const environment: NodeJS.Dict<string> = process.env;
  const value = environment[name];
  if (!value) throw new Error(`The environment variable ${name} is not set`);
  return value;
}

function readCredentials(): ErpCredentials {
  const parsedUrl = parseServerUrl(readVariable('ODOO_URL'));
  if ('errorCode' in parsedUrl) throw new Error(`ODOO_URL is ${parsedUrl.errorCode}`);
  return {
    url: parsedUrl.url,
    database: readVariable('ODOO_DATABASE'),
    login: readVariable('ODOO_LOGIN'),
    apiKey: readVariable('ODOO_API_KEY'),
  };
}

async function createContext(): Promise<ServiceContext> {
  return {
    database: await initializeDatabase(openNodeConnection(':memory:')),
    clock: { getTime: Date.now },
    random: { generateId: randomUUID, generateBytes: async (byteCount) => randomBytes(byteCount) },
    locale: { languageTag: 'en-US', regionCode: null, currencyCode: null },
  };
}

async function uploadCount(context: ServiceContext, client: OdooClient, sessionId: string, sku: string): Promise<void> {
  const { quantity } = parseQuantity(options.count ?? '', '.');
  if (quantity === null) throw new Error('--sku requires --count with a valid quantity');
  const [item, ...otherItems] = await listItemsBySku(context.database, sessionId, sku);
  if (!item || otherItems.length > 0) throw new Error(`sku=${sku} must match exactly one product`);

  await saveCountedQuantity(context, { itemId: item.id, operation: { type: 'replace', quantity }, method: 'manual' });
  const itemIds = await queueItems(context, sessionId, { type: 'upload', mode: options.apply ? 'apply' : 'draft' });
  await uploadQueue(context, client, { sessionId, itemIds });
  const { syncState, syncFailureReason, syncError, uploadRestriction } = await getItem(context.database, item.id);
  console.log({ syncState, syncFailureReason, syncError, uploadRestriction });
}

async function checkServer(): Promise<void> {
  const client = await connectToOdoo({ httpClient: createAxiosHttpClient(axios), credentials: readCredentials() });
  const locations = await fetchLocations(client);
  const { majorVersion, canApply, decimalCount } = client;
  console.log({ majorVersion, canApply, decimalCount, locations: locations.map(({ name }) => name) });
  if (options.location === undefined) return;

  const context = await createContext();
  const locationIds = locations.filter(({ name }) => name === options.location).map(({ id }) => id);
  const session = await importSession(context, client, { name: options.location, locationIds, scope: 'all' });
  const totals = await getSessionTotals(context.database, session.id);
  console.log({ itemCount: totals.pending, currencyCode: session.currencyCode });
  if (options.sku !== undefined) await uploadCount(context, client, session.id, options.sku);
}

checkServer().catch((error: unknown) => {
  console.error(`${getErrorCode(error)}: ${String(error)}`);
  process.exitCode = 1;
});
