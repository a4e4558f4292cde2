import fc from 'fast-check';

import { addTestSession, createTestContext, createTestSession } from '../../test/support/testSession';
import { MAX_UNIT_COST, toUnitCost } from '../domain/money';
import { MAX_QUANTITY, toQuantity } from '../domain/quantity';
import { updateItems } from './items';
import { getValueTotals } from './valueTotals';

const ONE_DOLLAR = 1_000_000_000n;
const SHORT_ITEM = { expectedQty: toQuantity(10), countedQty: toQuantity(7), unitCost: toUnitCost(2) };

function sumValues(values: bigint[]) {
  return values.reduce((sum, value) => sum + value, 0n);
}

describe('getValueTotals', () => {
  it('counts the items with and without a cost, where a cost of 0 is a cost', async () => {
    const { database, sessionId } = await createTestSession([SHORT_ITEM, { unitCost: 0 }, { unitCost: null }]);

    expect(await getValueTotals(database, sessionId)).toMatchObject({ costedItemCount: 2, uncostedItemCount: 1 });
  });

  it('is exact when a stored sum exceeds the precision of a double', async () => {
    const item = { expectedQty: 0, countedQty: MAX_QUANTITY - 1, unitCost: MAX_UNIT_COST - 1 };
    const { database, sessionId } = await createTestSession(Array.from({ length: 2001 }, () => item));

    const { surplusValue } = await getValueTotals(database, sessionId);

    expect(surplusValue).toBe(2001n * BigInt(item.countedQty) * BigInt(item.unitCost));
  });

  it.each([
    ['unitCost', toUnitCost(5), -15n],
    ['expectedQty', toQuantity(8), -2n],
  ] as const)('follows a change of %s', async (field, value, expectedDollars) => {
    const { database, sessionId, items } = await createTestSession([SHORT_ITEM]);
    const changedItems = items.map((item) => ({ ...item, [field]: value }));

    await database.runTransaction((transaction) => updateItems(transaction, changedItems, [field]));

    expect((await getValueTotals(database, sessionId)).shortageValue).toBe(expectedDollars * ONE_DOLLAR);
  });

  it('excludes a deleted item', async () => {
    const { database, sessionId } = await createTestSession([SHORT_ITEM, SHORT_ITEM]);

    await database.runTransaction((transaction) => transaction.run('DELETE FROM items WHERE position = 0'));

    expect((await getValueTotals(database, sessionId)).shortageValue).toBe(-6n * ONE_DOLLAR);
  });

  it('equals the sums over the items after any recount', async () => {
    const context = await createTestContext();
    const quantities = fc.integer({ min: 0, max: MAX_QUANTITY });
    const rowArbitrary = fc.record({
      expectedQty: quantities,
      countedQty: fc.option(quantities),
      newQty: fc.option(quantities),
      unitCost: fc.option(fc.integer({ min: 0, max: MAX_UNIT_COST })),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary), async (rows) => {
        const seeds = rows.map(({ newQty, ...seed }) => seed);
        const { session, items } = await addTestSession(context, seeds);
        const recountedItems = items.map((item) => ({ ...item, countedQty: rows[item.position]?.newQty ?? null }));
        await context.database.runTransaction((transaction) =>
          updateItems(transaction, recountedItems, ['countedQty']),
        );

        const varianceValues = rows.map(
          ({ expectedQty, newQty, unitCost }) => BigInt((newQty ?? expectedQty) - expectedQty) * BigInt(unitCost ?? 0),
        );
        expect(await getValueTotals(context.database, session.id)).toMatchObject({
          shortageValue: sumValues(varianceValues.filter((value) => value < 0n)),
          surplusValue: sumValues(varianceValues.filter((value) => value > 0n)),
          countedValue: sumValues(rows.map(({ newQty, unitCost }) => BigInt(newQty ?? 0) * BigInt(unitCost ?? 0))),
        });
      }),
      { numRuns: 30 },
    );
  });
});
