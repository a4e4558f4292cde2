import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { SubscriptionService } from '../../services/subscription/subscriptionService';
import { useAppContext } from '../useAppContext';

type StoreMethod = keyof SubscriptionService;

export type StoreRequest = UseMutationResult<void, Error, StoreMethod>;

/** The Paywall's latest request to the store. The first is a refresh, so a subscriber is not asked to pay twice. */
export function useStoreRequest(): StoreRequest {
  const { subscriptionService } = useAppContext();
  const request = useMutation({ mutationFn: (method: StoreMethod) => subscriptionService[method]() });
  const { mutate } = request;
  useEffect(() => mutate('refreshEntitlement'), [mutate]);
  return request;
}
