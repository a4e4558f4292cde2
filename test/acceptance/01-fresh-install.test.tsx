import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

describe('acceptance check 1: fresh install', () => {
  it('shows guidance with both import buttons', async () => {
    await renderApp();

    expect(await screen.findByRole('heading', { name: 'Start your first count' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import spreadsheet' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Import from ERP' })).toBeEnabled();
  });

  it('shows no cards', async () => {
    await renderApp();
    await screen.findByText('Start your first count');

    expect(screen.queryByLabelText(/^(Total items|Counted|Pending|Variance|Matching|Critical):/)).toBeNull();
  });
});
