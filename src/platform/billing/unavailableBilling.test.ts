import { unavailableBilling } from './unavailableBilling';

describe('unavailableBilling', () => {
  it.each(['getEntitlement', 'purchase', 'restore'] as const)('rejects %s with store_unavailable', async (method) => {
    await expect(unavailableBilling[method]()).rejects.toMatchObject({ code: 'store_unavailable' });
  });
});
