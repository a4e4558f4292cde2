import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { openItem } from '../support/counting';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const ITEMS = [{ sku: 'BX-100', name: 'Box' }];
const announceMock = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

describe('an open sheet', () => {
  it('hides the screen behind it', async () => {
    await renderApp({ items: ITEMS });

    await pressButton('Count options');

    expect(screen.queryByRole('tab', { name: 'Count' })).toBeNull();
  });

  it('reveals the screen when it closes', async () => {
    await renderApp({ items: ITEMS });
    await pressButton('Count options');

    await pressButton('Close');

    expect(screen.getByRole('tab', { name: 'Count' })).toBeOnTheScreen();
  });

  it('hides the sheet that opened it', async () => {
    await renderApp({ items: ITEMS });
    await pressButton('Count options');

    await pressButton('Start an empty count');

    expect(screen.getAllByRole('button', { name: 'Close' })).toHaveLength(1);
  });
});

describe('an inline error', () => {
  it('is announced on iOS only, because Android announces its live region', async () => {
    await renderApp({ items: ITEMS });
    await openItem('Box');
    announceMock.mockClear();

    await enterText('Counted quantity', '-1');

    expect(announceMock).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});
