import { FEATURED_ITEMS } from '../../dev/samples/groceryItems';
import { toQuantity } from '../../src/domain/quantity';
import { cameraTest as test, writeCameraVideo } from '../browser/fakeCapture';
import { captureScreen, clickButton, SMALL_PHONE, TABLET } from '../browser/preview';
import { openScanner, scanWithHandheld } from '../browser/scanner';

const RICE_BARCODE = '2000000000046';

const SESSION = {
  name: 'January stocktake',
  items: [
    ...FEATURED_ITEMS,
    { sku: 'OL-1002', name: 'Olive oil, extra virgin 1 L', locationName: 'Back room', expectedQty: toQuantity(24) },
    { sku: 'PA-0418', name: 'Penne rigate 500 g, promotion', barcode: '2000000000022', expectedQty: toQuantity(12) },
  ],
};

test.describe('with camera permission', () => {
  test.use({ permissions: ['camera'] });
  test.beforeEach(() => writeCameraVideo());

  test('scan results', async ({ page }) => {
    writeCameraVideo(RICE_BARCODE);
    await openScanner(page, { sessions: [SESSION] });
    await captureScreen(page, 'scanner-counted', 'Added 1');

    await scanWithHandheld(page, `010${RICE_BARCODE}21A1`, `010${RICE_BARCODE}21A1`);
    await captureScreen(page, 'scanner-duplicate', 'Already counted');

    await page.setViewportSize(TABLET);
    await captureScreen(page, 'scanner-tablet', 'Already counted');
  });

  test('typing and linking a code', async ({ page }) => {
    await openScanner(page, { sessions: [SESSION] });
    await captureScreen(page, 'scanner-ready', 'Each scan counts');
    await clickButton(page, 'Linked barcodes');
    await captureScreen(page, 'scanner-links-empty', 'No linked barcodes yet');
    await clickButton(page, 'Close');

    await clickButton(page, /^Type a code/);
    await page.getByLabel('Barcode or SKU').fill('12000000000050');
    await captureScreen(page, 'scanner-type-code', 'Barcode or SKU');
    await clickButton(page, 'Enter code');
    await captureScreen(page, 'scanner-no-match', 'No item has this code');

    await clickButton(page, 'Link to an item');
    await captureScreen(page, 'scanner-link-item', 'Search for the item to link');
    await clickButton(page, /^Balsamic vinegar/);
    await page.getByLabel('Pack size').fill('12');
    await captureScreen(page, 'scanner-link-pack', 'Pack size');
    await clickButton(page, 'Save link');

    await clickButton(page, 'Linked barcodes');
    await captureScreen(page, 'scanner-links', 'Adds 12');
    await clickButton(page, /^Balsamic vinegar/);
    await page.getByLabel('Pack size').fill('0');
    await clickButton(page, 'Save link');
    await captureScreen(page, 'scanner-link-edit', /Enter a number above 0/);
  });

  test('questions', async ({ page }) => {
    await openScanner(page, { sessions: [SESSION] });
    await scanWithHandheld(page, 'OL-1002', '2000000000022');
    await captureScreen(page, 'scanner-which-location', 'Which location?');
    await clickButton(page, 'Skip this scan');
    await captureScreen(page, 'scanner-which-item', 'Which item?');
    await clickButton(page, 'Skip this scan');

    await clickButton(page, 'All locations');
    await captureScreen(page, 'scanner-locations', 'Where are you counting?');
    await page.getByRole('radio', { name: /^Aisle 4/ }).click();
    await scanWithHandheld(page, 'OL-1002');
    await captureScreen(page, 'scanner-other-location', 'Not listed here');
  });

  test('long text on a small phone', async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE);
    await openScanner(page, { sessions: ['extremes'] });
    await clickButton(page, 'All locations');
    await page.getByRole('radio', { name: /^Central warehouse/ }).click();
    await scanWithHandheld(page, 'DIN7991-A2-M8X120-FT-BULK-0002');
    await captureScreen(page, 'scanner-extremes', 'Added 1');
    await scanWithHandheld(page, 'https://example.com/a/long/address/that/is/not/a/product');
    await captureScreen(page, 'scanner-extremes-no-match', 'No item has this code');
  });

  test('blind count', async ({ page }) => {
    await openScanner(page, { sessions: ['blind'] });
    await scanWithHandheld(page, '2100000001');
    await captureScreen(page, 'scanner-blind', 'Added 1');
  });

  test('failed save', async ({ page }) => {
    await openScanner(page, { sessions: [SESSION], failingSql: 'INSERT INTO countEvents' });
    await scanWithHandheld(page, RICE_BARCODE);
    await captureScreen(page, 'scanner-save-failed', /was not counted/);
  });

  test('camera that fails to start', async ({ page }) => {
    await page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Device in use'));
    });
    await openScanner(page, { sessions: [SESSION] });
    await captureScreen(page, 'scanner-camera-failed', "The camera didn't start");
  });
});

test('camera permission', async ({ page }) => {
  await openScanner(page, { sessions: [SESSION] });
  await clickButton(page, 'Rapid mode on');
  await captureScreen(page, 'scanner-permission', 'Scan with your camera');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
  });
  await clickButton(page, 'Continue');
  await captureScreen(page, 'scanner-denied', 'Camera access is off');

  await page.setViewportSize(SMALL_PHONE);
  await clickButton(page, 'Rapid mode off');
  await scanWithHandheld(page, RICE_BARCODE);
  await captureScreen(page, 'scanner-handheld-only', 'Added 1');
});
