import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The `inactive` state of iOS, such as under a system prompt, counts as the foreground. */
export function useIsAppInForeground(): boolean {
  const [appState, setAppState] = useState(() => AppState.currentState);
  useEffect(() => {
    const listener = AppState.addEventListener('change', setAppState);
    return () => listener.remove();
  }, []);
  return appState !== 'background';
}
