import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_THEME, PREMIUM_GRADIENT, RADIUS, SPACING } from '../../constants/theme';
import { ThemeContext } from '../../hooks/useTheme';

/** The gradient card of premium content. It is dark in both themes, so its children get the dark theme. */
export function PremiumCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <LinearGradient colors={PREMIUM_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <ThemeContext value={DARK_THEME}>{children}</ThemeContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.screen,
    borderRadius: RADIUS.banner,
    borderWidth: 1,
    borderColor: DARK_THEME.colors.primaryContainer,
  },
});
