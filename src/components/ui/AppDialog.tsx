import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { ModalPortal } from './ModalPortal';

const MAX_WIDTH = 420;

interface AppDialogProps {
  title: string;
  message?: string;
  /** The dialog's buttons, which are stacked. */
  children: ReactNode;
  /** Without this, neither the backdrop nor the back button closes the dialog. */
  onDismiss?: () => void;
}

/** A modal dialog. It is open while it is mounted. */
export function AppDialog({ title, message, children, onDismiss }: AppDialogProps): ReactElement {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // On iOS, Paper splits the style over two nested views, so a percentage or a maxWidth would not size the dialog.
  const size = {
    width: Math.min(frame.width - 2 * SPACING.screen, MAX_WIDTH),
    maxHeight: frame.height - insets.top - insets.bottom - 2 * SPACING.screen,
  };

  // The keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalPortal title={title}>
      <Dialog visible dismissable={onDismiss !== undefined} onDismiss={onDismiss} style={[styles.dialog, size]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="neutral" style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
      </Dialog>
    </ModalPortal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  message: { marginBottom: SPACING.md },
}));
