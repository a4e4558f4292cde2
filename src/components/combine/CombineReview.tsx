import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isChoiceAvailable, type CombineChoice } from '../../domain/combining';
import { useCombinePlan } from '../../hooks/import/useImportPlans';
import { getErrorMessage } from '../../locales/errorMessage';
import type { Backup } from '../../services/backup/backup';
import { combineCounts } from '../../services/combine/combineCounts';
import type { CombinePlan } from '../../services/combine/planCombination';
import { ConfirmFooter } from '../import/ConfirmFooter';
import { ScreenScrollView } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { Skeleton } from '../ui/Skeleton';
import { StateCard } from '../ui/StateCard';
import { CombineSummary } from './CombineSummary';
import { ConflictCard } from './ConflictCard';
import { ConflictListHeader } from './ConflictListHeader';

interface CombineReviewProps {
  sessionId: string;
  backup: Backup;
  sourceCard: ReactElement;
}

export function CombineReview(props: CombineReviewProps): ReactElement {
  const { t } = useTranslation();
  const { data: plan, error, isPending } = useCombinePlan(props.sessionId, props.backup);
  const hasChanges = plan && (plan.newItems.length > 0 || plan.entries.some(({ action }) => action !== 'mine'));
  if (hasChanges) return <CombinePlanView plan={plan} {...props} />;
  return (
    <ScreenScrollView>
      {props.sourceCard}
      {isPending && <Skeleton blockHeights={[112, 140, 140]} />}
      {error && (
        <StateCard
          icon="alert-circle"
          tone="red"
          title={t('importer.start.refused')}
          message={getErrorMessage(t, error)}
        />
      )}
      {plan && (
        <StateCard
          icon="check-circle"
          tone="green"
          title={t('backup.combine.upToDate.title')}
          message={t('backup.combine.upToDate.message')}
        />
      )}
    </ScreenScrollView>
  );
}

function CombinePlanView({
  plan,
  sessionId,
  backup,
  sourceCard,
}: CombineReviewProps & { plan: CombinePlan }): ReactElement {
  const { t } = useTranslation();
  const conflicts = useMemo(() => plan.entries.filter(({ action }) => action === 'ask'), [plan]);
  const [choicesByItemId, setChoicesByItemId] = useState<ReadonlyMap<string, CombineChoice>>(new Map());
  const undecidedCount = conflicts.length - choicesByItemId.size;

  function chooseForAll(choice: CombineChoice): void {
    const entries = conflicts.filter((entry) => isChoiceAvailable(entry, choice));
    setChoicesByItemId(new Map(entries.map(({ item }) => [item.id, choice])));
  }

  return (
    <>
      <ScreenList
        data={conflicts}
        extraData={choicesByItemId}
        keyExtractor={({ item }) => item.id}
        ListHeaderComponent={
          <View style={styles.header}>
            {sourceCard}
            <CombineSummary plan={plan} />
            {conflicts.length > 0 && <ConflictListHeader onChooseForAll={chooseForAll} />}
          </View>
        }
        renderItem={({ item: entry }) => (
          <ConflictCard
            entry={entry}
            selectedChoice={choicesByItemId.get(entry.item.id)}
            onSelect={(choice) => setChoicesByItemId((choices) => new Map(choices).set(entry.item.id, choice))}
          />
        )}
      />
      <ConfirmFooter
        label={
          undecidedCount > 0 ? t('backup.combine.undecided', { count: undecidedCount }) : t('backup.combine.confirm')
        }
        disabled={undecidedCount > 0}
        successText={t('backup.combine.success')}
        writeImport={(context, progressOptions) =>
          combineCounts(context, { sessionId, backup, choicesByItemId }, progressOptions)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
