import { listPrintedTexts } from '../support/fakePrinter';
import { renderApp } from '../support/renderApp';
import { CRITICAL_SKUS, listSkus, REPORT_ITEMS } from '../support/reportItems';
import { shareReport } from '../support/reports';

describe('acceptance check 10: PDF report', () => {
  it('lists exactly the 3 critical items of 10, by descending percentage, under the executive summary', async () => {
    const context = await renderApp({ subscription: 'active', items: REPORT_ITEMS });

    await shareReport(context, 'PDF', 'Critical');

    const reportText = listPrintedTexts(context.printer).join(' ');
    expect(reportText.split('Executive summary').map(listSkus)).toEqual([[], CRITICAL_SKUS]);
  });
});
