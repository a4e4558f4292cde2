import type { TFunction } from 'i18next';

import { ORANGE_MAX_PERCENT, YELLOW_MAX_PERCENT, type CountStatus } from '../domain/variance';

/** The interpolation values of every text that names a severity threshold. */
export const THRESHOLD_VALUES = { yellowMax: YELLOW_MAX_PERCENT, orangeMax: ORANGE_MAX_PERCENT } as const;

/** Returns the definition of `status` in users' words, such as "over 20%". */
export function getSeverityRange(t: TFunction, status: CountStatus): string {
  return t(`variance.ranges.${status}`, THRESHOLD_VALUES);
}
