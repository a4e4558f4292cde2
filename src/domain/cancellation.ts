import { AppError } from './errors';

/** For an `operation` that cannot be stopped: rejects as soon as `signal` aborts, and discards the later result. */
export async function runUntilCancelled<Result>(
  operation: () => Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  throwIfCancelled(signal);
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new AppError('cancelled', 'Operation abandoned: signal.aborted=true'));
    signal?.addEventListener('abort', handleAbort);
    operation()
      .finally(() => signal?.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled', 'Operation stopped: signal.aborted=true');
}
