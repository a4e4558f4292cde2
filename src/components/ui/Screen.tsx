import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../constants/theme';
import { useBottomInset, useTabBarInset } from '../../hooks/useTabBarInset';
import { createStylesHook } from '../../hooks/useTheme';
import { hideConfirmation } from '../../store/snackbarStore';
import { FontScaleLimit } from './FontScaleLimit';

interface ContainerProps {
  children: ReactNode;
}

/**
 * The root of every screen: background, top safe area and side margins.
 * A touch hides a confirmation in the snackbar, which covers the header's buttons.
 */
export function Screen({ children }: ContainerProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      onTouchStart={hideConfirmation}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** Scrolling content. Its end scrolls clear of the tab bar or home indicator, and a focused input of the keyboard. */
export function ScreenScrollView({ children }: ContainerProps): ReactElement {
  const styles = useStyles();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const tabBarInset = useTabBarInset();
  const bottomInset = useBottomInset();
  return (
    <View style={styles.fullWidth}>
      <KeyboardAwareScrollView
        bottomOffset={SIZES.touchTarget}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContainer}
      >
        <View style={[styles.scrollContent, { paddingBottom: isTabScreen ? tabBarInset : bottomInset }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

/** Holds the main action of a pushed screen within thumb reach. */
export function ScreenFooter({ children }: ContainerProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, paddingHorizontal: SPACING.screen },
  fullWidth: { flex: 1, marginHorizontal: -SPACING.screen },
  scrollContainer: { flexGrow: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.screen },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md },
}));
