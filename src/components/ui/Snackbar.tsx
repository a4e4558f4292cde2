import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHADOWS, SIZES, SPACING, type ToneName } from '../../constants/theme';
import { useAppContext } from '../../hooks/useAppContext';
import { createStylesHook } from '../../hooks/useTheme';
import { hideSnackbar, useSnackbarStore, type SnackbarMessage } from '../../store/snackbarStore';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';

const APPEARANCES: Record<SnackbarMessage['kind'], { icon: IconName; tone: ToneName; durationMs: number }> = {
  success: { icon: 'check', tone: 'green', durationMs: 5000 },
  warning: { icon: 'alert-triangle', tone: 'yellow', durationMs: 8000 },
  error: { icon: 'alert-circle', tone: 'red', durationMs: 10_000 },
};

/** Displays the message of `showSnackbar` at the top of the screen, clear of the keypad and the tab bar. */
export function Snackbar(): ReactElement | null {
  const { t } = useTranslation();
  const { scheduler } = useAppContext();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useSnackbarStore((state) => state.message);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    return scheduler.startTimer(hideSnackbar, APPEARANCES[message.kind].durationMs);
  }, [message, scheduler]);

  if (!message) return null;
  const { kind, text, action } = message;
  return (
    <View style={[styles.overlay, { top: insets.top + SPACING.xs }]}>
      <Animated.View entering={FadeInUp.duration(160)} style={styles.snackbar}>
        <IconTile icon={APPEARANCES[kind].icon} tone={APPEARANCES[kind].tone} />
        <AppText variant="label" numberOfLines={kind === 'success' ? 2 : undefined} style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Button
            variant="text"
            isCompact
            label={action.label}
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
          />
        )}
        <IconButton variant="plain" icon="x" label={t('common.dismissMessage')} onPress={hideSnackbar} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  text: { flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.xs },
}));
