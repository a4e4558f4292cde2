import { createContext, use } from 'react';

import type { AppContext } from '../services/context';
import type { SubscriptionService } from '../services/subscription/subscriptionService';

export interface RunningApp extends AppContext {
  subscriptionService: SubscriptionService;
  deleteAllData: () => Promise<void>;
}

export const RunningAppContext = createContext<RunningApp | null>(null);

export function useAppContext(): RunningApp {
  const context = use(RunningAppContext);
  if (!context) throw new Error('useAppContext was called outside RunningAppContext');
  return context;
}
