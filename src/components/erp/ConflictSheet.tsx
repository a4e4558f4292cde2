import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getOffsetKeepingDifference, type ConflictItem, type ConflictResolution } from '../../domain/erpItem';
import { joinDetails } from '../../domain/itemText';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LabeledValue } from '../ui/LabeledValue';
import { ListGroup } from '../ui/ListGroup';
import { OptionRow } from '../ui/OptionRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';

export type ConflictAnswer = ConflictResolution | 'recount';

interface ConflictSheetProps {
  item: ConflictItem;
  isExpectedHidden: boolean;
  onAnswer: (answer: ConflictAnswer) => void;
  onClose: () => void;
}

/** No answer is preselected, because only the user knows when the stock moved. */
export function ConflictSheet({ item, isExpectedHidden, onAnswer, onClose }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const [answer, setAnswer] = useState<ConflictAnswer | null>(null);
  const differenceTargetQty = item.countedQty + getOffsetKeepingDifference(item);
  const afterHelp =
    differenceTargetQty < 0
      ? t('erp.conflict.afterImpossible')
      : t('erp.conflict.afterHelp', { target: formatQuantity(differenceTargetQty) });
  const beforeHelp = t('erp.conflict.beforeHelp', { target: formatQuantity(item.countedQty) });
  const submitLabel = answer === 'recount' ? t('erp.conflict.startRecount') : t('erp.conflict.apply');

  return (
    <Sheet
      title={item.name}
      subtitle={joinDetails([item.sku, item.locationName])}
      onClose={onClose}
      footer={
        <Button
          label={answer ? submitLabel : t('erp.conflict.choose')}
          disabled={answer === null}
          onPress={() => answer && onAnswer(answer)}
        />
      }
    >
      {!isExpectedHidden && <ConflictFigures item={item} />}
      <SectionHeader variant="section" title={t('erp.conflict.question')} />
      <ListGroup>
        <OptionRow
          title={t('erp.conflict.before')}
          subtitle={isExpectedHidden ? t('erp.conflict.beforeBlindHelp') : beforeHelp}
          isSelected={answer === 'keep_count'}
          onPress={() => setAnswer('keep_count')}
        />
        <OptionRow
          title={t('erp.conflict.after')}
          subtitle={isExpectedHidden ? t('erp.conflict.afterBlindHelp') : afterHelp}
          disabled={!isExpectedHidden && differenceTargetQty < 0}
          isSelected={answer === 'keep_difference'}
          onPress={() => setAnswer('keep_difference')}
        />
        <OptionRow
          title={t('erp.conflict.recount')}
          subtitle={t('erp.conflict.recountHelp')}
          isSelected={answer === 'recount'}
          onPress={() => setAnswer('recount')}
        />
      </ListGroup>
    </Sheet>
  );
}

function ConflictFigures({ item }: { item: ConflictItem }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const figures = [
    { label: t('erp.conflict.baseline'), value: formatQuantity(item.baselineQty) },
    { label: t('erp.conflict.current'), value: formatQuantity(item.conflictQty) },
    { label: t('erp.conflict.counted'), value: formatQuantity(item.countedQty) },
  ];
  return (
    <Card variant="banner" style={styles.figures}>
      {figures.map(({ label, value }) => (
        <LabeledValue key={label} label={label} value={value} labelVariant="secondary" style={styles.figure} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1 },
});
