import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CombineAction } from '../../domain/combining';
import type { CombinePlan } from '../../services/combine/planCombination';
import { ChangeBanner } from '../import/ChangeBanner';
import { Notice } from '../ui/Notice';

export function CombineSummary({ plan: { entries, newItems } }: { plan: CombinePlan }): ReactElement {
  const { t } = useTranslation();
  const countEntries = (action: CombineAction): number => entries.filter((entry) => entry.action === action).length;
  const conflictCount = countEntries('ask');
  return (
    <>
      <ChangeBanner
        figures={[
          { label: t('backup.combine.taken'), count: countEntries('theirs') + newItems.length },
          { label: t('backup.combine.replaced'), count: countEntries('both') },
          { label: t('backup.combine.toReview'), count: conflictCount },
        ]}
        message={t(conflictCount > 0 ? 'backup.combine.hasConflicts' : 'backup.combine.noConflicts')}
      />
      {newItems.length > 0 && (
        <Notice icon="plus-circle" text={t('backup.combine.addedItems', { count: newItems.length })} />
      )}
    </>
  );
}
