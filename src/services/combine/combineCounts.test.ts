import fc from 'fast-check';

import type { ItemSeed } from '../../../dev/seedSession';
import { readBackup } from '../../../test/support/importServices';
import {
  addTestSession,
  createTestContext,
  type TestContext,
  type TestSessionFields,
} from '../../../test/support/testSession';
import { findActiveSessionId } from '../../database/sessions';
import type { CombineChoice } from '../../domain/combining';
import { toQuantity, toUnits } from '../../domain/quantity';
import type { Backup } from '../backup/backup';
import { buildCsv } from '../backup/buildCsv';
import { restoreBackup } from '../backup/restoreBackup';
import { saveCountedQuantity } from '../counting/saveCountedQuantity';
import { listSessionItems } from '../items/listSessionItems';
import { combineCounts } from './combineCounts';

// Each phone is one session in a shared database.
let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function createSessionDriver(sessionId: string) {
  const listItems = () => listSessionItems(context.database, sessionId);
  return {
    listItems,
    listCounts: async () =>
      (await listItems()).map(({ countedQty }) => (countedQty === null ? null : toUnits(countedQty))),
    async exportBackup() {
      context.clock.advanceTime(1000);
      return readBackup(await buildCsv(context, sessionId, 'all'));
    },
    async countFirstItem(units: number | null) {
      const [item] = await listItems();
      await saveCountedQuantity(context, {
        itemId: item?.id ?? '',
        operation: units === null ? { type: 'reset' } : { type: 'replace', quantity: toQuantity(units) },
        method: 'manual',
      });
    },
    async combineBackup(backup: Backup, choice?: CombineChoice) {
      const choicesByItemId = new Map(choice && (await listItems()).map(({ id }) => [id, choice]));
      await combineCounts(context, { sessionId, backup, choicesByItemId });
    },
  };
}

async function createPhoneWithItems(items: Partial<ItemSeed>[], sessionFields?: TestSessionFields) {
  context.clock.advanceTime(1000);
  return createSessionDriver((await addTestSession(context, items, sessionFields)).session.id);
}

function createPhone(counts: (number | null)[]) {
  return createPhoneWithItems(counts.map((units) => ({ countedQty: units === null ? null : toQuantity(units) })));
}

async function restorePhone(backup: Backup) {
  await restoreBackup(context, backup);
  return createSessionDriver((await findActiveSessionId(context.database)) ?? '');
}

/** The receiver counted 4 and has added the sender's 6. */
async function createCombinedPhones() {
  const receiver = await createPhone([4]);
  const sender = await createPhone([6]);
  const backup = await sender.exportBackup();
  await receiver.combineBackup(backup, 'both');
  return { receiver, sender, backup };
}

describe('combineCounts', () => {
  it('gives pending items the incoming count', async () => {
    const receiver = await createPhone([null, null, 3]);

    await receiver.combineBackup(await (await createPhone([0, null, null])).exportBackup());

    expect(await receiver.listCounts()).toEqual([0, null, 3]);
  });

  it.each([
    [undefined, 4],
    ['mine', 4],
    ['theirs', 6],
    ['both', 10],
  ] as const)('resolves counts of 4 and 6 with choice=%s to %d', async (choice, expected) => {
    const receiver = await createPhone([4]);

    await receiver.combineBackup(await (await createPhone([6])).exportBackup(), choice);

    expect(await receiver.listCounts()).toEqual([expected]);
  });

  it('changes nothing when the same file is combined again', async () => {
    const { receiver, backup } = await createCombinedPhones();

    await receiver.combineBackup(backup, 'both');

    expect(await receiver.listCounts()).toEqual([10]);
  });

  it.each([
    [7, 11],
    [null, 4],
  ])('replaces the earlier contribution when a newer file reports %p', async (units, expected) => {
    const { receiver, sender } = await createCombinedPhones();
    await sender.countFirstItem(units);

    await receiver.combineBackup(await sender.exportBackup());

    expect(await receiver.listCounts()).toEqual([expected]);
  });

  it('does not overwrite a later local count without a choice', async () => {
    const { receiver, sender } = await createCombinedPhones();
    await receiver.countFirstItem(12);
    await sender.countFirstItem(7);

    await receiver.combineBackup(await sender.exportBackup());

    expect(await receiver.listCounts()).toEqual([12]);
  });

  it('refuses a file that is older than one already combined', async () => {
    const { receiver, sender, backup } = await createCombinedPhones();
    await sender.countFirstItem(7);
    await receiver.combineBackup(await sender.exportBackup());

    await expect(receiver.combineBackup(backup)).rejects.toMatchObject({ code: 'combine_file_outdated' });
  });

  it("refuses the session's own export", async () => {
    const phone = await createPhone([4]);

    await expect(phone.combineBackup(await phone.exportBackup())).rejects.toMatchObject({
      code: 'combine_same_session',
    });
  });

  it('remembers contributions after a backup is restored', async () => {
    const { receiver, backup } = await createCombinedPhones();
    const restored = await restorePhone(await receiver.exportBackup());

    await restored.combineBackup(backup, 'both');

    expect(await restored.listCounts()).toEqual([10]);
  });

  it('does not add a count that the other phone restored from this one', async () => {
    const receiver = await createPhone([4]);
    const sender = await restorePhone(await receiver.exportBackup());

    await receiver.combineBackup(await sender.exportBackup(), 'both');

    expect(await receiver.listCounts()).toEqual([4]);
  });

  it('adds an item that only the other phone has', async () => {
    const receiver = await createPhone([null]);
    const foundItem = { sku: 'NEW', origin: 'manual', countedQty: toQuantity(2) } as const;

    await receiver.combineBackup(await (await createPhoneWithItems([foundItem])).exportBackup());

    expect((await receiver.listItems())[1]).toMatchObject(foundItem);
  });

  it('keeps the notes of both phones', async () => {
    const receiver = await createPhoneWithItems([{ note: 'Top shelf' }]);

    await receiver.combineBackup(
      await (await createPhoneWithItems([{ note: 'Dented', countedQty: 0 }])).exportBackup(),
    );

    expect(await receiver.listItems()).toMatchObject([{ note: 'Top shelf\nDented' }]);
  });

  it('matches ERP items without a SKU by their ids', async () => {
    const erpItem = { sku: '', name: 'Bolt', erpLocationId: 8 };
    const receiver = await createPhoneWithItems([
      { ...erpItem, erpProductId: 1 },
      { ...erpItem, erpProductId: 2 },
    ]);
    const sender = await createPhoneWithItems([{ ...erpItem, erpProductId: 2, countedQty: toQuantity(5) }]);

    await receiver.combineBackup(await sender.exportBackup());

    expect(await receiver.listCounts()).toEqual([null, 5]);
  });

  it("gives the sum of three phones' files in any order and when they are repeated", async () => {
    const counts = fc.array(fc.option(fc.nat(5), { freq: 3 }), { minLength: 4, maxLength: 4 });
    const fileOrder = fc.shuffledSubarray([0, 0, 1, 1, 2, 2], { minLength: 6 });
    await fc.assert(
      fc.asyncProperty(
        counts,
        fc.tuple(counts, counts, counts),
        fileOrder,
        async (ownCounts, otherCounts, fileIndexes) => {
          const receiver = await createPhone(ownCounts);
          const backups: Backup[] = [];
          for (const phoneCounts of otherCounts) backups.push(await (await createPhone(phoneCounts)).exportBackup());

          for (const backup of fileIndexes.flatMap((index) => backups[index] ?? []))
            await receiver.combineBackup(backup, 'both');

          const expected = otherCounts.reduce(
            (sums, phoneCounts) =>
              phoneCounts.map((units, index) => (units === null ? (sums[index] ?? null) : (sums[index] ?? 0) + units)),
            ownCounts,
          );
          expect(await receiver.listCounts()).toEqual(expected);
        },
      ),
      { numRuns: 25 },
    );
  });
});
