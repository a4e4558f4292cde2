import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/renderApp';
import { openScanner } from '../support/scanner';

describe.each(['denied', 'blocked'] as const)('acceptance check 9: camera with permission=%s', (permission) => {
  it('shows why the camera is needed', async () => {
    await openScanner({ items: [{}], permission });

    expect(screen.getByText(/ShelfTally needs the camera to read barcodes/)).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    const { context } = await openScanner({ items: [{}], permission });

    await pressButton('Open settings');

    expect(context.linkOpener.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
