import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import { expoCamera } from '../../src/platform/camera/expoCamera';
import type { Camera } from '../../src/platform/camera/types';

/** Without a global BarcodeDetector, expo-camera downloads its decoder from a CDN. This one is in the bundle. */
async function installBarcodeDecoder(): Promise<void> {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector/ponyfill');
  prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });
  Object.assign(globalThis, { BarcodeDetector });
}

/** The app's camera with an offline decoder. The app reads the permission before it starts the camera. */
export function createBrowserCamera(): Camera {
  const decoderPromise = installBarcodeDecoder();
  return { ...expoCamera, getPermission: () => decoderPromise.then(expoCamera.getPermission) };
}
