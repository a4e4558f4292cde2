import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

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
  return (
    <Portal>
      <Dialog visible dismissable={onDismiss !== undefined} onDismiss={onDismiss} style={styles.dialog}>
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
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  message: { marginBottom: SPACING.md },
}));
