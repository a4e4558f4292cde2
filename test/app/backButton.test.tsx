import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { findItemRow, openItem, pressKeys } from '../support/counting';
import { flushUpdates, pressButton, renderApp } from '../support/renderApp';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** Like Android, calls the newest listener first and stops at the first that returns true. */
async function pressSystemBack() {
  act(
    () => void [...backListeners].reverse().some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
  );
  await flushUpdates();
}

async function enterUnsavedCount() {
  await renderApp({ items: [{ name: 'Box' }] });
  await openItem('Box');
  await pressKeys('38');
}

describe('the system back button with an unsaved count', () => {
  it('leaves only after the user confirms', async () => {
    await enterUnsavedCount();

    await pressSystemBack();
    await pressButton('Discard');

    expect(await findItemRow('Box')).toBeOnTheScreen();
  });

  it('keeps the count when it is pressed twice', async () => {
    await enterUnsavedCount();

    await pressSystemBack();
    await pressSystemBack();

    expect(screen.getByLabelText('Counted quantity')).toHaveDisplayValue('38');
  });

  it('closes only the open sheet', async () => {
    await enterUnsavedCount();
    await pressButton(/note/i);

    await pressSystemBack();

    expect(screen.getByLabelText('Counted quantity')).toHaveDisplayValue('38');
  });
});
