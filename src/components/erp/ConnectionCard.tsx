import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { ErpConnection } from '../../domain/erpConnection';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface ConnectionCardProps {
  /** `null` shows an introduction instead of a test result. */
  connection: ErpConnection | null;
  detail?: string;
}

export function ConnectionCard({ connection, detail }: ConnectionCardProps): ReactElement {
  const { t } = useTranslation();
  const title = connection
    ? t('erp.connection.connected', { version: String(connection.majorVersion) })
    : t('erp.connection.introTitle');
  const rightsText = connection?.canApply ? t('erp.connection.canApply') : t('erp.connection.cannotApply');
  return (
    <Card variant="banner" style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={connection ? 'check-circle' : 'server'} size={18} color={connection ? 'green' : 'brand'} />
        <AppText variant="section" aria-live="polite" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="secondary" color="neutral">
        {connection ? rightsText : t('erp.connection.introMessage')}
      </AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color="neutral">
          {detail}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  title: { flex: 1 },
});
