import type { ReactElement } from 'react';

import { SUBSCRIPTION_STATES, type FakeBilling } from '../fakeBilling';
import { SwitchControl } from './SwitchControl';

export function BillingControls({ billing }: { billing: FakeBilling }): ReactElement {
  return (
    <SwitchControl
      title="Subscription (read at restart)"
      values={SUBSCRIPTION_STATES}
      initialValue={billing.switches.subscription}
      onSelect={(subscription) => Object.assign(billing.switches, { subscription })}
    />
  );
}
