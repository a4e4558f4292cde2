import { getAccuracyPercent, getCompletionPercent, getItemCount } from './summary';

const EMPTY_TOTALS = { red: 0, orange: 0, yellow: 0, green: 0, pending: 0 };

describe('getItemCount', () => {
  it.each([
    ['all', 31],
    ['counted', 15],
    ['pending', 16],
    ['matching', 8],
    ['variance', 7],
    ['critical', 1],
  ] as const)('sums the statuses of %s', (filter, expectedCount) => {
    expect(getItemCount({ red: 1, orange: 2, yellow: 4, green: 8, pending: 16 }, filter)).toBe(expectedCount);
  });
});

describe('getCompletionPercent', () => {
  it.each([
    [0, 0, 0],
    [1, 9999, 0.1],
    [2, 1, 66.7],
    [9996, 4, 99.9],
    [5, 0, 100],
  ])('displays %p counted and %p pending as %p', (green, pending, expectedPercent) => {
    expect(getCompletionPercent({ ...EMPTY_TOTALS, green, pending })).toBe(expectedPercent);
  });
});

describe('getAccuracyPercent', () => {
  it('ignores pending items', () => {
    expect(getAccuracyPercent({ ...EMPTY_TOTALS, green: 3, red: 1, pending: 6 })).toBe(75);
  });

  it('is null when nothing is counted', () => {
    expect(getAccuracyPercent({ ...EMPTY_TOTALS, pending: 6 })).toBeNull();
  });
});
