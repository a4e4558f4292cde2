import { screen } from '@testing-library/react-native';

import type { SubscriptionState } from '../../dev/fakeBilling';
import { toQuantity } from '../../src/domain/quantity';
import { findSessionHeader, listLabels, openHistory } from '../support/dashboard';
import { buildItemSeed, ONE_ITEM_PER_STATUS } from '../support/itemSeeds';
import { enterText, launchApp, pressButton, renderApp } from '../support/renderApp';
import { addTestSession, createTestContext, getStoredItem } from '../support/testSession';

async function openHistoryOfTwoSessions(subscription: SubscriptionState = 'none') {
  const context = await createTestContext({ subscription });
  await addTestSession(context, ONE_ITEM_PER_STATUS, {
    name: 'November',
    status: 'archived',
    completedAt: Date.UTC(2026, 10, 15, 12),
  });
  await addTestSession(context, [buildItemSeed('Green item', 10, 10)], {
    name: 'December',
    status: 'archived',
    completedAt: Date.UTC(2026, 11, 15, 12),
  });
  await addTestSession(context, ONE_ITEM_PER_STATUS, { name: 'January' });
  await launchApp(context);
  await openHistory();
}

describe('History', () => {
  it('lists the archived sessions with their dates and counts, newest first', async () => {
    await openHistoryOfTwoSessions();

    expect(await listLabels(/^(November|December|January), /)).toEqual([
      'December, Archived · Dec 15, 2026, 1 of 1 counted, 1 matching',
      'November, Archived · Nov 15, 2026, 4 of 5 counted, 1 matching, 3 variances, 1 critical',
    ]);
  });

  it('opens the Dashboard of the pressed session', async () => {
    await openHistoryOfTwoSessions();

    await pressButton(/^November, /);

    expect(await findSessionHeader('November, Archived')).toBeOnTheScreen();
  });

  it('removes a deleted session from its list', async () => {
    await openHistoryOfTwoSessions();

    await pressButton('Options for December');
    await pressButton('Delete');
    await pressButton('Delete count');

    await screen.findByText('1 archived count');
    expect(await listLabels(/^Options for/)).toEqual(['Options for November']);
  });

  it('has an empty state', async () => {
    await renderApp({ items: [{}] });

    await openHistory();

    expect(await screen.findByText('No archived counts')).toBeOnTheScreen();
  });
});

describe('the accuracy trend', () => {
  it('has one bar for each finished session, oldest first', async () => {
    await openHistoryOfTwoSessions('active');

    expect(await listLabels(/accuracy$/)).toEqual([
      'November, Nov 15, 2026: 25% accuracy',
      'December, Dec 15, 2026: 100% accuracy',
    ]);
  });

  it('shows the change since the previous session', async () => {
    await openHistoryOfTwoSessions('active');

    expect(await screen.findByText('Up 75 points')).toBeOnTheScreen();
  });

  it('shows a notice when only one session is finished', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS, session: { status: 'review' }, subscription: 'active' });

    await openHistory();

    expect(await screen.findByText('Finish one more count to see your accuracy trend.')).toBeOnTheScreen();
  });

  it('is locked for a free user', async () => {
    await openHistoryOfTwoSessions();

    expect(await screen.findByRole('button', { name: 'Unlock the accuracy trend' })).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });
});

describe('an archived session', () => {
  it('has no menu entry that changes it', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS, session: { status: 'archived' } });

    await pressButton('Count options');

    await screen.findByRole('button', { name: 'Delete' });
    expect(screen.queryByLabelText(/^(Rename|Archive|Finish|Resume|Blind count|Update from|Combine)\b/)).toBeNull();
  });
});

describe('Count again', () => {
  it('copies countedQty to expectedQty', async () => {
    const context = await renderApp({ items: [buildItemSeed('Olive oil', 50, 38)], session: { status: 'review' } });

    await pressButton(/^Count again/);
    await pressButton('Create count');

    await screen.findByRole('button', { name: 'Start counting' });
    expect(await getStoredItem(context, 'SKU-1')).toMatchObject({ expectedQty: toQuantity(38), countedQty: null });
  });

  it('navigates from History to the Dashboard of the new session', async () => {
    await openHistoryOfTwoSessions();

    await pressButton('Options for November');
    await pressButton('Count again');
    await enterText('Name', 'February');
    await pressButton('Create count');

    expect(await findSessionHeader('February, Draft')).toBeOnTheScreen();
  });

  it('is not offered for an ERP session', async () => {
    await renderApp({ items: [{}], session: { status: 'review', source: 'erp' } });

    await screen.findByText('Next steps');

    expect(screen.queryByText('Count again')).toBeNull();
  });
});
