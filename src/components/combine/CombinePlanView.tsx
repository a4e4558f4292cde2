import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isChoiceAvailable, type CombineChoice } from '../../domain/combining';
import type { Backup } from '../../services/backup/backup';
import { combineCounts } from '../../services/combine/combineCounts';
import type { CombinePlan } from '../../services/combine/planCombination';
import { ConfirmFooter } from '../import/ConfirmFooter';
import { ScreenList } from '../ui/ScreenList';
import { CombineSummary } from './CombineSummary';
import { ConflictCard } from './ConflictCard';
import { ConflictListHeader } from './ConflictListHeader';

interface CombinePlanViewProps {
  plan: CombinePlan;
  sessionId: string;
  backup: Backup;
  sourceCard: ReactElement;
}

export function CombinePlanView({ plan, sessionId, backup, sourceCard }: CombinePlanViewProps): ReactElement {
  const { t } = useTranslation();
  const conflicts = useMemo(() => plan.entries.filter(({ action }) => action === 'ask'), [plan]);
  const [choicesByItemId, setChoicesByItemId] = useState<ReadonlyMap<string, CombineChoice>>(new Map());
  const unresolvedCount = conflicts.length - choicesByItemId.size;

  function applyChoiceToAll(choice: CombineChoice): void {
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
            {conflicts.length > 0 && <ConflictListHeader onChooseForAll={applyChoiceToAll} />}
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
          unresolvedCount > 0 ? t('backup.combine.undecided', { count: unresolvedCount }) : t('backup.combine.confirm')
        }
        disabled={unresolvedCount > 0}
        successText={t('backup.combine.success')}
        writeImport={(context, progressOptions) =>
          combineCounts(context, { sessionId, backup, choicesByItemId }, progressOptions)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
