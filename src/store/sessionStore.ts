import { create } from 'zustand';

import { resetCountListView } from './countListStore';

interface SessionState {
  activeSessionId: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ activeSessionId: null }));

export function showSession(activeSessionId: string | null): void {
  resetCountListView();
  useSessionStore.setState({ activeSessionId });
}
