import { changeAppState } from './appState';
import type { TestDependencies } from './testDependencies';

/** Ends the subscription and its grace period while the app is open. */
export async function expireSubscription({ billing }: Pick<TestDependencies, 'billing'>) {
  billing.switches.subscription = 'expired';
  await changeAppState('active');
}
