import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { COMPARISON_COLUMNS, formatComparison } from '../../domain/comparison';
import { EMPTY_VALUE } from '../../domain/formatters';
import type { Item } from '../../domain/item';
import { joinDetails } from '../../domain/itemText';
import { getCountStatus } from '../../domain/variance';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { buildAccessibilityLabel } from '../ui/accessibilityLabel';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { ComparisonFigures } from './ComparisonFigures';

interface ComparisonRowProps {
  item: Item;
  /** Shown beside the name. */
  valueText?: string | null;
  onOpen?: (itemId: string) => void;
}

export const ComparisonRow = memo(function ComparisonRow({
  item,
  valueText,
  onOpen,
}: ComparisonRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const comparison = formatComparison(item, useFormatters());
  const reason = item.varianceReason && t(`common.varianceReasons.${item.varianceReason}`);
  const annotationText = joinDetails([reason, item.note]);
  const figureLabels = COMPARISON_COLUMNS.filter((column) => comparison[column] !== EMPTY_VALUE).map(
    (column) => `${t(`variance.columns.${column}`)} ${comparison[column]}`,
  );
  const statusLabel = t(`variance.statuses.${getCountStatus(item)}`);
  const label = buildAccessibilityLabel([
    item.name,
    item.sku,
    item.locationName,
    statusLabel,
    ...figureLabels,
    valueText,
    annotationText,
  ]);

  const content = (
    <>
      <View style={styles.titleLine}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {item.name}
        </AppText>
        {Boolean(valueText) && (
          <AppText variant="label" isTabular>
            {valueText}
          </AppText>
        )}
      </View>
      <ComparisonFigures item={item} comparison={comparison} />
      {annotationText !== '' && (
        <AppText variant="secondary" color="neutral" numberOfLines={1}>
          {annotationText}
        </AppText>
      )}
    </>
  );
  return onOpen ? (
    <Touchable aria-label={label} onPress={() => onOpen(item.id)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { gap: SPACING.xs, padding: SPACING.md, borderBottomWidth: 1, borderColor: colors.surfaceMuted },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
  name: { flexGrow: 1, flexBasis: '55%' },
}));
