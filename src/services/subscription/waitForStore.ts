import { AppError } from '../../domain/errors';

export const STORE_TIMEOUT_MS = 10_000;

/** Waits at most `STORE_TIMEOUT_MS` for `request`, and rejects only with an AppError. It does not cancel `request`. */
export async function waitForStore<Result>(request: Promise<Result>): Promise<Result> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new AppError('store_timeout', `Billing request exceeded timeoutMs=${STORE_TIMEOUT_MS}`)),
      STORE_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('store_unavailable', 'Billing request rejected without an error code', { cause: error });
  } finally {
    clearTimeout(timeoutId);
  }
}
