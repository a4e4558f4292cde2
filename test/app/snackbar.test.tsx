import { screen } from '@testing-library/react-native';

import { countItem } from '../support/counting';
import { advanceTimers, renderApp } from '../support/renderApp';

const SUCCESS_TEXT = 'Saved 7 · Product 1';

async function showSuccessSnackbar() {
  const context = await renderApp({ items: [{}] });
  await countItem('Product 1', '7');
  await screen.findByText(SUCCESS_TEXT);
  return context;
}

describe('a success snackbar', () => {
  it('is still visible after 4,999 ms', async () => {
    const context = await showSuccessSnackbar();

    await advanceTimers(context, 4999);

    expect(screen.getByText(SUCCESS_TEXT)).toBeOnTheScreen();
  });

  it('is hidden after 5,000 ms', async () => {
    const context = await showSuccessSnackbar();

    await advanceTimers(context, 5000);

    expect(screen.queryByText(SUCCESS_TEXT)).toBeNull();
  });
});
