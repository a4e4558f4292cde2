import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { flushUpdates } from './renderApp';

/** Sends `appState` to every AppState listener that has not been removed. */
export async function changeAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState).addEventListener.mock;
  const activeCalls = calls.filter(([eventName], index) => {
    const result = results[index];
    return (
      eventName === 'change' && result?.type === 'return' && jest.mocked(result.value).remove.mock.calls.length === 0
    );
  });
  act(() => activeCalls.forEach(([, listener]) => listener(appState)));
  await flushUpdates();
}
