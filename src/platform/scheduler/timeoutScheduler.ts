import type { Scheduler } from '../dependencies';

export const timeoutScheduler: Scheduler = {
  startTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
