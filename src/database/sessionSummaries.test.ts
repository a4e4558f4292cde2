import { ONE_ITEM_PER_STATUS } from '../../test/support/itemSeeds';
import { addTestSession, createTestContext, createTestSession } from '../../test/support/testSession';
import { listSessionSummaries } from './sessionSummaries';

describe('listSessionSummaries', () => {
  it('returns a session with its totals', async () => {
    const { database, session } = await createTestSession(ONE_ITEM_PER_STATUS);

    expect(await listSessionSummaries(database)).toEqual([
      { session, totals: { red: 1, orange: 1, yellow: 1, green: 1, pending: 1 } },
    ]);
  });

  it('includes a session without items', async () => {
    const { database, session } = await createTestSession([]);

    expect(await listSessionSummaries(database)).toEqual([
      { session, totals: { red: 0, orange: 0, yellow: 0, green: 0, pending: 0 } },
    ]);
  });

  it('orders finished sessions by completedAt, newest first', async () => {
    const context = await createTestContext();
    for (const completedAt of [2, 3, 1]) await addTestSession(context, [], { status: 'archived', completedAt });

    const summaries = await listSessionSummaries(context.database);

    expect(summaries.map(({ session }) => session.completedAt)).toEqual([3, 2, 1]);
  });
});
