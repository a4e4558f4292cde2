import { screen } from '@testing-library/react-native';

import { importFirstFile } from '../support/importing';
import { openTab, pressButton, renderApp } from '../support/renderApp';

describe('acceptance check 2: a free user imports a CSV of 10 rows, one without a SKU', () => {
  it('shows 1 error in the preview', async () => {
    await importFirstFile(await renderApp(), 'grocery.csv');

    expect(screen.getByRole('radio', { name: 'Errors (1)' })).toBeOnTheScreen();
    expect(screen.getByText('1 row has no SKU')).toBeOnTheScreen();
  });

  it('creates a session with 9 pending items on confirmation', async () => {
    await importFirstFile(await renderApp(), 'grocery.csv');

    await pressButton('Import 9 items, skip 1');
    await openTab('Dashboard');

    expect(await screen.findByRole('button', { name: 'Total items: 9' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pending: 9' })).toBeOnTheScreen();
  });
});
