import { screen } from '@testing-library/react-native';

import { appendItems } from '../../src/services/items/appendItems';
import { REFUSAL_MESSAGE } from '../fakeOdoo/switches';
import { openItem } from '../support/counting';
import { createDeferred } from '../support/deferred';
import { launchSyncScreen, openSyncScreen, pressSyncButton } from '../support/erpScreens';
import { createErpSession } from '../support/erpSession';
import { launchApp, pressButton, pressControl, restartApp } from '../support/renderApp';
import { expireSubscription } from '../support/subscription';

async function createRefusedItems(itemCount: number) {
  const erp = await createErpSession({ counts: Array.from({ length: itemCount }, () => 7) });
  erp.odoo.switches.refusedProductIds = erp.odoo.state.products.map(({ id }) => id);
  await erp.uploadCounts('draft');
  erp.odoo.switches.refusedProductIds = [];
  return erp;
}

async function restartWithQueuedApply() {
  const erp = await createErpSession({ counts: [7] });
  erp.odoo.switches.network = 'offline';
  await launchSyncScreen(erp.context);
  await pressControl('radio', 'Apply to stock');
  await pressButton('Apply 1 count');
  await pressSyncButton('Apply now');
  erp.odoo.switches.network = 'online';
  await restartApp(erp.context);
  await openSyncScreen();
  return erp;
}

/** Starts an upload of two drafts whose first response waits for `releaseResponse`. */
async function startBlockedUpload() {
  const erp = await createErpSession({ counts: [7, 8] });
  const { promise: release, resolve: releaseResponse } = createDeferred();
  erp.runDuringNextWrite(() => release);
  await launchSyncScreen(erp.context);
  await pressButton('Upload 2 counts as draft');
  return { releaseResponse };
}

describe('ERP Sync', () => {
  it('shows the number of stock changes before it applies anything', async () => {
    const erp = await createErpSession({ counts: [7, 10, 12] });
    await launchSyncScreen(erp.context);

    await pressControl('radio', 'Apply to stock');
    await pressButton('Apply 3 counts');

    expect(screen.getByText('Make 2 stock changes?')).toBeOnTheScreen();
    expect(await erp.listSyncStates()).toEqual(['none', 'none', 'none']);
  });

  it('sends nothing automatically after a restart', async () => {
    const erp = await restartWithQueuedApply();

    expect(await erp.listSyncStates()).toEqual(['queued']);
    expect(erp.listWriteCalls()).toEqual([]);
  });

  it('sends the queue in its mode after a restart', async () => {
    const erp = await restartWithQueuedApply();

    await pressSyncButton('Sync 1 count');

    expect(erp.getStock(1)).toBe(7);
  });

  it('shows the time of the last sync', async () => {
    const erp = await createErpSession({ counts: [7] });
    await launchSyncScreen(erp.context);

    await pressSyncButton('Upload 1 count as draft');

    expect(screen.getByText(/last sync today/)).toBeOnTheScreen();
  });

  it('opens Connection with the error when the key is rejected', async () => {
    const erp = await createErpSession({ counts: [7] });
    erp.odoo.switches.server = 'unauthorized';
    await launchSyncScreen(erp.context);

    await pressButton('Upload 1 count as draft');

    expect(await screen.findByRole('heading', { name: 'ERP connection' })).toBeOnTheScreen();
    expect(await screen.findByText(/The key may have expired, so create a new one.$/)).toBeOnTheScreen();
  });

  it('leaves the counts queued when the user stops the upload', async () => {
    await startBlockedUpload();

    await pressButton('Stop uploading');

    expect(await screen.findByRole('button', { name: 'Sync 2 counts' })).toBeOnTheScreen();
  });

  it('finishes an upload after the user has left the screen', async () => {
    const { releaseResponse } = await startBlockedUpload();

    await pressButton('Back');
    releaseResponse();

    expect(await screen.findByRole('button', { name: 'ERP sync, Nothing to upload' })).toBeOnTheScreen();
  });

  it("lists a window of many failures with the server's message", async () => {
    await launchSyncScreen((await createRefusedItems(60)).context);

    expect((await screen.findAllByText(REFUSAL_MESSAGE)).length).toBeLessThan(30);
  });

  it.each([
    ['Retry: Product 2', ['failed', 'draft_sent']],
    ['Retry all', ['draft_sent', 'draft_sent']],
  ])('resends failed items with "%s"', async (buttonName, expectedStates) => {
    const erp = await createRefusedItems(2);
    await launchSyncScreen(erp.context);

    await pressSyncButton(buttonName);

    expect(await erp.listSyncStates()).toEqual(expectedStates);
  });

  it('lists the exclusion reason of tracked, packaged and manually added items', async () => {
    const { context, sessionId } = await createErpSession({
      products: [{ tracking: 'lot' }, { quants: [{}, { packageId: 1 }] }],
    });
    await context.database.runTransaction((transaction) =>
      appendItems(transaction, context, sessionId, [{ sku: 'NEW-1', name: 'Found', expectedQty: 0, origin: 'manual' }]),
    );
    await launchSyncScreen(context);

    await pressButton(/^3 items can't be uploaded/);

    expect(await screen.findByText(/each lot or serial number/)).toBeOnTheScreen();
    expect(screen.getByText(/several packages/)).toBeOnTheScreen();
    expect(screen.getByText(/isn't linked to Odoo/)).toBeOnTheScreen();
  });

  it('marks a tracked item before it is counted', async () => {
    await launchApp((await createErpSession({ products: [{ tracking: 'lot' }] })).context);

    await openItem('Product 1');

    expect(await screen.findByText(/so this count won't be uploaded/)).toBeOnTheScreen();
  });

  it('disables Apply for a user without that permission', async () => {
    await launchSyncScreen((await createErpSession({ majorVersion: 17, login: 'counter', counts: [7] })).context);

    await pressControl('radio', 'Apply to stock');

    expect(screen.getByRole('button', { name: 'Apply 1 count' })).toBeDisabled();
  });

  it('offers no upload or import for an archived session', async () => {
    await launchSyncScreen((await createErpSession({ counts: [7], session: { status: 'archived' } })).context);

    expect(screen.queryByRole('button', { name: /Upload|Apply|Sync \d|Import latest/ })).toBeNull();
  });

  it('locks when the subscription lapses', async () => {
    const { context } = await createErpSession();
    await launchSyncScreen(context);

    await expireSubscription(context);

    expect(await screen.findByText('This is a Premium feature')).toBeOnTheScreen();
  });
});
