import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMergePlan } from '../../hooks/import/useImportPlans';
import type { ImportItem } from '../../services/import/importItem';
import { QueryView } from '../ui/QueryView';
import { ChangeBanner } from './ChangeBanner';

interface MergeSummaryProps {
  sessionId: string;
  items: readonly ImportItem[];
}

export function MergeSummary({ sessionId, items }: MergeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const planQuery = useMergePlan(sessionId, items);
  return (
    <QueryView query={planQuery} skeletonHeights={[112]}>
      {({ newItems, changedItems }) => (
        <ChangeBanner
          figures={[
            { label: t('importer.merge.new'), count: newItems.length },
            { label: t('importer.merge.changed'), count: changedItems.length },
            { label: t('importer.merge.unchanged'), count: items.length - newItems.length - changedItems.length },
          ]}
          message={t('importer.merge.changedCounted', {
            count: changedItems.filter(({ countedQty }) => countedQty !== null).length,
          })}
        />
      )}
    </QueryView>
  );
}
