import { screen } from '@testing-library/react-native';

import { BATCH_ROW_COUNT } from '../../src/database/bulkWrites';
import { getSessionTotals } from '../../src/database/totals';
import type { DatabaseOpener } from '../../src/platform/database/types';
import { countItem } from '../support/counting';
import { findSessionHeader, listCardLabels } from '../support/dashboard';
import { createDeferred } from '../support/deferred';
import { buildItemSeed, ONE_ITEM_PER_STATUS } from '../support/itemSeeds';
import { flushUpdates, launchApp, openTab, pressButton, pressControl, renderApp } from '../support/renderApp';
import { createTestSession } from '../support/testSession';

const MATCHING_ITEM = buildItemSeed('Green item', 10, 10);

/** Delays the read of every item page after the first until `resumeReads` is called. */
function pauseAfterFirstPage(opener: DatabaseOpener) {
  const { promise: resumed, resolve: resumeReads } = createDeferred();
  const databaseOpener: DatabaseOpener = {
    ...opener,
    async openConnection(hexKey) {
      const connection = await opener.openConnection(hexKey);
      return {
        ...connection,
        async getAll(sql, parameters) {
          if (sql.includes('(position) > (')) await resumed;
          return connection.getAll(sql, parameters);
        },
      };
    },
  };
  return { databaseOpener, resumeReads };
}

describe('Finish', () => {
  it('leaves pending items uncounted by default', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS });

    await pressButton('Finish count');
    await pressButton('Finish and review');

    await findSessionHeader('January stocktake, In review');
    expect(await listCardLabels()).toContain('Pending: 1');
  });

  it('counts pending items as 0 when that is selected', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS });

    await pressButton('Finish count');
    await pressControl('radio', /^Count as 0/);
    await pressButton('Finish and review');

    await findSessionHeader('January stocktake, In review');
    expect(await listCardLabels()).toEqual(expect.arrayContaining(['Pending: 0', 'Critical: 2']));
  });

  it('can be cancelled between batches of a large session', async () => {
    const itemCount = BATCH_ROW_COUNT + 1;
    const { context, database, sessionId } = await createTestSession(Array.from({ length: itemCount }, () => ({})));
    const { databaseOpener, resumeReads } = pauseAfterFirstPage(context.databaseOpener);
    await launchApp({ ...context, databaseOpener });
    await pressButton('Finish count');
    await pressControl('radio', /^Count as 0/);
    await pressButton('Finish and review');

    await pressButton('Cancel');
    resumeReads();
    await flushUpdates();

    await screen.findByRole('button', { name: 'Finish and review', disabled: false });
    expect((await getSessionTotals(database, sessionId)).pending).toBe(itemCount);
  });

  it('offers no choice when every item is counted', async () => {
    await renderApp({ items: [MATCHING_ITEM] });

    await pressButton('Finish');

    expect(screen.getByText('Nothing is left to count.')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('a session in review', () => {
  it('stays in review after a correction', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS, session: { status: 'review' } });

    await countItem('Pending item', '7');
    await openTab('Dashboard');

    await screen.findByRole('button', { name: 'Pending: 0' });
    expect(await findSessionHeader('January stocktake, In review')).toBeOnTheScreen();
  });

  it('can be resumed', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS, session: { status: 'review' } });

    await pressButton(/^Resume counting/);

    expect(await findSessionHeader('January stocktake, Counting')).toBeOnTheScreen();
  });

  it('navigates to the Variance table when counts differ', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS, session: { status: 'review' } });

    await pressButton('Review variances');

    expect(await screen.findByRole('heading', { name: 'Variance' })).toBeOnTheScreen();
  });

  it('navigates to Reports when every count matches', async () => {
    await renderApp({ items: [MATCHING_ITEM], session: { status: 'review' } });

    await pressButton('Share report');

    expect(screen.getByRole('tab', { name: 'Reports' })).toBeSelected();
  });
});
