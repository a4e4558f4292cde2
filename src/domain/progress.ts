import { throwIfCancelled } from './cancellation';

/** Accepted by every operation that shows progress and can be cancelled. */
export interface ProgressOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Returns the function to call after each batch. It reports the progress, and throws if `signal` has aborted. */
export function createBatchProgress(
  totalCount: number,
  { signal, onProgress }: ProgressOptions,
): (batchSize: number) => void {
  let completedCount = 0;
  return function completeBatch(batchSize) {
    completedCount += batchSize;
    onProgress?.(completedCount / totalCount);
    throwIfCancelled(signal);
  };
}
