import { AppError, throwIfCancelled } from './errors';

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
