import { screen } from '@testing-library/react-native';

import { LIGHT_THEME } from '../../src/constants/theme';
import { toQuantity } from '../../src/domain/quantity';
import { countItem, findSeverityDot } from '../support/counting';
import { openTab, renderApp } from '../support/renderApp';

describe('acceptance check 4: counting 38 of an expected 50', () => {
  beforeEach(async () => {
    await renderApp({ items: [{ name: 'Olive oil', expectedQty: toQuantity(50) }] });
    await screen.findByRole('button', { name: 'Critical: 0' });
    await countItem('Olive oil', '38');
  });

  it('makes the item red', async () => {
    expect(await findSeverityDot('Olive oil')).toHaveStyle({ backgroundColor: LIGHT_THEME.tones.red.fill });
  });

  it('increases the Critical card by 1', async () => {
    await openTab('Dashboard');

    expect(await screen.findByRole('button', { name: 'Critical: 1' })).toBeOnTheScreen();
  });
});
