import { act, fireEvent, screen } from '@testing-library/react-native';

import { DARK_THEME } from '../../src/constants/theme';
import { listCountEvents } from '../../src/database/countEvents';
import { toQuantity } from '../../src/domain/quantity';
import { SCAN_ABSENCE_TIMEOUT_MS } from '../../src/domain/visibilityTracker';
import { pressEnterKey } from '../support/counting';
import { queryAllByTextOrLabel } from '../support/queries';
import { advanceTimers, enterText, flushUpdates, pressButton } from '../support/renderApp';
import { HANDHELD_INPUT_LABEL, openScanner } from '../support/scanner';
import { expireSubscription } from '../support/subscription';
import { buildSerialCode, EAN_13 } from '../support/testScanController';
import { getStoredItem } from '../support/testSession';

const items = [{ sku: 'BX-100', barcode: EAN_13, expectedQty: toQuantity(730) }];

describe('the camera in rapid mode', () => {
  it('counts 60 events in 2 seconds as one scan', async () => {
    const { context, scanWithCamera } = await openScanner({ items });

    await scanWithCamera(EAN_13, 60);

    const { id: itemId } = await getStoredItem(context, 'BX-100');
    expect(await listCountEvents(context.database, itemId)).toMatchObject([{ newQty: toQuantity(1), method: 'scan' }]);
  });

  it('counts a code again after it has left the frame', async () => {
    const { context, scanWithCamera, getCountedUnits } = await openScanner({ items });
    await scanWithCamera(EAN_13, 10);

    context.clock.advanceTime(SCAN_ABSENCE_TIMEOUT_MS);
    await scanWithCamera(EAN_13, 10);

    expect(await getCountedUnits('BX-100')).toBe(2);
  });

  it('does not count a code that is still in view after the full form', async () => {
    const { context, scanWithCamera, getCountedUnits } = await openScanner({ items });
    await scanWithCamera(EAN_13);

    await pressButton('Edit count');
    context.clock.advanceTime(60_000);
    await pressButton('Back');
    await scanWithCamera(EAN_13);

    expect(await getCountedUnits('BX-100')).toBe(1);
  });
});

describe('the compact form', () => {
  it.each([
    ['Add 1', 2],
    ['Subtract 1', 0],
    ['Undo', null],
  ])('saves "%s" immediately', async (buttonName, expectedUnits) => {
    const { scanWithCamera, getCountedUnits } = await openScanner({ items });
    await scanWithCamera(EAN_13);

    await pressButton(buttonName);

    expect(await getCountedUnits('BX-100')).toBe(expectedUnits);
  });

  it('undoes several scans, one at a time', async () => {
    const { scanWithHandheld } = await openScanner({ items });
    await scanWithHandheld(EAN_13, EAN_13, EAN_13);

    await pressButton('Undo');
    await pressButton('Undo');

    expect(screen.getByLabelText('1 of 730 expected')).toBeOnTheScreen();
  });

  it('reports a serial number that is already counted', async () => {
    const { scanWithHandheld } = await openScanner({ items });

    await scanWithHandheld(buildSerialCode('A1'), buildSerialCode('A1'));

    expect(screen.getByText('Already counted')).toBeOnTheScreen();
  });

  it('shows no expected quantity or variance in a blind count', async () => {
    const { scanWithCamera } = await openScanner({ items, session: { countMode: 'blind' } });

    await scanWithCamera(EAN_13);

    expect(screen.getByText('Added 1')).toBeOnTheScreen();
    expect(queryAllByTextOrLabel(/730|729|%|expected/)).toEqual([]);
  });
});

describe('rapid mode off', () => {
  it('opens the full form without counting', async () => {
    const { scanWithCamera, getCountedUnits } = await openScanner({ items });
    await pressButton('Rapid mode on');

    await scanWithCamera(EAN_13);

    expect(await screen.findByRole('heading', { name: 'Count item' })).toBeOnTheScreen();
    expect(await getCountedUnits('BX-100')).toBeNull();
  });

  it('does not save a numeric code that is scanned into the full form as the count', async () => {
    const { scanWithHandheld, getCountedUnits } = await openScanner({
      items: [{ sku: '1001' }],
      settings: { isRapidScanEnabled: false },
    });
    await scanWithHandheld('1001');

    await enterText('Counted quantity', '1001');
    await pressEnterKey();

    expect(await getCountedUnits('1001')).toBeNull();
  });

  it('returns to the camera after saving', async () => {
    const { scanWithCamera } = await openScanner({ items, settings: { isRapidScanEnabled: false } });
    await scanWithCamera(EAN_13);

    await pressButton('7');
    await pressButton('Save');

    expect(await screen.findByText('Point the camera at a barcode')).toBeOnTheScreen();
  });
});

describe('handheld and typed codes', () => {
  it('counts 200 back-to-back scans exactly, without camera permission', async () => {
    const { scanWithHandheld, getCountedUnits } = await openScanner({ items, permission: 'blocked' });

    await scanWithHandheld(...Array<string>(200).fill(EAN_13));

    expect(await getCountedUnits('BX-100')).toBe(200);
  });

  it('keeps the soft keyboard hidden', async () => {
    await openScanner({ items });

    expect(screen.getByLabelText(HANDHELD_INPUT_LABEL)).toHaveProp('showSoftInputOnFocus', false);
  });

  it('counts a typed SKU', async () => {
    const { getCountedUnits } = await openScanner({ items });

    await pressButton(/^Type a code/);
    await enterText('Barcode or SKU', 'bx-100');
    await pressButton('Enter code');

    expect(await getCountedUnits('BX-100')).toBe(1);
  });

  it('counts two handheld scans that reach the typing field before it closes', async () => {
    const { getCountedUnits } = await openScanner({ items });
    await pressButton(/^Type a code/);
    const field = screen.getByLabelText('Barcode or SKU');

    await act(async () => {
      fireEvent(field, 'submitEditing', { nativeEvent: { text: EAN_13 } });
      fireEvent(field, 'submitEditing', { nativeEvent: { text: EAN_13 + EAN_13 } });
    });
    await flushUpdates();

    expect(await getCountedUnits('BX-100')).toBe(2);
  });
});

describe('scan feedback', () => {
  it.each([
    [[EAN_13], 'success', 'success', 'green'],
    [[buildSerialCode('A1'), buildSerialCode('A1')], 'duplicate', 'warning', 'yellow'],
    [['UNKNOWN'], 'failure', 'error', 'red'],
  ] as const)('responds to %j with the %s sound, the %s haptic and a %s frame', async (codes, sound, haptic, tone) => {
    const { context, scanWithHandheld } = await openScanner({ items });

    await scanWithHandheld(...codes);

    expect(screen.getByTestId('scan-frame')).toHaveStyle({ borderColor: DARK_THEME.tones[tone].fill });
    expect(context.scanSounds.playSound).toHaveBeenLastCalledWith(sound);
    expect(context.haptics.playHaptic).toHaveBeenLastCalledWith(haptic);
  });

  it('resets the frame colour after its timeout', async () => {
    const { context, scanWithHandheld } = await openScanner({ items });
    await scanWithHandheld(EAN_13);

    await advanceTimers(context, 1200);

    expect(screen.getByTestId('scan-frame')).toHaveStyle({ borderColor: DARK_THEME.colors.text });
  });

  it('plays no sound when sound is disabled', async () => {
    const { context, scanWithHandheld } = await openScanner({ items });

    await pressButton('Turn sound off');
    await scanWithHandheld(EAN_13);

    expect(context.scanSounds.playSound).not.toHaveBeenCalled();
  });

  it('reports a failure, not a success, when the count cannot be written', async () => {
    const { context, scanWithHandheld } = await openScanner({ items });
    context.databaseFaults.failingSql = 'INSERT INTO countEvents';

    await scanWithHandheld('BX-100');

    expect(screen.getByText(/^BX-100 was not counted. Your phone is out of storage/)).toBeOnTheScreen();
    expect(context.scanSounds.playSound.mock.calls).toEqual([['failure']]);
  });
});

it('locks the Scanner when the subscription lapses', async () => {
  const { context } = await openScanner({ items });

  await expireSubscription(context);

  expect(await screen.findByText('This is a Premium feature')).toBeOnTheScreen();
});
