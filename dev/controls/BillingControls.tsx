import type { ReactElement } from 'react';

import { STORE_RESPONSES, SUBSCRIPTION_STATES, type FakeBilling } from '../fakeBilling';
import { SwitchControl } from './SwitchControl';

export function BillingControls({ billing }: { billing: FakeBilling }): ReactElement {
  return (
    <>
      <SwitchControl
        title="Subscription (read at restart and on foreground)"
        values={SUBSCRIPTION_STATES}
        initialValue={billing.switches.subscription}
        onSelect={(subscription) => Object.assign(billing.switches, { subscription })}
      />
      <SwitchControl
        title="Store response"
        values={STORE_RESPONSES}
        initialValue={billing.switches.response}
        onSelect={(response) => Object.assign(billing.switches, { response })}
      />
    </>
  );
}
