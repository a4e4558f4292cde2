import type { CountSession } from './session';
import type { StatusTotals } from './summary';

export interface SessionSummary {
  session: CountSession;
  totals: StatusTotals;
}
