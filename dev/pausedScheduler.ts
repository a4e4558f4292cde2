import type { Scheduler } from '../src/platform/dependencies';

function cancelTimer(): void {}

/** Its timers never fire. */
export const pausedScheduler: Scheduler = { startTimer: () => cancelTimer };
