import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import {
  COMBINE_CHOICES,
  getCombinedQty,
  getPreviouslyIncludedQty,
  isChoiceAvailable,
  type CombineChoice,
} from '../../domain/combining';
import { joinDetails } from '../../domain/itemText';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import type { CombineEntry } from '../../services/combine/planCombination';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';

interface ConflictCardProps {
  entry: CombineEntry;
  selectedChoice: CombineChoice | undefined;
  onSelect: (choice: CombineChoice) => void;
}

/** An item that both phones counted. Each choice shows the count that it gives. */
export function ConflictCard({ entry, selectedChoice, onSelect }: ConflictCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const styles = useStyles();
  const { name, sku, locationName, unit } = entry.item;
  const previousQty = getPreviouslyIncludedQty(entry);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="secondary" color="neutral">
          {joinDetails([sku, locationName, unit])}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={name} style={styles.choices}>
        {COMBINE_CHOICES.map((choice) => {
          const label = t(`backup.combine.choices.${choice}`);
          const combinedQty = getCombinedQty(entry, choice);
          const isSelected = choice === selectedChoice;
          return (
            <Touchable
              key={choice}
              role="radio"
              aria-label={`${label}, ${formatQuantity(combinedQty)}`}
              aria-checked={isSelected}
              disabled={!isChoiceAvailable(entry, choice)}
              onPress={() => onSelect(choice)}
              style={[styles.choice, isSelected && styles.selected]}
            >
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'neutral'}>
                {label}
              </AppText>
              <AppText variant="section" color={isSelected ? 'onPrimary' : 'text'} isTabular>
                {formatQuantity(combinedQty)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {previousQty > 0 && (
        <AppText variant="secondary" color="neutral">
          {t('backup.combine.earlierQty', { quantity: formatQuantity(previousQty) })}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.md, marginBottom: SPACING.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
}));
