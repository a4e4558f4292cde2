import { getAccuracyChange, getAccuracyTrend, type AccuracyPoint } from './accuracyTrend';

function buildSummary(completedAt: number | null, matchingItemCount = 1, criticalItemCount = 1) {
  return {
    session: { id: `session-${completedAt}`, name: 'Stocktake', completedAt },
    totals: { red: criticalItemCount, orange: 0, yellow: 0, green: matchingItemCount, pending: 5 },
  };
}

function buildPoint(accuracyPercent: number): AccuracyPoint {
  return { sessionId: 'session', sessionName: 'Stocktake', completedAt: 1, accuracyPercent };
}

describe('getAccuracyTrend', () => {
  it('returns the accuracies oldest first', () => {
    const points = getAccuracyTrend([buildSummary(2, 3, 1), buildSummary(1, 1, 1)]);

    expect(points.map((point) => point.accuracyPercent)).toEqual([50, 75]);
  });

  it('keeps the six newest sessions', () => {
    const points = getAccuracyTrend([8, 7, 6, 5, 4, 3, 2, 1].map((completedAt) => buildSummary(completedAt)));

    expect(points.map((point) => point.completedAt)).toEqual([3, 4, 5, 6, 7, 8]);
  });

  it('omits an unfinished session', () => {
    expect(getAccuracyTrend([buildSummary(null)])).toEqual([]);
  });

  it('omits a session without counts', () => {
    expect(getAccuracyTrend([buildSummary(1, 0, 0)])).toEqual([]);
  });
});

describe('getAccuracyChange', () => {
  it('has no floating-point error', () => {
    expect(getAccuracyChange(buildPoint(87.9), buildPoint(84.6))).toBe(-3.3);
  });
});
