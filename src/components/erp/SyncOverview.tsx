import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isReadOnly } from '../../domain/session';
import { SYNC_MODES, type SyncMode } from '../../domain/syncState';
import { getPendingUploadCount } from '../../domain/syncSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { MetricCard } from '../ui/MetricCard';
import { SegmentedControl } from '../ui/SegmentedControl';
import { getConnectionStatus } from './connectionStatus';
import { SyncBanner } from './SyncBanner';
import { SyncNotice } from './SyncNotice';
import type { SyncSectionProps } from './syncSectionProps';

interface SyncOverviewProps extends SyncSectionProps {
  onSelectMode: (mode: SyncMode) => void;
}

export function SyncOverview({ onSelectMode, ...sectionProps }: SyncOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { session, connection, summary, mode, sync } = sectionProps;
  const isApplyForbidden = mode === 'apply' && connection?.canApply === false;
  return (
    <>
      <SyncBanner
        session={session}
        pendingCount={getPendingUploadCount(summary)}
        status={getConnectionStatus(sectionProps)}
        progressFraction={sync.runningSync?.sessionId === session.id ? sync.runningSync.fraction : null}
      />
      <SyncNotice {...sectionProps} />
      {!isReadOnly(session) && (
        <View style={styles.modes}>
          <SegmentedControl
            segments={SYNC_MODES.map((value) => ({ value, label: t(`erp.sync.modes.${value}`) }))}
            selectedValue={mode}
            onSelect={onSelectMode}
          />
          <AppText variant="secondary" color={isApplyForbidden ? 'red' : 'neutral'} style={styles.modeHelp}>
            {isApplyForbidden ? t('erp.connection.cannotApply') : t(`erp.sync.modeHelp.${mode}`)}
          </AppText>
        </View>
      )}
      <View style={styles.metrics}>
        <MetricCard label={t('erp.sync.draftSent')} value={formatInteger(summary.draftSentCount)} />
        <MetricCard label={t('erp.sync.applied')} value={formatInteger(summary.appliedCount)} />
        <MetricCard label={t('erp.sync.failed')} value={formatInteger(summary.failedCount)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  modes: { gap: SPACING.sm },
  modeHelp: { paddingHorizontal: SPACING.xs },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
