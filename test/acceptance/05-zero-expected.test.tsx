import { screen } from '@testing-library/react-native';

import { countItem, openItem } from '../support/counting';
import { renderApp } from '../support/renderApp';

it('acceptance check 5: shows a count of 3 with an expected 0 as critical at 100%', async () => {
  await renderApp({ items: [{ name: 'Saffron', expectedQty: 0 }] });

  await countItem('Saffron', '3');
  await openItem('Saffron');

  expect(await screen.findByText('+3 · 100% · Critical')).toBeOnTheScreen();
});
