import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listContributions } from '../../src/database/contributions';
import { listCountedSerials } from '../../src/database/countedSerials';
import { listCountEvents } from '../../src/database/countEvents';
import type { SqlReader } from '../../src/database/database';
import { findEntitlement } from '../../src/database/entitlement';
import { findErpConnection } from '../../src/database/erpConnection';
import { listImportMappings } from '../../src/database/importMappings';
import { listLinkedBarcodes } from '../../src/database/linkedBarcodes';
import { listReports } from '../../src/database/reports';
import { findActiveSessionId } from '../../src/database/sessions';
import { listSessionSummaries } from '../../src/database/sessionSummaries';
import { listLocationTotals } from '../../src/database/totals';
import { getValueTotals } from '../../src/database/valueTotals';
import type { SessionSummary } from '../../src/domain/sessionSummary';
import { listSessionItems } from '../../src/services/items/listSessionItems';

/** These files stand for data on users' phones. A later format gets its own directory, and these stay unchanged. */
export const VERSION_1_DIRECTORY = path.join(__dirname, '../fixtures/formats/version-1');

export function readFormatFixture(fileName: string) {
  return readFileSync(path.join(VERSION_1_DIRECTORY, fileName));
}

async function readSessionContent(reader: SqlReader, { session, totals }: SessionSummary) {
  const items = await listSessionItems(reader, session.id);
  const itemIds = items.map(({ id }) => id);
  const valueTotals = Object.entries(await getValueTotals(reader, session.id));
  return {
    session,
    totals,
    locationTotals: await listLocationTotals(reader, session.id),
    // JSON has no bigint.
    valueTotals: Object.fromEntries(valueTotals.map(([name, value]) => [name, String(value)])),
    items,
    countEvents: (await Promise.all(itemIds.map((itemId) => listCountEvents(reader, itemId)))).flat(),
    linkedBarcodes: await listLinkedBarcodes(reader, itemIds),
    countedSerials: await listCountedSerials(reader, itemIds),
    contributions: await listContributions(reader, itemIds),
    reports: await listReports(reader, session.id),
  };
}

/** Reads through the app's queries, so the result does not depend on how a later schema stores it. */
export async function readDatabaseContent(reader: SqlReader) {
  const summaries = await listSessionSummaries(reader);
  return {
    activeSessionId: await findActiveSessionId(reader),
    entitlement: await findEntitlement(reader),
    erpConnection: await findErpConnection(reader),
    importMappings: await listImportMappings(reader),
    sessions: await Promise.all(summaries.map((summary) => readSessionContent(reader, summary))),
  };
}
