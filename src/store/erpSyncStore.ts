import { create } from 'zustand';

export interface RunningSync {
  sessionId: string;
  /** From 0 to 1. */
  fraction: number;
  stopSync: () => void;
}

interface ErpSyncState {
  /** Held outside the screen, because the user can go on counting while a sync runs. */
  runningSync: RunningSync | null;
}

export const useErpSyncStore = create<ErpSyncState>(() => ({ runningSync: null }));
