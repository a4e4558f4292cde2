import { screen } from '@testing-library/react-native';

import { updateSession } from '../../src/database/sessions';
import { toQuantity } from '../../src/domain/quantity';
import { createReport } from '../../src/services/reports/createReport';
import { queryAllByTextOrLabel } from '../support/queries';
import { launchApp, openTab, pressButton, renderApp } from '../support/renderApp';
import { createTestSession } from '../support/testSession';

const ITEMS = [{ expectedQty: toQuantity(737), countedQty: toQuantity(400) }];
// The expected quantity, the difference and the percentage.
const HIDDEN_VALUE_PATTERN = /737|337|45\.7/;

async function openBlindReports() {
  const context = await renderApp({ subscription: 'active', items: ITEMS, session: { countMode: 'blind' } });
  await openTab('Reports');
  await screen.findByText('CSV backup');
  return context;
}

describe('reports in a blind count', () => {
  it('offer no PDF, variance filter or Variance table', async () => {
    await openBlindReports();

    expect(screen.queryAllByText(/PDF|Variance|Critical|Matching/)).toEqual([]);
  });

  it('warn that the backup includes expected quantities', async () => {
    await openBlindReports();

    await pressButton('Preview and share');

    expect(await screen.findByText(/^This backup includes expected quantities/)).toBeOnTheScreen();
  });

  it('preview the count without the expected quantity', async () => {
    await openBlindReports();

    await pressButton('Preview and share');

    expect(await screen.findByText('400')).toBeOnTheScreen();
    expect(queryAllByTextOrLabel(HIDDEN_VALUE_PATTERN)).toEqual([]);
  });

  it('share a complete backup', async () => {
    const { shareSheet } = await openBlindReports();

    await pressButton('Preview and share');
    await pressButton('Share CSV');

    await screen.findByText('All items · CSV');
    expect(shareSheet.sharedFiles[0]?.content.toString()).toContain(',737,400,');
  });

  it('hide a report that was made before the count became blind', async () => {
    const { context, database, session } = await createTestSession(ITEMS);
    await createReport(context, session.id, { filter: 'critical', format: 'pdf' });
    await database.runTransaction((transaction) => updateSession(transaction, { ...session, countMode: 'blind' }));
    await launchApp(context);

    await openTab('Reports');

    expect(await screen.findByText(/^1 earlier report is hidden/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Share / })).toBeNull();
  });

  it('are all available after Finish', async () => {
    await renderApp({ subscription: 'active', items: ITEMS, session: { countMode: 'blind', status: 'review' } });

    await openTab('Reports');

    expect(await screen.findByRole('radio', { name: 'PDF' })).toBeOnTheScreen();
  });
});
