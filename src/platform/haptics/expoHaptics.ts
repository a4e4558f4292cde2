import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticKind, Haptics } from './types';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  playHaptic(kind) {
    // A device without a vibration motor can reject the call, which must not fail the user's action.
    HAPTIC_EFFECTS[kind]().catch(() => undefined);
  },
};
