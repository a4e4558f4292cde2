import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../constants/theme';

/** The distance from the bottom of the screen that keeps a control clear of the home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** The distance from the bottom of the screen that keeps content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + SIZES.tabBar + SPACING.md;
}
