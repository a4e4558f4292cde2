import { timeoutScheduler } from './timeoutScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('timeoutScheduler', () => {
  it.each([
    [999, 0],
    [1000, 1],
  ])('with delayMs=1000, after %i ms has called callback %i times', (elapsedMs, expectedCallCount) => {
    const callback = jest.fn();
    timeoutScheduler.startTimer(callback, 1000);

    jest.advanceTimersByTime(elapsedMs);

    expect(callback).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('does not call the callback of a cancelled timer', () => {
    const callback = jest.fn();
    const cancelTimer = timeoutScheduler.startTimer(callback, 1000);

    cancelTimer();
    jest.runAllTimers();

    expect(callback).not.toHaveBeenCalled();
  });
});
