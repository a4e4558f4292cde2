import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { COMPARISON_COLUMNS } from '../../domain/comparison';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { comparisonStyles, useColumnCapacity } from './comparisonLayout';

/** The column labels. Screen readers skip them, because each row's label names its figures. */
export function ComparisonHeader(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const columnCapacity = useColumnCapacity();
  if (columnCapacity === 0) return null;
  return (
    <View aria-hidden style={[comparisonStyles.columns, styles.header]}>
      <AppText variant="caption" color="brand" style={comparisonStyles.itemColumn}>
        {t('variance.columns.item')}
      </AppText>
      {COMPARISON_COLUMNS.map((column) => (
        <AppText
          key={column}
          variant="caption"
          color="brand"
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={comparisonStyles.numberColumn}
        >
          {t(`variance.shortColumns.${column}`)}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { padding: SPACING.md, backgroundColor: colors.primaryContainer },
}));
