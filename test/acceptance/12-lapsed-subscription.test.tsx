import { screen } from '@testing-library/react-native';

import { getItemPage } from '../../src/database/itemPages';
import { GRACE_PERIOD_MS } from '../../src/domain/entitlement';
import { listCardLabels } from '../support/dashboard';
import { ONE_ITEM_PER_STATUS } from '../support/itemSeeds';
import { launchApp, restartApp } from '../support/renderApp';
import { createTestSession } from '../support/testSession';

/** The store is unreachable after the first launch, so only the cached `expiresAt` can end the subscription. */
async function launchAfterLapse() {
  const testSession = await createTestSession(ONE_ITEM_PER_STATUS);
  const { billing, clock } = testSession.context;
  const { expiresAt } = await billing.purchase();
  await launchApp(testSession.context);
  await screen.findByText('Variance by severity');

  billing.switches.response = 'unreachable';
  clock.advanceTime(Number(expiresAt) - clock.getTime() + GRACE_PERIOD_MS + 1);
  await restartApp(testSession.context);
  return testSession;
}

describe('acceptance check 12: lapsed subscription', () => {
  it('locks the charts', async () => {
    await launchAfterLapse();

    expect(await screen.findByRole('button', { name: 'Unlock charts and alerts' })).toBeOnTheScreen();
    expect(screen.queryByText('Variance by severity')).toBeNull();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('shows the six counts', async () => {
    await launchAfterLapse();

    expect(await listCardLabels()).toEqual([
      'Total items: 5',
      'Counted: 4',
      'Pending: 1',
      'Variance: 3',
      'Matching: 1',
      'Critical: 1',
    ]);
  });

  it('keeps every item', async () => {
    const { database, sessionId, items } = await launchAfterLapse();

    const storedPage = await getItemPage(database, { sessionId, filter: 'all', order: 'file' });

    expect(storedPage.items).toEqual(items);
  });
});
