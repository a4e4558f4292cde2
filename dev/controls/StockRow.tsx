import { useState, type ReactElement } from 'react';

import { IconButton } from '../../src/components/ui/IconButton';
import { ListRow } from '../../src/components/ui/ListRow';
import { findOrInsertQuant, type FakeProduct, type OdooState } from '../../test/fakeOdoo/state';
import { STOCK_LOCATION_ID } from '../erp/exampleServer';

export function StockRow({ state, product }: { state: OdooState; product: FakeProduct }): ReactElement {
  const identity = { productId: product.id, locationId: STOCK_LOCATION_ID };
  const [{ quantity, draft }, setShownQuant] = useState(() => findOrInsertQuant(state, identity));

  function changeQuantity(quantityChange: number): void {
    const quant = findOrInsertQuant(state, identity);
    quant.quantity += quantityChange;
    setShownQuant({ ...quant });
  }

  return (
    <ListRow
      title={product.name}
      subtitle={`${quantity} on hand${draft ? `, draft ${draft.quantity}` : ''}`}
      trailing={
        <>
          <IconButton icon="minus" label={`Ship one: ${product.name}`} onPress={() => changeQuantity(-1)} />
          <IconButton icon="plus" label={`Receive one: ${product.name}`} onPress={() => changeQuantity(1)} />
        </>
      }
    />
  );
}
