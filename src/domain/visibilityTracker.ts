import type { Timestamp } from './time';

export const SCAN_ABSENCE_TIMEOUT_MS = 1500;

interface VisibilityTracker {
  /** Camera time advances only while the camera is running. It starts paused. */
  setRunning: (isRunning: boolean) => void;
  /** Records a report of the camera, and returns whether `code` has just come into view. Ignored while paused. */
  reportCode: (code: string) => boolean;
  listVisibleCodes: () => string[];
}

/** A code is in view until the camera has run for SCAN_ABSENCE_TIMEOUT_MS without reporting it. */
export function createVisibilityTracker(getTime: () => Timestamp): VisibilityTracker {
  const lastReportTimesByCode = new Map<string, number>();
  let elapsedBeforeResumeMs = 0;
  let resumedAt: Timestamp | null = null;

  function getCameraTime(): number {
    return elapsedBeforeResumeMs + (resumedAt === null ? 0 : getTime() - resumedAt);
  }

  function listVisibleCodes(): string[] {
    const cameraTime = getCameraTime();
    for (const [code, lastReportTime] of lastReportTimesByCode) {
      if (cameraTime - lastReportTime >= SCAN_ABSENCE_TIMEOUT_MS) lastReportTimesByCode.delete(code);
    }
    return [...lastReportTimesByCode.keys()];
  }

  return {
    listVisibleCodes,

    setRunning(isRunning) {
      elapsedBeforeResumeMs = getCameraTime();
      resumedAt = isRunning ? getTime() : null;
    },

    reportCode(code) {
      if (resumedAt === null) return false;
      const wasVisible = listVisibleCodes().includes(code);
      lastReportTimesByCode.set(code, getCameraTime());
      return !wasVisible;
    },
  };
}
