import type { TFunction } from 'i18next';

import { AppError, getErrorCode } from '../domain/errors';

/** Returns the sentence that users see for `error`. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const parameters = error instanceof AppError ? error.parameters : {};
  return t(`errors.${getErrorCode(error)}`, { replace: parameters });
}
