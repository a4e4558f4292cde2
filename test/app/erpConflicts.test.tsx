import { act, screen } from '@testing-library/react-native';

import { openItem, pressKeys } from '../support/counting';
import { launchSyncScreen, pressSyncButton } from '../support/erpScreens';
import { createConflict, createErpSession, type ErpSessionOptions } from '../support/erpSession';
import { queryAllByTextOrLabel } from '../support/queries';
import { launchApp, pressButton, pressControl } from '../support/renderApp';

async function openReview(options?: ErpSessionOptions) {
  const erp = await createConflict(options);
  await launchSyncScreen(erp.context);
  await pressButton('Review: Product 1');
  return erp;
}

describe('the review of stock that moved', () => {
  it('shows the quantity before, the quantity now and the count', async () => {
    await openReview();

    expect(screen.getAllByLabelText(/^(Odoo before: 10|Odoo now: 6|You counted: 9)$/)).toHaveLength(3);
  });

  it.each([
    ['Before I counted', 9],
    ['After I counted', 5],
  ])('applies the quantity that the option "%s" displays', async (answer, expectedStock) => {
    const erp = await openReview();

    await pressControl('radio', new RegExp(`^${answer}.*Odoo will show ${expectedStock}\\.`));
    await pressSyncButton('Apply to Odoo');

    expect(erp.getStock(1)).toBe(expectedStock);
  });

  it('disables a difference that would make the stock negative', async () => {
    await openReview({ counts: [3] });

    expect(screen.getByRole('radio', { name: /^After I counted/ })).toBeDisabled();
  });

  it('opens the item for a recount, which then applies without a conflict', async () => {
    const erp = await openReview();

    await pressControl('radio', /^I'm not sure/);
    await pressButton('Recount now');
    await pressKeys('5');
    await pressButton('Save');
    await pressControl('radio', 'Apply to stock');
    await pressButton('Apply 1 count');
    await pressSyncButton('Apply now');

    expect(erp.getStock(1)).toBe(5);
  });

  it.each([
    [/^A correction/, 4],
    [/^A fresh recount/, 8],
  ])('applies a later edit to 8 with the answer %s as stock %i', async (answer, expectedStock) => {
    const erp = await createConflict();
    await erp.resolveConflict(1, 'keep_difference');
    await launchApp(erp.context);

    await openItem('Product 1');
    await pressKeys('8');
    await pressButton('Replace: 8');
    await pressButton(answer);
    await act(() => erp.uploadCounts('apply'));

    expect(erp.getStock(1)).toBe(expectedStock);
  });
});

describe('ERP Sync in a blind count', () => {
  const BLIND_OPTIONS = { products: [{ quants: [{ quantity: 4321 }] }], session: { countMode: 'blind' as const } };

  it("shows none of Odoo's quantities in the failure list or the review", async () => {
    await openReview(BLIND_OPTIONS);

    const quantityPattern = /4,321|4,317|Odoo will show/;
    expect(screen.getByText('When did the stock move?')).toBeOnTheScreen();
    expect(queryAllByTextOrLabel(quantityPattern, { includeHiddenElements: true })).toEqual([]);
  });

  it('confirms Apply without the number of stock changes', async () => {
    await launchSyncScreen((await createErpSession({ ...BLIND_OPTIONS, counts: [9] })).context);

    await pressControl('radio', 'Apply to stock');
    await pressButton('Apply 1 count');

    expect(screen.getByText('Change stock in Odoo?')).toBeOnTheScreen();
    expect(screen.queryByText(/stock change/)).toBeNull();
  });
});
