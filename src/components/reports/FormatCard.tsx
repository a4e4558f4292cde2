import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { ReportFormat } from '../../domain/report';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { FORMAT_APPEARANCES } from './formatAppearances';

interface FormatCardProps {
  format: ReportFormat;
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

export function FormatCard({ format, isSelected, isLocked = false, onPress }: FormatCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`reports.formats.${format}.name`);
  const description = t(`reports.formats.${format}.description`);
  return (
    <Card
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={isLocked ? t('common.premium') : description}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.titleLine}>
        <IconTile {...FORMAT_APPEARANCES[format]} />
        <AppText variant="section" style={styles.name}>
          {name}
        </AppText>
        {isSelected && <Icon name="check-circle" size={18} color="brand" />}
        {isLocked && <Icon name="lock" size={16} color="neutral" />}
      </View>
      <AppText variant="secondary" color="neutral">
        {description}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flex: 1, gap: SPACING.sm, padding: SPACING.md, borderWidth: 1.5, borderColor: colors.border },
  selected: { borderColor: colors.primary },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  name: { flexGrow: 1 },
}));
