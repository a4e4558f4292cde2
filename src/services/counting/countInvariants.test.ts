import fc from 'fast-check';

import { quantityArbitrary } from '../../../test/support/itemListArbitraries';
import { addTestSession, createTestContext, type TestContext } from '../../../test/support/testSession';
import { listCountEvents } from '../../database/countEvents';
import { getItem } from '../../database/items';
import { getSessionTotals } from '../../database/totals';
import { getErrorCode } from '../../domain/errors';
import { matchesFilter, STANDARD_FILTERS } from '../../domain/filters';
import type { Item } from '../../domain/item';
import { MAX_QUANTITY, toQuantity } from '../../domain/quantity';
import { getItemCount } from '../../domain/summary';
import { saveCountedQuantity, type CountOperation } from './saveCountedQuantity';
import type { SavedCount } from './writeCounts';

const ITEMS = [0, 50, 100].map((units) => ({ expectedQty: toQuantity(units) }));
const CARD_FILTERS = [...STANDARD_FILTERS, 'counted'] as const;

const stepsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('replace', 'add', 'reset', 'undo'),
    /** Selects the item, or for an undo one of the latest saves. */
    index: fc.nat(ITEMS.length - 1),
    quantity: fc.oneof({ arbitrary: quantityArbitrary, weight: 4 }, fc.nat(MAX_QUANTITY)),
  }),
  { maxLength: 25, size: 'max' },
);

/** Runs random sequences of saves, additions, resets and undos, and passes the stored items of each to `assertInvariant`. */
async function assertAfterRandomSequences(
  assertInvariant: (context: TestContext, sessionId: string, items: Item[]) => Promise<void>,
) {
  const context = await createTestContext();
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { session, items } = await addTestSession(context, ITEMS);
      const savedCounts: SavedCount[] = [];
      const saveCount = (itemId: string, operation: CountOperation) =>
        saveCountedQuantity(context, { itemId, operation, method: 'manual' }).then(
          (savedCount) => savedCounts.unshift(savedCount),
          (error) => expect(['undo_outdated', 'quantity_out_of_range']).toContain(getErrorCode(error)),
        );

      for (const { type, index, quantity } of steps) {
        const savedCount = savedCounts[index];
        if (type !== 'undo') await saveCount(items[index]?.id ?? '', { type, quantity });
        else if (savedCount) await saveCount(savedCount.item.id, { type, savedCount });
      }

      await assertInvariant(
        context,
        session.id,
        await Promise.all(items.map(({ id }) => getItem(context.database, id))),
      );
    }),
    { numRuns: 40 },
  );
}

describe('after any sequence of saves, additions, resets and undos', () => {
  it("countedQty equals the last event's newQty", async () => {
    await assertAfterRandomSequences(async ({ database }, _sessionId, items) => {
      for (const item of items) {
        const [lastEvent] = await listCountEvents(database, item.id);
        expect(item.countedQty).toBe(lastEvent?.newQty ?? null);
      }
    });
  });

  it('the six cards equal a recount of the items', async () => {
    await assertAfterRandomSequences(async ({ database }, sessionId, items) => {
      const totals = await getSessionTotals(database, sessionId);
      for (const filter of CARD_FILTERS) {
        expect(getItemCount(totals, filter)).toBe(items.filter((item) => matchesFilter(item, filter)).length);
      }
    });
  });
});
