import fc from 'fast-check';

import { TEST_START_TIME } from '../../../test/support/fakes';
import { readBackup } from '../../../test/support/importServices';
import { GERMAN_LOCALE, US_LOCALE } from '../../../test/support/testDependencies';
import {
  addTestSession,
  createTestContext,
  createTestSession,
  getStoredItem,
  type TestContext,
} from '../../../test/support/testSession';
import { listCountEvents } from '../../database/countEvents';
import { ERP_COLUMNS } from '../../database/itemColumns';
import { updateItems } from '../../database/items';
import { insertLinkedBarcodes, listLinkedBarcodes } from '../../database/linkedBarcodes';
import { findActiveSessionId, getSession } from '../../database/sessions';
import { MAX_UNIT_COST } from '../../domain/money';
import { MAX_QUANTITY, toQuantity } from '../../domain/quantity';
import type { ErpFields } from '../../domain/syncState';
import { DAY_MS } from '../../domain/time';
import { listSessionItems } from '../items/listSessionItems';
import { buildCsv } from './buildCsv';
import { restoreBackup } from './restoreBackup';

const ERP_FIELDS: ErpFields = {
  erpProductId: 7,
  erpLocationId: 8,
  baselineQty: toQuantity(-2),
  movementOffsetQty: toQuantity(-1.5),
  uploadRestriction: 'tracked',
  syncState: 'failed',
  syncMode: 'apply',
  syncFailureReason: 'stock_moved',
  syncError: 'Locked, try later',
  conflictQty: toQuantity(4),
  draftQty: toQuantity(5),
  lastMoveId: 0,
  unconfirmedQty: toQuantity(6),
  idempotencyKey: 'key-1',
};

/** Returns the active session and its items, without the fields that a restore generates. */
async function readActiveSession({ database }: TestContext) {
  const { id, updatedAt, ...session } = await getSession(database, (await findActiveSessionId(database)) ?? '');
  return { session, items: (await listSessionItems(database, id)).map(({ id, sessionId, ...item }) => item) };
}

async function exportAndRestore(context: TestContext) {
  const text = await buildCsv(context, (await findActiveSessionId(context.database)) ?? '', 'all');
  context.clock.advanceTime(DAY_MS);
  await restoreBackup(context, await readBackup(text));
}

describe('exporting and restoring', () => {
  it.each([US_LOCALE, GERMAN_LOCALE])('returns the same items for arbitrary text in $languageTag', async (locale) => {
    const context = await createTestContext({ locale });
    const text = fc.string({
      unit: fc.oneof(fc.constantFrom(...'"\'\r\n\t,;=+-@ 01E'), fc.string({ unit: 'grapheme', maxLength: 1 })),
    });
    const optionalText = text.map((value) => value || null);
    const quantity = fc.integer({ min: 0, max: MAX_QUANTITY });
    const item = fc.record({
      sku: text,
      name: text,
      unit: text,
      note: text,
      barcode: optionalText,
      locationName: optionalText,
      expectedQty: quantity,
      countedQty: fc.option(quantity),
      unitCost: fc.option(fc.integer({ min: 0, max: MAX_UNIT_COST })),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(item, { minLength: 1, maxLength: 5 }), async (items) => {
        await addTestSession(context, items);
        const original = await readActiveSession(context);
        await exportAndRestore(context);
        expect(await readActiveSession(context)).toEqual(original);
      }),
    );
  });

  it('returns every session field', async () => {
    const { context } = await createTestSession([{ countedQty: 0 }], {
      name: '=Year end',
      status: 'archived',
      countMode: 'blind',
      currencyCode: 'KWD',
      source: 'erp',
      erpUrl: 'https://erp.example.com',
      erpDatabase: 'main',
      erpLocationIds: [8, 9],
    });
    const original = await readActiveSession(context);

    await exportAndRestore(context);

    expect((await readActiveSession(context)).session).toEqual(original.session);
  });

  it('returns the reason, origin, recount mark and upload state of a counted item', async () => {
    const { context } = await createTestSession([
      { sku: 'A', countedQty: 0, varianceReason: 'expired', origin: 'manual' },
    ]);
    const item = { ...(await getStoredItem(context, 'A')), ...ERP_FIELDS, recountRequestedAt: TEST_START_TIME };
    await context.database.runTransaction((transaction) =>
      updateItems(transaction, [item], ['recountRequestedAt', ...ERP_COLUMNS]),
    );

    await exportAndRestore(context);

    const { id, sessionId, ...expectedFields } = item;
    expect((await readActiveSession(context)).items).toEqual([expectedFields]);
  });

  it('returns linked barcodes', async () => {
    const { context, database, sessionId } = await createTestSession([{ sku: 'A' }]);
    const link = { barcode: '00012345', packQty: toQuantity(12) };
    const { id: itemId } = await getStoredItem(context, 'A');
    await database.runTransaction((transaction) => insertLinkedBarcodes(transaction, sessionId, [{ ...link, itemId }]));

    await exportAndRestore(context);

    expect(await listLinkedBarcodes(database, [(await getStoredItem(context, 'A')).id])).toMatchObject([link]);
  });

  it('records a restored count as an import at its original time', async () => {
    const { context, database } = await createTestSession([{ sku: 'A', countedQty: 0 }]);

    await exportAndRestore(context);

    expect(await listCountEvents(database, (await getStoredItem(context, 'A')).id)).toMatchObject([
      { method: 'import', at: TEST_START_TIME },
    ]);
  });
});
