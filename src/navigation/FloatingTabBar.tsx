import CheckListIcon from '@hugeicons/core-free-icons/CheckListIcon';
import File02Icon from '@hugeicons/core-free-icons/File02Icon';
import Home07Icon from '@hugeicons/core-free-icons/Home07Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import { HugeiconsIcon, type IconSvgElement } from '@hugeicons/react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type AccessibilityRole } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Touchable } from '../components/ui/Touchable';
import { MAX_FONT_SCALES, RADIUS, SHADOWS, SIZES, SPACING } from '../constants/theme';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { TAB_BAR_HEIGHT, useBottomInset } from '../hooks/useTabBarInset';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import type { TabParamList } from './routes';

const TABS: readonly { name: keyof TabParamList; icon: IconSvgElement }[] = [
  { name: 'Dashboard', icon: Home07Icon },
  { name: 'Count', icon: CheckListIcon },
  { name: 'Reports', icon: File02Icon },
  { name: 'Settings', icon: Settings01Icon },
];

// iOS has no trait for `tablist` or `tab`. VoiceOver announces the children of a `tabbar` as tabs.
const TAB_BAR_ROLE: AccessibilityRole = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  if (isKeyboardVisible) return null;

  return (
    <View style={[styles.overlay, { paddingBottom: bottomInset }]}>
      {/* Fades out the content that scrolls beneath the bar. The suffix 00 makes a colour transparent. */}
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.45]}
        style={styles.fade}
      />
      <View accessibilityRole={TAB_BAR_ROLE} style={styles.bar}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const tone = isSelected ? 'brand' : 'neutral';
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <HugeiconsIcon icon={icon} size={24} strokeWidth={isSelected ? 2 : 1.6} color={tones[tone].text} />
              <AppText variant="caption" color={tone} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  bar: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    borderRadius: RADIUS.banner,
    backgroundColor: colors.primaryContainer,
    boxShadow: SHADOWS.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, borderRadius: RADIUS.banner },
}));
