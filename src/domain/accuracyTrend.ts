import type { CountSession } from './session';
import { getAccuracyPercent, type StatusTotals } from './summary';
import type { Timestamp } from './time';

const MAX_TREND_POINT_COUNT = 6;

export interface AccuracyPoint {
  sessionId: string;
  sessionName: string;
  completedAt: Timestamp;
  accuracyPercent: number;
}

interface TrendSource {
  session: Pick<CountSession, 'id' | 'name' | 'completedAt'>;
  totals: StatusTotals;
}

/** Returns the latest finished sessions that have counts, oldest first. `summaries` must be newest first. */
export function getAccuracyTrend(summaries: readonly TrendSource[]): AccuracyPoint[] {
  const points = summaries.flatMap(({ session, totals }): AccuracyPoint[] => {
    const accuracyPercent = getAccuracyPercent(totals);
    if (session.completedAt === null || accuracyPercent === null) return [];
    return [{ sessionId: session.id, sessionName: session.name, completedAt: session.completedAt, accuracyPercent }];
  });
  return points.slice(0, MAX_TREND_POINT_COUNT).reverse();
}

/** The difference between two displayed accuracies, in percentage points with one decimal. */
export function getAccuracyChange(previousPoint: AccuracyPoint, latestPoint: AccuracyPoint): number {
  return Math.round((latestPoint.accuracyPercent - previousPoint.accuracyPercent) * 10) / 10;
}
