import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';

interface ProgressDialogProps {
  title: string;
  message?: string;
  /** From 0 to 1. `null` shows a native spinner, which keeps turning while the JavaScript thread is busy. */
  fraction: number | null;
  onCancel?: () => void;
}

export function ProgressDialog({ title, message, fraction, onCancel }: ProgressDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { colors } = useTheme();
  // A locked screen suspends the app, and with it the operation.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <AppDialog title={title} message={message}>
      <View style={styles.progress}>
        {fraction === null ? (
          <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
        ) : (
          <>
            <ProgressBar label={title} fraction={fraction} />
            <AppText variant="label" color="neutral" align="right" isTabular>
              {formatPercent(Math.floor(fraction * 100))}
            </AppText>
          </>
        )}
      </View>
      {onCancel && <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    </AppDialog>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm, paddingVertical: SPACING.sm } });
