import { AppError } from '../../domain/errors';
import type { Billing } from './types';

function rejectRequest(): Promise<never> {
  return Promise.reject(new AppError('store_unavailable', 'No store billing adapter is configured'));
}

/** Used until a store adapter is wired in (docs/release.md). It never grants premium. */
export const unavailableBilling: Billing = {
  getEntitlement: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
};
