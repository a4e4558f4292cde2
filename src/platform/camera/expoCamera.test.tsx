import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, PermissionStatus } from 'expo-camera';

import { expoCamera } from './expoCamera';

describe('expoCamera', () => {
  it.each([
    [PermissionStatus.GRANTED, true, 'granted'],
    [PermissionStatus.UNDETERMINED, true, 'undetermined'],
    [PermissionStatus.DENIED, true, 'denied'],
    [PermissionStatus.DENIED, false, 'blocked'],
  ])('maps status=%s with canAskAgain=%s to %s', async (status, canAskAgain, expectedPermission) => {
    const granted = status === PermissionStatus.GRANTED;
    jest
      .spyOn(Camera, 'getCameraPermissionsAsync')
      .mockResolvedValue({ status, canAskAgain, granted, expires: 'never' });

    expect(await expoCamera.getPermission()).toBe(expectedPermission);
  });

  it.each([
    [{ data: 'display value', raw: 'raw value' }, 'raw value'],
    [{ data: 'only value' }, 'only value'],
  ])('reports the event %j as "%s"', (scanEvent, expectedCode) => {
    const onCodeDetected = jest.fn();
    render(
      <expoCamera.Preview isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} onCodeDetected={onCodeDetected} />,
    );

    fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', scanEvent);

    expect(onCodeDetected).toHaveBeenCalledWith(expectedCode);
  });
});
