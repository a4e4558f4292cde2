import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/renderApp';
import { openScanner } from '../support/scanner';

it.each(['denied', 'blocked'] as const)('explains a %s camera and links to the system settings', async (permission) => {
  const { context } = await openScanner({ items: [{}], permission });
  expect(screen.getByText(/ShelfTally needs the camera to read barcodes/)).toBeOnTheScreen();

  await pressButton('Open settings');

  expect(context.linkOpener.openSystemSettings).toHaveBeenCalledTimes(1);
});
