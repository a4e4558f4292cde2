import { useCallback, useEffect, useState } from 'react';

import type { ScanOutcome } from '../../domain/scan';
import type { HapticKind } from '../../platform/haptics/types';
import { useSettingsStore } from '../../store/settingsStore';
import { useAppContext } from '../useAppContext';

const OUTCOME_DISPLAY_DURATION_MS = 1200;

const HAPTIC_KINDS: Record<ScanOutcome, HapticKind> = { success: 'success', duplicate: 'warning', failure: 'error' };

interface ScanFeedback {
  /** The outcome of the last scan, for a short time after it. */
  recentOutcome: ScanOutcome | null;
  playFeedback: (outcome: ScanOutcome) => void;
}

export function useScanFeedback(): ScanFeedback {
  const { haptics, scanSounds, scheduler } = useAppContext();
  // A new object for each scan restarts the timeout when the same outcome repeats.
  const [feedback, setFeedback] = useState<{ outcome: ScanOutcome } | null>(null);

  useEffect(() => {
    if (!feedback) return;
    return scheduler.startTimer(() => setFeedback(null), OUTCOME_DISPLAY_DURATION_MS);
  }, [feedback, scheduler]);

  const playFeedback = useCallback(
    (outcome: ScanOutcome): void => {
      haptics.playHaptic(HAPTIC_KINDS[outcome]);
      if (useSettingsStore.getState().isScanSoundEnabled) scanSounds.playSound(outcome);
      setFeedback({ outcome });
    },
    [haptics, scanSounds],
  );

  return { recentOutcome: feedback?.outcome ?? null, playFeedback };
}
