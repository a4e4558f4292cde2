import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Report } from '../../domain/report';
import { useDeleteReport, useShareReport } from '../../hooks/reports/useReports';
import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { FORMAT_APPEARANCES } from './formatAppearances';

export function RecentReportRow({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const shareMutation = useShareReport();
  const deleteMutation = useDeleteReport();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = t('reports.recent.name', {
    filterName: t(`common.filters.${report.filter}`),
    formatName: t(`reports.formats.${report.format}.name`),
  });
  const time = formatDateTime(report.createdAt);
  return (
    <>
      <ListRow
        {...FORMAT_APPEARANCES[report.format]}
        title={name}
        subtitle={time}
        trailing={
          <View style={styles.actions}>
            <IconButton
              variant="plain"
              icon="share"
              label={t('reports.recent.share', { name, time })}
              disabled={shareMutation.isPending}
              onPress={() => shareMutation.mutate(report)}
            />
            <IconButton
              variant="plain"
              icon="trash-2"
              label={t('reports.recent.delete', { name, time })}
              onPress={() => setIsConfirming(true)}
            />
          </View>
        }
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('reports.recent.deleteTitle')}
          message={t('reports.recent.deleteMessage', { name, time })}
          confirmLabel={t('common.delete')}
          isLoading={deleteMutation.isPending}
          onConfirm={() => deleteMutation.mutate(report)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginVertical: -SPACING.xs, marginHorizontal: -SPACING.md },
});
