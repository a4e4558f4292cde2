import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getCompletionPercent, type StatusTotals } from '../../domain/summary';
import { useProgressText } from '../../hooks/sessions/useProgressText';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';

interface LocationOptionProps {
  name: string;
  totals: StatusTotals;
  isSelected: boolean;
  onPress: () => void;
}

export function LocationOption({ name, totals, isSelected, onPress }: LocationOptionProps): ReactElement {
  const styles = useStyles();
  const progressText = useProgressText(totals);
  return (
    <Card
      role="radio"
      aria-label={`${name}, ${progressText}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.texts}>
        {isSelected && <Icon name="check" size={16} color="brand" />}
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="secondary" color="neutral">
          {progressText}
        </AppText>
      </View>
      <ProgressBar
        label={name}
        height={6}
        tone={totals.pending === 0 ? 'green' : 'brand'}
        fraction={getCompletionPercent(totals) / 100}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: { gap: SPACING.sm, marginBottom: SPACING.sm, paddingVertical: SPACING.md },
  selected: { borderColor: colors.primary },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flex: 1, minWidth: '35%' },
}));
