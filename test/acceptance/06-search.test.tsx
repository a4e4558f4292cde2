import { waitFor } from '@testing-library/react-native';

import { queryItemRow, searchItems } from '../support/counting';
import { openTab, renderApp } from '../support/renderApp';

it('acceptance check 6: lists the item with SKU "BX-100" for the search "bx-1"', async () => {
  await renderApp({
    items: [
      { sku: 'BX-200', name: 'Large box' },
      { sku: 'BX-100', name: 'Small box' },
    ],
  });
  await openTab('Count');

  await searchItems('bx-1');

  await waitFor(() => expect(queryItemRow('Large box')).toBeNull());
  expect(queryItemRow('Small box')).toBeOnTheScreen();
});
