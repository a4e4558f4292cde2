import {
  CameraView,
  Camera as ExpoCamera,
  PermissionStatus,
  type BarcodeSettings,
  type PermissionResponse,
} from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPermission, CameraPreviewProps } from './types';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
    'code128',
    'code39',
    'code93',
    'codabar',
    'datamatrix',
    'qr',
  ],
};

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** `autofocus` keeps its default, which focuses continuously. The value "on" focuses once and locks. */
function ExpoCameraPreview({ isTorchOn, onReady, onError, onCodeDetected }: CameraPreviewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onCameraReady={onReady}
      onMountError={onError}
      // On Android, `data` is ML Kit's display value, which can omit parts of the code. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onCodeDetected(raw ?? data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoCamera: Camera = {
  getPermission: async () => toCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  Preview: ExpoCameraPreview,
};
