import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';

interface NoMatchToastProps {
  code: string;
  unmatchedCodeCount: number;
  onAddItem: () => void;
  onLink: () => void;
  onDismiss: () => void;
}

/** Unlike the snackbar, it has no timeout, because a user of a handheld scanner may look at the screen much later. */
export function NoMatchToast({
  code,
  unmatchedCodeCount,
  onAddItem,
  onLink,
  onDismiss,
}: NoMatchToastProps): ReactElement {
  const { t } = useTranslation();
  const title = t('scanner.noMatch.title', { count: unmatchedCodeCount });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}: ${code}`);
  }, [code, title]);

  return (
    <View style={styles.container}>
      <Card style={styles.toast}>
        <View style={styles.header}>
          <IconTile icon="help-circle" tone="red" />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color="neutral" numberOfLines={1} ellipsizeMode="middle">
              {code}
            </AppText>
          </View>
          <IconButton variant="plain" icon="x" label={t('scanner.noMatch.dismiss')} onPress={onDismiss} />
        </View>
        <View style={styles.actions}>
          <Button
            isCompact
            icon="plus"
            label={t('scanner.noMatch.addItem')}
            onPress={onAddItem}
            style={styles.action}
          />
          <Button
            variant="secondary"
            isCompact
            icon="link"
            label={t('scanner.noMatch.link')}
            onPress={onLink}
            style={styles.action}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  toast: { padding: SPACING.xs, boxShadow: SHADOWS.floating },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm },
  texts: { flex: 1, paddingLeft: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm, paddingTop: SPACING.xs },
  action: { flexGrow: 1, flexShrink: 1 },
});
