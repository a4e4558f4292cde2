import { screen } from '@testing-library/react-native';

import { LIGHT_THEME } from '../../src/constants/theme';
import { toQuantity } from '../../src/domain/quantity';
import { countItem, findSeverityDot } from '../support/counting';
import { openTab, renderApp } from '../support/renderApp';

describe('acceptance check 3: counting 50 of an expected 50', () => {
  beforeEach(async () => {
    await renderApp({ items: [{ name: 'Olive oil', expectedQty: toQuantity(50) }] });
    await screen.findByRole('button', { name: 'Matching: 0' });
    await countItem('Olive oil', '50');
  });

  it('makes the item green', async () => {
    expect(await findSeverityDot('Olive oil')).toHaveStyle({ backgroundColor: LIGHT_THEME.tones.green.fill });
  });

  it('increases the Matching card by 1', async () => {
    await openTab('Dashboard');

    expect(await screen.findByRole('button', { name: 'Matching: 1' })).toBeOnTheScreen();
  });
});
