import { screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { openTab, pressButton, renderApp } from '../support/renderApp';
import { HANDHELD_INPUT_LABEL, openScanner } from '../support/scanner';

describe('the system keyboard', () => {
  it('closes when a dialog opens', async () => {
    await renderApp();
    await openTab('Settings');
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Delete all data');

    expect(dismissSpy).toHaveBeenCalled();
  });

  if (Platform.OS === 'ios') {
    it('stays suppressed in a recycled input, because both inputs without a keyboard are multiline', async () => {
      const { scanWithHandheld } = await openScanner({
        items: [{ sku: 'BX-100' }],
        settings: { isRapidScanEnabled: false },
      });
      expect(screen.getByLabelText(HANDHELD_INPUT_LABEL)).toHaveProp('multiline', true);

      await scanWithHandheld('BX-100');

      expect(await screen.findByLabelText('Counted quantity')).toHaveProp('multiline', true);
    });
  }
});
