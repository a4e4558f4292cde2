import type { TFunction } from 'i18next';

import { ORANGE_MAX_PERCENT, YELLOW_MAX_PERCENT, type CountStatus } from '../domain/variance';

/** Returns the definition of `status` in users' words, such as "over 20%". */
export function getSeverityRange(t: TFunction, status: CountStatus): string {
  return t(`variance.ranges.${status}`, { yellowMax: YELLOW_MAX_PERCENT, orangeMax: ORANGE_MAX_PERCENT });
}
