export const NETWORK_STATES = ['online', 'slow', 'offline', 'drop_write_responses'] as const;
export const SERVER_STATES = ['normal', 'unauthorized', 'forbidden', 'rate_limited', 'wifi_portal'] as const;

export interface OdooSwitches {
  /** `drop_write_responses` commits each write and then closes the connection. */
  network: (typeof NETWORK_STATES)[number];
  slowDelayMs: number;
  server: (typeof SERVER_STATES)[number];
  /** A write for one of these products raises a UserError, which is status 422 on JSON-2. */
  refusedProductIds: number[];
  /** This many of the next `create` calls drop the count and return an empty duplicate quant. */
  lostWriteCount: number;
}

export const REFUSAL_MESSAGE = 'The accounting period of this product is closed.';

export function createSwitches(): OdooSwitches {
  return { network: 'online', slowDelayMs: 600, server: 'normal', refusedProductIds: [], lostWriteCount: 0 };
}
