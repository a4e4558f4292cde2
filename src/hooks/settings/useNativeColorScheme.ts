import { useEffect } from 'react';

import type { NativeAppearance } from '../../platform/dependencies';
import { useSettingsStore } from '../../store/settingsStore';

/** Applies the user's theme choice to native UI, such as the keyboard and the share sheet. */
export function useNativeColorScheme(appearance: NativeAppearance): void {
  const preference = useSettingsStore((state) => state.themePreference);
  useEffect(() => {
    appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [appearance, preference]);
}
