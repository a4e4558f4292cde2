import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { mergeItems } from '../../services/import/mergeItems';
import type { BackupFile } from '../../services/import/readImportFile';
import { CombineReview } from '../combine/CombineReview';
import { Notice } from '../ui/Notice';
import { ScreenScrollView } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { ConfirmFooter } from './ConfirmFooter';
import { MergeSummary } from './MergeSummary';
import { getPreviewTitle, PreviewItems } from './PreviewItems';
import { SourceCard } from './SourceCard';
import { SummaryTiles } from './SummaryTiles';
import type { ReviewProps } from './types';

/** The preview of a CSV file that the app exported. */
export function BackupReview(props: ReviewProps<BackupFile>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { type, name, openSession, targetSession, isExpectedHidden, setType } = props.destination;
  const { backup } = props.file;
  const { session, items } = backup;

  const sourceCard = (
    <SourceCard {...props} detail={t('backup.fileDetail', { date: formatDateTime(session.exportedAt) })} />
  );
  if (type === 'combine' && targetSession) {
    return <CombineReview sessionId={targetSession.id} backup={backup} sourceCard={sourceCard} />;
  }

  const countedItemCount = items.filter(({ countedQty }) => countedQty !== null).length;
  const canCombine = openSession !== null && openSession.id !== session.sourceSessionId && countedItemCount > 0;
  const textKey = targetSession ? 'merge' : 'restore';
  return (
    <>
      <ScreenScrollView>
        {sourceCard}
        {targetSession ? (
          <MergeSummary sessionId={targetSession.id} items={items} />
        ) : (
          <SummaryTiles
            tiles={[
              {
                count: items.length,
                label: t('backup.summary.items', { count: items.length }),
                icon: 'package',
                tone: 'brand',
              },
              { count: countedItemCount, label: t('backup.summary.counted'), icon: 'check', tone: 'green' },
            ]}
          />
        )}
        {session.filter !== 'all' && (
          <Notice
            tone="yellow"
            icon="filter"
            text={t('backup.partial', { filter: t(`common.filters.${session.filter}`) })}
          />
        )}
        {canCombine && (
          <Notice
            tone="brand"
            icon="smartphone"
            text={t('backup.combine.offer')}
            action={{ label: t('backup.combine.offerAction'), onPress: () => setType('combine') }}
          />
        )}
        <SectionHeader title={getPreviewTitle(t, items.length)} />
        <PreviewItems items={items} isExpectedHidden={isExpectedHidden} showsCounts={!targetSession} />
      </ScreenScrollView>
      <ConfirmFooter
        label={t(`importer.confirm.${textKey}`, { count: items.length })}
        successText={t(`importer.success.${textKey}`, { count: items.length })}
        writeImport={(context, progressOptions) =>
          targetSession
            ? mergeItems(context, targetSession.id, items, progressOptions)
            : restoreBackup(context, { items, session: { ...session, name } }, progressOptions)
        }
      />
    </>
  );
}
