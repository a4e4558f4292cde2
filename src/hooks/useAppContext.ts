import { createContext, use } from 'react';

import type { AppContext } from '../services/context';

export interface RunningApp extends AppContext {
  deleteAllData: () => Promise<void>;
}

export const RunningAppContext = createContext<RunningApp | null>(null);

export function useAppContext(): RunningApp {
  const context = use(RunningAppContext);
  if (!context) throw new Error('useAppContext was called outside RunningAppContext');
  return context;
}
