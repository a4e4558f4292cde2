import { screen } from '@testing-library/react-native';

import { toQuantity } from '../../src/domain/quantity';
import { openTab, pressButton, pressControl, renderApp } from '../support/renderApp';
import { CRITICAL_SKUS, listSkus, REPORT_ITEMS } from '../support/reportItems';
import { listDisplayedSkus, openReportPreview, shareReport } from '../support/reports';
import { expireSubscription } from '../support/subscription';

describe('creating a report', () => {
  it("shares a free user's CSV with the items of the filter", async () => {
    const context = await renderApp({ items: REPORT_ITEMS });

    const { content } = await shareReport(context, 'CSV', 'Pending');

    expect(listSkus(content.toString())).toEqual(['SKU-6', 'SKU-10']);
  });

  it('keeps a formula in a name as text in the CSV', async () => {
    const context = await renderApp({ items: [{ name: '=1+1' }] });

    const { content } = await shareReport(context, 'CSV');

    expect(content.toString()).toContain("'=1+1");
  });

  it('names the file after the session and the date', async () => {
    const context = await renderApp({ subscription: 'active', items: [{}], session: { name: 'Bay #4' } });

    const { fileUri } = await shareReport(context, 'PDF');

    expect(fileUri).toMatch(/\/Bay-4_2027-01-(09|10)\.pdf$/);
  });

  it('previews the rows that the report will have', async () => {
    await renderApp({ subscription: 'active', items: REPORT_ITEMS });

    await openReportPreview('PDF', 'Critical');

    expect(await listDisplayedSkus()).toEqual(CRITICAL_SKUS);
  });

  describe('with a filter that matches no item', () => {
    beforeEach(async () => {
      await renderApp({ items: [{ countedQty: toQuantity(10) }] });
      await openTab('Reports');
      await pressButton('Pending, 0');
    });

    it('shows a notice', () => {
      expect(screen.getByText(/^No items match/)).toBeOnTheScreen();
    });

    it('disables the preview', () => {
      expect(screen.getByRole('button', { name: 'Preview and share' })).toBeDisabled();
    });
  });

  it('returns to the preview on Cancel', async () => {
    const { printer } = await renderApp({ subscription: 'active', items: [{}] });
    printer.printHtml.mockReturnValue(new Promise(() => undefined));
    await openReportPreview('PDF');
    await pressButton('Share PDF');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Share PDF', disabled: false })).toBeOnTheScreen();
  });

  it('shows the storage error on a full disk', async () => {
    const { databaseFaults } = await renderApp({ items: [{}] });
    databaseFaults.failingSql = 'INSERT INTO reports';
    await openReportPreview('CSV');

    await pressButton('Share CSV');

    expect(await screen.findByText(/^Your phone is out of storage/)).toBeOnTheScreen();
  });
});

describe('the PDF format', () => {
  it('is selected after subscribing from it', async () => {
    await renderApp({ items: [{}] });
    await openTab('Reports');

    await pressControl('radio', 'PDF');
    await pressButton('Subscribe');

    expect(await screen.findByRole('radio', { name: 'PDF', checked: true })).toBeOnTheScreen();
  });

  it('falls back to CSV when the subscription lapses', async () => {
    const context = await renderApp({ subscription: 'active', items: [{}] });
    await openTab('Reports');
    await pressControl('radio', 'PDF');

    await expireSubscription(context);

    expect(screen.getByRole('radio', { name: 'CSV' })).toBeChecked();
  });

  it('locks its open preview when the subscription lapses', async () => {
    const context = await renderApp({ subscription: 'active', items: [{}] });
    await openReportPreview('PDF');

    await expireSubscription(context);

    expect(screen.getByText('This is a Premium feature')).toBeOnTheScreen();
  });
});
