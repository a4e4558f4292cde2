import { act, fireEvent, screen } from '@testing-library/react-native';

import { toUnits } from '../../src/domain/quantity';
import type { CameraPermission } from '../../src/platform/camera/types';
import { flushUpdates, openTab, pressButton, renderApp, type RenderAppOptions } from './renderApp';
import { getStoredItem } from './testSession';

export const HANDHELD_INPUT_LABEL = 'Handheld scanner input';

type ScannerOptions = RenderAppOptions & { permission?: CameraPermission };

/** Opens the Scanner for a premium user. Rapid mode is on unless `settings` turns it off. */
export async function openScanner({ permission = 'granted', ...appOptions }: ScannerOptions) {
  const context = await renderApp({ subscription: 'active', settings: { isRapidScanEnabled: true }, ...appOptions });
  const { camera, clock } = context;
  camera.state.permission = permission;
  await openTab('Count');
  await pressButton('Scan');
  await screen.findByRole('button', { name: 'Close scanner' });
  await flushUpdates();
  const textsByInput = new WeakMap<object, string>();

  /** Reports `code` in `frameCount` consecutive frames, at 30 frames a second. */
  async function scanWithCamera(code: string, frameCount = 1) {
    const { preview } = camera.state;
    if (!preview) throw new Error(`Cannot report code=${code}: the camera is off`);
    act(preview.onReady);
    await act(async () => {
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        preview.onCodeDetected(code);
        clock.advanceTime(Math.ceil(1000 / 30));
      }
    });
    await flushUpdates();
  }

  /** Appends each code and Enter without waiting, like a native input that discards every `clear()`. */
  async function scanWithHandheld(...codes: string[]) {
    const input = screen.getByLabelText(HANDHELD_INPUT_LABEL, { includeHiddenElements: true });
    for (const code of codes) {
      const text = `${textsByInput.get(input) ?? ''}${code}\n`;
      textsByInput.set(input, text);
      fireEvent.changeText(input, text);
    }
    await flushUpdates();
  }

  async function getCountedUnits(sku: string) {
    const { countedQty } = await getStoredItem(context, sku);
    return countedQty === null ? null : toUnits(countedQty);
  }

  return { context, scanWithCamera, scanWithHandheld, getCountedUnits };
}
