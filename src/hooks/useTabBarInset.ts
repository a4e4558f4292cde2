import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { moderateScale } from 'react-native-size-matters';

import { SPACING } from '../constants/theme';

export const TAB_BAR_HEIGHT: number = Math.round(moderateScale(62, 0.2));

// The inset of iOS includes a margin, whereas that of Android ends at the edge of the navigation bar.
const SYSTEM_BAR_MARGIN = Platform.OS === 'android' ? SPACING.sm : 0;

/** The distance from the bottom of the screen that keeps a control clear of the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + SYSTEM_BAR_MARGIN, SPACING.md);
}

/** The distance from the bottom of the screen that keeps content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + SPACING.md;
}
