import type { ReactElement } from 'react';

import { AppText } from '../../src/components/ui/AppText';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { SectionHeader } from '../../src/components/ui/SectionHeader';
import type { FakeOdoo } from '../../test/fakeOdoo/fakeOdoo';
import { SUPPORTED_VERSIONS } from '../../test/fakeOdoo/state';
import { NETWORK_STATES, SERVER_STATES } from '../../test/fakeOdoo/switches';
import { getTestLogin } from '../erp/exampleServer';
import { StockRow } from './StockRow';
import { SwitchControl } from './SwitchControl';

const MOVABLE_PRODUCT_COUNT = 4;
const NO_PRODUCT = 'none';

interface ErpControlsProps {
  odoo: FakeOdoo;
  onLoadSample: () => void;
}

/** The fake keeps its stock in memory, so reloading the JavaScript resets it. */
export function ErpControls({ odoo: { state, switches }, onLoadSample }: ErpControlsProps): ReactElement {
  const { url, database, login, apiKey } = getTestLogin('manager');
  const products = state.products.slice(0, MOVABLE_PRODUCT_COUNT);
  return (
    <>
      <SectionHeader title="Odoo test login" />
      <Card>
        <AppText selectable>{`Server: ${url}\nDatabase: ${database}\nLogin: ${login}\nAPI key: ${apiKey}`}</AppText>
        <AppText variant="secondary" color="neutral">
          Likewise counter (drafts only before Odoo 18) and employee (no Inventory rights).
        </AppText>
      </Card>
      <Button variant="secondary" label="Connect and load a counted Odoo session" onPress={onLoadSample} />
      <SwitchControl
        title="Odoo version"
        values={SUPPORTED_VERSIONS.map(String)}
        initialValue={String(state.majorVersion)}
        onSelect={(version) => Object.assign(state, { majorVersion: Number(version) })}
      />
      <SwitchControl
        title="Odoo network"
        values={NETWORK_STATES}
        initialValue={switches.network}
        onSelect={(network) => Object.assign(switches, { network })}
      />
      <SwitchControl
        title="Odoo server"
        values={SERVER_STATES}
        initialValue={switches.server}
        onSelect={(server) => Object.assign(switches, { server })}
      />
      <SwitchControl
        title="Product that Odoo refuses (422)"
        values={[NO_PRODUCT, ...products.map(({ name }) => name)]}
        initialValue={products.find(({ id }) => switches.refusedProductIds.includes(id))?.name ?? NO_PRODUCT}
        onSelect={(selectedName) => {
          const refusedProductIds = products.filter(({ name }) => name === selectedName).map(({ id }) => id);
          Object.assign(switches, { refusedProductIds });
        }}
      />
      <SectionHeader title="Move stock in Odoo's WH/Stock" />
      <ListGroup>
        {products.map((product) => (
          <StockRow key={product.id} state={state} product={product} />
        ))}
      </ListGroup>
    </>
  );
}
