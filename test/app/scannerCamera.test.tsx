import { act, screen } from '@testing-library/react-native';

import { changeAppState } from '../support/appState';
import { pressButton } from '../support/renderApp';
import { openScanner } from '../support/scanner';

const items = [{ sku: 'BX-100' }];

describe('camera permission', () => {
  it('is explained before the system prompt', async () => {
    const { context } = await openScanner({ items, permission: 'undetermined' });

    expect(screen.getByText(/It only reads barcodes/)).toBeOnTheScreen();
    expect(context.camera.requestPermission).not.toHaveBeenCalled();
  });

  it('starts the camera when it is granted', async () => {
    const { context } = await openScanner({ items, permission: 'undetermined' });

    await pressButton('Continue');

    expect(context.camera.state.preview).not.toBeNull();
  });

  it('is read again on return from the system settings', async () => {
    const { context } = await openScanner({ items, permission: 'blocked' });

    await changeAppState('background');
    context.camera.state.permission = 'granted';
    await changeAppState('active');

    expect(context.camera.state.preview).not.toBeNull();
  });
});

describe('the camera', () => {
  it('stops in the background', async () => {
    const { context } = await openScanner({ items });

    await changeAppState('background');

    expect(context.camera.state.preview).toBeNull();
  });

  it('stops under the full form', async () => {
    const { context, scanWithCamera } = await openScanner({ items });
    await scanWithCamera('BX-100');

    await pressButton('Edit count');

    expect(context.camera.state.preview).toBeNull();
  });

  it('shows an error when it fails to start', async () => {
    const { context } = await openScanner({ items });

    act(() => context.camera.state.preview?.onError());

    expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  });

  it('restarts on Retry after a failure', async () => {
    const { context } = await openScanner({ items });
    act(() => context.camera.state.preview?.onError());

    await pressButton('Retry');

    expect(context.camera.state.preview).not.toBeNull();
  });

  it('turns its torch on', async () => {
    const { context } = await openScanner({ items });

    await pressButton('Turn torch on');

    expect(context.camera.state.preview?.isTorchOn).toBe(true);
  });
});
