import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ToneName } from '../../constants/theme';
import { getServerHost } from '../../domain/erpConnection';
import { isReadOnly, type CountSession } from '../../domain/session';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import type { ConnectionStatus } from './connectionStatus';

const STATUS_TONES: Record<ConnectionStatus, ToneName> = {
  connected: 'green',
  syncing: 'green',
  offline: 'yellow',
  disconnected: 'red',
};

interface SyncBannerProps {
  session: CountSession;
  pendingCount: number;
  status: ConnectionStatus;
  /** `null` while no sync of this session is running. */
  progressFraction: number | null;
}

export function SyncBanner({ session, pendingCount, status, progressFraction }: SyncBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const lastSyncText = useLastSyncText(session);
  const label = isReadOnly(session) ? t('erp.sync.notUploaded') : t('erp.sync.waiting');
  return (
    <Card variant="banner">
      <View style={styles.header}>
        <AppText aria-hidden variant="overline" color="neutral">
          {label}
        </AppText>
        {!isReadOnly(session) && <Badge tone={STATUS_TONES[status]} label={t(`erp.sync.status.${status}`)} />}
      </View>
      <View accessible aria-label={`${label}: ${formatInteger(pendingCount)}`} style={styles.figure}>
        <AppText variant="display">{formatInteger(pendingCount)}</AppText>
        <AppText color="neutral">{t('erp.sync.countUnit', { count: pendingCount })}</AppText>
      </View>
      <AppText variant="secondary" color="neutral">
        {`${getServerHost(session.erpUrl ?? '')} · ${lastSyncText}`}
      </AppText>
      {progressFraction !== null && <SyncProgress fraction={progressFraction} />}
    </Card>
  );
}

function SyncProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { colors } = useTheme();
  // A locked phone suspends the app, which would interrupt a long upload.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.progress}>
      <ProgressBar label={t('erp.sync.progress')} fraction={fraction} trackColor={colors.surface} />
      <AppText variant="label" isTabular>
        {t('erp.sync.progressText', { percent: formatPercent(Math.floor(fraction * 100)) })}
      </AppText>
    </View>
  );
}

function useLastSyncText({ erpLastSyncAt }: CountSession): string {
  const { t } = useTranslation();
  const { clock } = useAppContext();
  const { formatDate, formatDateTime, formatTime } = useFormatters();
  if (erpLastSyncAt === null) return t('erp.sync.neverSynced');
  return formatDate(erpLastSyncAt) === formatDate(clock.getTime())
    ? t('erp.sync.lastSyncToday', { time: formatTime(erpLastSyncAt) })
    : t('erp.sync.lastSync', { time: formatDateTime(erpLastSyncAt) });
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  progress: { gap: SPACING.sm, marginTop: SPACING.md },
});
