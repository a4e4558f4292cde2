import { act, fireEvent, screen } from '@testing-library/react-native';

import { showSnackbar, type SnackbarMessage } from '../../src/store/snackbarStore';
import { renderApp } from '../support/renderApp';

async function touchScreenDuring(message: SnackbarMessage) {
  await renderApp();
  act(() => showSnackbar(message));
  fireEvent(screen.getByText('Start your first count'), 'touchStart');
}

describe('a touch on the screen', () => {
  it('hides a confirmation', async () => {
    await touchScreenDuring({ kind: 'success', text: 'Saved' });

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('keeps a message that has an action', async () => {
    await touchScreenDuring({ kind: 'success', text: 'Saved', action: { label: 'Undo', onPress: jest.fn() } });

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('keeps an error', async () => {
    await touchScreenDuring({ kind: 'error', text: 'Not saved' });

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});
