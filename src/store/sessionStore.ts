import { create } from 'zustand';

import { resetCountListView } from './countListStore';

interface SessionState {
  activeSessionId: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ activeSessionId: null }));

/** Also resets the Count list, whose location and search text belong to the previous session. */
export function setActiveSessionId(activeSessionId: string | null): void {
  resetCountListView();
  useSessionStore.setState({ activeSessionId });
}
