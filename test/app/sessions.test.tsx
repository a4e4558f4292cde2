import { screen } from '@testing-library/react-native';

import { listSessionSummaries } from '../../src/database/sessionSummaries';
import { findSessionHeader, listLabels, openSessionsSheet } from '../support/dashboard';
import { importFirstFile } from '../support/importing';
import { ONE_ITEM_PER_STATUS } from '../support/itemSeeds';
import { enterText, launchApp, pressButton, renderApp, restartApp } from '../support/renderApp';
import { addTestSession, createTestSession } from '../support/testSession';

/** "Front shop" is the active session. */
async function openSheetWithTwoSessions() {
  const { context } = await createTestSession(ONE_ITEM_PER_STATUS, { name: 'Back room' });
  await addTestSession(context, [{}], { name: 'Front shop' });
  await launchApp(context);
  await openSessionsSheet();
  return context;
}

async function enterNewName(name: string) {
  const context = await renderApp({ items: [{}] });
  await pressButton('Count options');
  await pressButton('Rename');
  await enterText('Name', name);
  return context;
}

describe('the Sessions sheet', () => {
  it('lists each session with its status, date and progress', async () => {
    await openSheetWithTwoSessions();

    expect(await listLabels(/^(Front shop|Back room), /)).toEqual([
      'Front shop, Draft · created Jan 9, 0 of 1 counted',
      'Back room, Counting · since Jan 9, 4 of 5 counted',
    ]);
  });

  it('switches to the pressed session', async () => {
    await openSheetWithTwoSessions();

    await pressButton(/^Back room, /);

    expect(await screen.findByRole('button', { name: 'Total items: 5' })).toBeOnTheScreen();
  });

  it('keeps the selected session after a restart', async () => {
    const context = await openSheetWithTwoSessions();
    await pressButton(/^Back room, /);

    await restartApp(context);

    expect(await findSessionHeader('Back room')).toBeOnTheScreen();
  });

  it('creates an empty draft', async () => {
    await openSheetWithTwoSessions();

    await pressButton('Start an empty count');
    await enterText('Name', 'Cellar');
    await pressButton('Create count');

    expect(await findSessionHeader('Cellar, Draft')).toBeOnTheScreen();
  });

  it('moves an archived session to History', async () => {
    await openSheetWithTwoSessions();

    await pressButton('Options for Back room');
    await pressButton('Archive');
    await pressButton('Archive count');

    expect(await screen.findByRole('button', { name: 'History, 1 archived count' })).toBeOnTheScreen();
    expect(screen.queryByText('Back room')).toBeNull();
  });
});

describe('an empty session', () => {
  it('can be the first session', async () => {
    await renderApp();

    await pressButton('Start an empty count');
    await pressButton('Create count');

    expect(await findSessionHeader('Count Jan 9, 2027')).toBeOnTheScreen();
  });

  it('receives the items of an imported spreadsheet', async () => {
    const context = await renderApp({ items: [] });

    await importFirstFile(context, 'stock.csv', 'sku,name,expected_qty\nOL-1,Olive oil,50');
    await pressButton('Merge 1 item');

    await screen.findByText('1 item merged');
    expect(await listSessionSummaries(context.database)).toMatchObject([
      { session: { name: 'January stocktake' }, totals: { pending: 1 } },
    ]);
  });

  it('navigates to the Add item form', async () => {
    await renderApp({ items: [] });

    await pressButton('Add an item');

    expect(await screen.findByLabelText('SKU')).toBeOnTheScreen();
  });
});

describe('renaming a session', () => {
  it('saves the trimmed name', async () => {
    await enterNewName('  Cellar ');

    await pressButton('Save');

    expect(await findSessionHeader('Cellar, Draft')).toBeOnTheScreen();
  });

  it('rejects a blank name', async () => {
    await enterNewName('  ');

    await pressButton('Save');

    expect(await screen.findByText('Give this count a name.')).toBeOnTheScreen();
  });

  it('keeps the typed name when the write fails', async () => {
    const context = await enterNewName('Cellar');
    context.databaseFaults.failingSql = 'UPDATE sessions';

    await pressButton('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cellar');
  });

  it('asks before it discards a typed name', async () => {
    await enterNewName('Cellar');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cellar');
  });
});

describe('deleting a session', () => {
  it('shows the number of counted items in the confirmation', async () => {
    await openSheetWithTwoSessions();

    await pressButton('Options for Back room');
    await pressButton('Delete');

    expect(screen.getByText(/You will lose 4 counted items in “Back room”/)).toBeOnTheScreen();
  });

  it('keeps the session on Cancel', async () => {
    const { database } = await openSheetWithTwoSessions();

    await pressButton('Options for Back room');
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await listSessionSummaries(database)).toHaveLength(2);
  });

  it('shows the remaining session after the active one is deleted', async () => {
    await openSheetWithTwoSessions();

    await pressButton('Options for Front shop');
    await pressButton('Delete');
    await pressButton('Delete count');

    expect(await findSessionHeader('Back room')).toBeOnTheScreen();
  });

  it('returns to the empty Dashboard after the last session', async () => {
    await renderApp({ items: [{}] });

    await pressButton('Count options');
    await pressButton('Delete');
    await pressButton('Delete count');

    expect(await screen.findByText('Start your first count')).toBeOnTheScreen();
  });
});
