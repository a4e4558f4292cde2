import { screen } from '@testing-library/react-native';

import { toQuantity } from '../../src/domain/quantity';
import { openScanner } from '../support/scanner';

it('acceptance check 8: increases the counted quantity by 1 when a known barcode is scanned in rapid mode', async () => {
  const { scanWithCamera, getCountedUnits } = await openScanner({
    items: [{ sku: 'BX-100', barcode: '884912129741', expectedQty: toQuantity(30), countedQty: toQuantity(26) }],
  });

  await scanWithCamera('884912129741');

  expect(await screen.findByLabelText('27 of 30 expected')).toBeOnTheScreen();
  expect(await getCountedUnits('BX-100')).toBe(27);
});
