import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `text` when it appears or changes. This is the iOS equivalent of `aria-live`, which only Android has. */
export function useVoiceOverAnnouncement(text: string | null): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || text === null) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
