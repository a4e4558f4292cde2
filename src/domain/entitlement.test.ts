import fc from 'fast-check';

import { getPhaseEndTime, getSubscriptionPhase, isPremiumUsable } from './entitlement';
import { DAY_MS } from './time';

const EXPIRES_AT = 100 * DAY_MS;
const GRACE_END = EXPIRES_AT + 3 * DAY_MS;

const CACHED_AS_ACTIVE = { premium: true, expiresAt: EXPIRES_AT, lastCheckedAt: EXPIRES_AT - DAY_MS };
const REPORTED_AS_EXPIRED = { premium: false, expiresAt: EXPIRES_AT, lastCheckedAt: EXPIRES_AT + DAY_MS };

describe('isPremiumUsable', () => {
  describe.each([
    ['cached as active', CACHED_AS_ACTIVE],
    ['reported as expired', REPORTED_AS_EXPIRED],
  ])('for a subscription %s', (_name, entitlement) => {
    it('is true at expiresAt + 3 days', () => {
      expect(isPremiumUsable(entitlement, GRACE_END)).toBe(true);
    });

    it('is false 1 ms later', () => {
      expect(isPremiumUsable(entitlement, GRACE_END + 1)).toBe(false);
    });
  });

  it.each([EXPIRES_AT - 1, EXPIRES_AT + 1])('is false for a revoked subscription at currentTime=%d', (currentTime) => {
    expect(isPremiumUsable({ ...CACHED_AS_ACTIVE, premium: false }, currentTime)).toBe(false);
  });
});

describe('getSubscriptionPhase', () => {
  it.each([
    ['free', null, EXPIRES_AT],
    ['free', { premium: false, expiresAt: null, lastCheckedAt: 0 }, EXPIRES_AT],
    ['active', { premium: true, expiresAt: null, lastCheckedAt: 0 }, EXPIRES_AT],
    ['active', CACHED_AS_ACTIVE, EXPIRES_AT],
    ['grace', CACHED_AS_ACTIVE, EXPIRES_AT + 1],
    ['lapsed', CACHED_AS_ACTIVE, GRACE_END + 1],
  ])('is %s for entitlement=%j at currentTime=%d', (expectedPhase, entitlement, currentTime) => {
    expect(getSubscriptionPhase(entitlement, currentTime)).toBe(expectedPhase);
  });
});

describe('getPhaseEndTime', () => {
  it('is the last instant of the current phase', () => {
    const timestamp = fc.integer({ min: 0, max: 10 * DAY_MS });
    const entitlements = fc.record({ premium: fc.boolean(), expiresAt: timestamp, lastCheckedAt: timestamp });

    fc.assert(
      fc.property(entitlements, timestamp, (entitlement, currentTime) => {
        const endTime = getPhaseEndTime(entitlement, currentTime);
        fc.pre(endTime !== null);

        const phase = getSubscriptionPhase(entitlement, currentTime);
        expect(getSubscriptionPhase(entitlement, endTime)).toBe(phase);
        expect(getSubscriptionPhase(entitlement, endTime + 1)).not.toBe(phase);
      }),
    );
  });
});
