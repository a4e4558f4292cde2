import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { flushUpdates } from './renderApp';
import type { TestDependencies } from './testDependencies';

/** Sends the `active` state to every AppState listener that has not been removed. */
export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState).addEventListener.mock;
  const activeCalls = calls.filter(([eventName], index) => {
    const result = results[index];
    return (
      eventName === 'change' && result?.type === 'return' && jest.mocked(result.value).remove.mock.calls.length === 0
    );
  });
  act(() => activeCalls.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}

/** Ends the subscription and its grace period while the app is open. */
export async function expireSubscription({ billing }: Pick<TestDependencies, 'billing'>) {
  billing.switches.subscription = 'expired';
  await returnToForeground();
}
