import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl, renderApp } from '../support/renderApp';

async function pressScannerAsFreeUser() {
  await renderApp({ items: [{ sku: 'BX-100' }] });
  await openTab('Count');
  await pressButton('Scan');
}

async function pressPdfFormatAsFreeUser() {
  await renderApp({ items: [{ sku: 'BX-100' }] });
  await openTab('Reports');
  await pressControl('radio', 'PDF');
}

describe('acceptance check 7: premium gate', () => {
  it('opens the Paywall from the scanner button', async () => {
    await pressScannerAsFreeUser();

    expect(screen.getByRole('heading', { name: 'Barcode scanner' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('opens the Paywall from the PDF format', async () => {
    await pressPdfFormatAsFreeUser();

    expect(screen.getByRole('heading', { name: 'PDF reports' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('continues to the scanner after a purchase', async () => {
    await pressScannerAsFreeUser();

    await pressButton('Subscribe');

    expect(await screen.findByRole('button', { name: 'Close scanner' })).toBeOnTheScreen();
  });

  it('selects the PDF format after a purchase', async () => {
    await pressPdfFormatAsFreeUser();

    await pressButton('Subscribe');

    expect(await screen.findByRole('radio', { name: 'PDF' })).toBeChecked();
  });

  it('keeps the CSV format when the Paywall is closed', async () => {
    await pressPdfFormatAsFreeUser();

    await pressButton('Close');

    expect(await screen.findByRole('radio', { name: 'CSV' })).toBeChecked();
  });
});
