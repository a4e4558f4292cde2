import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Modal } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useSheetMotion } from '../../hooks/useSheetMotion';
import { useBottomInset } from '../../hooks/useTabBarInset';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalPortal } from './ModalPortal';
import { SheetScrollView } from './SheetScrollView';

interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  /** Gives the sheet its full height and no ScrollView, for content that is a virtualized list. */
  hasOwnScrolling?: boolean;
  onClose: () => void;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // On iOS, Paper splits the style over two nested views, so a maxWidth would align the sheet to the left.
  const width = Math.min(useSafeAreaFrame().width, SIZES.maxContentWidth);
  return (
    <ModalPortal title={props.title}>
      <Modal
        visible
        onDismiss={props.onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={{ width }}
      >
        <SheetPanel {...props} />
      </Modal>
    </ModalPortal>
  );
}

function SheetPanel({ title, subtitle, children, footer, hasOwnScrolling = false, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dragGesture, animatedStyle } = useSheetMotion(onClose);
  const maxHeight = useSafeAreaFrame().height - useSafeAreaInsets().top - SPACING.xl;
  const paddingBottom = Math.max(useBottomInset(), useKeyboardHeight() + SPACING.md);
  return (
    <Animated.View
      style={[styles.panel, { maxHeight, paddingBottom }, hasOwnScrolling && { height: maxHeight }, animatedStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="secondary" color="neutral">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {hasOwnScrolling ? (
        <View style={[styles.content, styles.listContent]}>{children}</View>
      ) : (
        <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  modal: { justifyContent: 'flex-end', alignItems: 'center', marginBottom: 0 },
  panel: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  listContent: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
}));
