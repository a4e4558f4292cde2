/** Accepted by every operation that shows progress and can be cancelled. */
export interface ProgressOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}
