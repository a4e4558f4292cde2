import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../support/renderApp';
import { openScanner } from '../support/scanner';
import { buildSerialCode } from '../support/testScanController';

const CASE_BARCODE = '10884912129748';

const items = [
  { sku: 'COLA', name: 'Cola' },
  { sku: 'TONIC', name: 'Tonic' },
];

async function openScannerAndLink(code: string, packSize: string) {
  const scanner = await openScanner({ items });
  await scanner.scanWithHandheld(code);
  await pressButton('Link to an item');
  await pressButton(/^Cola/);
  await enterText('Pack size', packSize);
  await pressButton('Save link');
  return scanner;
}

async function openColaLink() {
  await pressButton('Linked barcodes');
  await pressButton(/^Cola/);
}

describe('a code without a match', () => {
  it('prefills Add item', async () => {
    const { scanWithCamera } = await openScanner({ items });
    await scanWithCamera(CASE_BARCODE);

    await pressButton('Add item');

    expect(await screen.findByLabelText(/^Barcode/)).toHaveDisplayValue(CASE_BARCODE);
  });

  it('adds its pack size when it is linked and at each later scan', async () => {
    const { scanWithHandheld, getCountedUnits } = await openScannerAndLink(CASE_BARCODE, '12');

    await scanWithHandheld(CASE_BARCODE);

    expect(await getCountedUnits('COLA')).toBe(24);
  });

  it('is linked by its GTIN when it has a serial number', async () => {
    const { scanWithHandheld, getCountedUnits } = await openScannerAndLink(buildSerialCode('A1'), '1');

    await scanWithHandheld(buildSerialCode('A2'));

    expect(await getCountedUnits('COLA')).toBe(2);
  });

  it('cannot be linked with a pack size of 0', async () => {
    await openScannerAndLink(CASE_BARCODE, '0');

    expect(await screen.findByText(/Enter a number above 0/)).toBeOnTheScreen();
  });
});

describe('a wrong link', () => {
  it('can be moved to another item', async () => {
    const { scanWithHandheld, getCountedUnits } = await openScannerAndLink(CASE_BARCODE, '12');

    await openColaLink();
    await pressButton('Change item');
    await enterText('Search for the item to link', 'ton');
    await pressButton(/^Tonic/);
    await pressButton('Save link');
    await pressButton('Close');
    await scanWithHandheld(CASE_BARCODE);

    expect(await getCountedUnits('TONIC')).toBe(12);
  });

  it('can be removed', async () => {
    const { scanWithHandheld } = await openScannerAndLink(CASE_BARCODE, '12');

    await openColaLink();
    await pressButton('Remove link');
    await pressButton('Close');
    await scanWithHandheld(CASE_BARCODE);

    expect(screen.getByText('No item has this code')).toBeOnTheScreen();
  });

  it('is restored by undoing its removal', async () => {
    await openScannerAndLink(CASE_BARCODE, '12');
    await pressButton('Undo');
    await openColaLink();
    await pressButton('Remove link');

    await pressButton('Undo');

    expect(await screen.findByText('Adds 12')).toBeOnTheScreen();
  });
});
