import { createSeededRandom } from '../../../../dev/samples/random';
import { isDraftOutdated } from '../../../../test/fakeOdoo/state';
import { runCleanups } from '../../../../test/support/cleanup';
import { createErpSession, type ErpTestSession } from '../../../../test/support/erpSession';
import { TRANSPORT_VERSIONS } from '../../../../test/support/odooServer';
import type { SyncMode } from '../../../domain/syncState';

const SEED = Number(process.env.TEST_SEED ?? 20270109);

const CASES = [
  { onHand: 40, counted: 37, quants: [{ quantity: 40 }] },
  { onHand: 40, counted: 40, quants: [{ quantity: 40, draft: { quantity: 1, difference: -39 } }] },
  { onHand: 0, counted: 31, quants: [] },
  { onHand: 40, counted: 45, quants: [{ quantity: 30 }, { quantity: 10 }] },
].map((testCase, index) => ({ ...testCase, productId: index + 1, adjustment: testCase.counted - testCase.onHand }));

/** Drops request `requestIndex` of an upload. Resolves to false if the upload ends before that request. */
async function interruptUpload(erp: ErpTestSession, mode: SyncMode, requestIndex: number, isCommitted: boolean) {
  const { interceptRequest } = erp.odoo;
  let requestCount = 0;
  erp.odoo.interceptRequest = (_request, commitRequest) => {
    if (requestCount++ !== requestIndex) return commitRequest();
    if (isCommitted) commitRequest();
    return null;
  };
  await erp.uploadCounts(mode).catch((error: unknown) => expect(error).toMatchObject({ code: 'server_unreachable' }));
  erp.odoo.interceptRequest = interceptRequest;
  return requestCount > requestIndex;
}

/** Calls `assertResult` once for each request of an upload, with the units of each product shipped between attempts. */
async function interruptEachRequest(
  { majorVersion, isCommitted, mode }: { majorVersion: number; isCommitted: boolean; mode: SyncMode },
  assertResult: (erp: ErpTestSession, getShippedUnits: (productId: number) => number) => Promise<void>,
) {
  const random = createSeededRandom(SEED);
  for (let requestIndex = 0; ; requestIndex++) {
    const products = CASES.map(({ quants }) => ({ quants: structuredClone(quants) }));
    const erp = await createErpSession({ majorVersion, products, counts: CASES.map(({ counted }) => counted) });
    const shippedUnits = new Map<number, number>();

    // Deliveries are even and adjustments odd. A movement that exactly equals the adjustment is taken as its cause.
    function shipDeliveries() {
      for (const { productId } of CASES) {
        const units = random.pickElement([0, 0, 2, 4, -2, -6]);
        erp.shipStock(productId, units);
        shippedUnits.set(productId, (shippedUnits.get(productId) ?? 0) + units);
      }
    }

    if (!(await interruptUpload(erp, mode, requestIndex, isCommitted))) return requestIndex;
    shipDeliveries();
    await interruptUpload(erp, mode, random.getInteger(5, 18), random.pickElement([true, false]));
    shipDeliveries();
    await erp.runSync();

    await assertResult(erp, (productId) => shippedUnits.get(productId) ?? 0);
    await runCleanups();
  }
}

/** Every delivery follows the count, so the difference is kept. Each round of deliveries can cause one conflict. */
async function resolveConflicts(erp: ErpTestSession, productId: number) {
  for (let reviewCount = 0; reviewCount < 2; reviewCount++) {
    const { syncFailureReason } = await erp.getItem(productId);
    if (syncFailureReason === 'stock_moved') await erp.resolveConflict(productId, 'keep_difference');
  }
}

describe.each(
  TRANSPORT_VERSIONS.flatMap((majorVersion) => [false, true].map((isCommitted) => ({ majorVersion, isCommitted }))),
)('an upload to Odoo $majorVersion that is interrupted at each request (isCommitted=$isCommitted)', (options) => {
  it('applies each adjustment once and overwrites no delivery', async () => {
    const requestCount = await interruptEachRequest({ ...options, mode: 'apply' }, async (erp, getShippedUnits) => {
      for (const { productId, counted, adjustment } of CASES) {
        await resolveConflicts(erp, productId);

        const moves = erp.odoo.state.moves.filter((move) => move.productId === productId && move.quantityChange !== 0);
        expect(moves.map(({ quantityChange }) => quantityChange)).toEqual(adjustment === 0 ? [] : [adjustment]);
        expect(erp.getStock(productId)).toBe(counted - getShippedUnits(productId));
        expect(erp.getDraft(productId)).toBeNull();
        expect((await erp.getItem(productId)).syncState).toBe('applied');
      }
    });

    expect(requestCount).toBeGreaterThan(15);
  });

  it('leaves each draft with its counted difference, flagged where stock moved', async () => {
    const requestCount = await interruptEachRequest({ ...options, mode: 'draft' }, async (erp, getShippedUnits) => {
      for (const { productId, counted, adjustment } of CASES) {
        const quants = erp.listQuants(productId);
        expect(quants).toMatchObject([{ draft: { quantity: counted, difference: adjustment } }]);
        expect(quants.some((quant) => isDraftOutdated(erp.odoo.state, quant))).toBe(getShippedUnits(productId) !== 0);
        expect((await erp.getItem(productId)).syncState).toBe('draft_sent');
      }
    });

    expect(requestCount).toBeGreaterThan(12);
  });
});
