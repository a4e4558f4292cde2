import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { COMPARISON_COLUMNS, type ComparisonColumn } from '../../domain/comparison';
import type { Item } from '../../domain/item';
import { getCountStatus } from '../../domain/variance';
import { AppText, type AppTextProps } from '../ui/AppText';
import { comparisonStyles, useColumnCapacity } from './comparisonLayout';

interface ComparisonFiguresProps {
  item: Item;
  comparison: Record<ComparisonColumn, string>;
}

/** A figure is never truncated: if one is too long for its column, the row shows a labelled grid instead. */
export function ComparisonFigures(props: ComparisonFiguresProps): ReactElement {
  const columnCapacity = useColumnCapacity();
  const fitsColumns = COMPARISON_COLUMNS.every((column) => props.comparison[column].length <= columnCapacity);
  return fitsColumns ? <FigureColumns {...props} /> : <FigureGrid {...props} />;
}

function FigureColumns({ item, comparison }: ComparisonFiguresProps): ReactElement {
  return (
    <View style={comparisonStyles.columns}>
      <View style={comparisonStyles.itemColumn}>
        <ItemIdentifiers item={item} />
      </View>
      {COMPARISON_COLUMNS.map((column) => (
        <AppText
          key={column}
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={comparisonStyles.numberColumn}
          {...getFigureProps(item, column)}
        >
          {comparison[column]}
        </AppText>
      ))}
    </View>
  );
}

function FigureGrid({ item, comparison }: ComparisonFiguresProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <ItemIdentifiers item={item} />
      <View style={styles.grid}>
        {COMPARISON_COLUMNS.map((column) => (
          <View key={column} style={styles.gridCell}>
            <AppText variant="caption" color="brand">
              {t(`variance.columns.${column}`)}
            </AppText>
            <AppText {...getFigureProps(item, column)}>{comparison[column]}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

// SKUs and location paths share their beginning more often than their end, so the middle is elided.
function ItemIdentifiers({ item }: { item: Item }): ReactElement[] {
  return [item.sku, item.locationName].filter(Boolean).map((identifier, index) => (
    <AppText key={index} variant="caption" color="neutral" numberOfLines={1} ellipsizeMode="middle">
      {identifier}
    </AppText>
  ));
}

function getFigureProps(item: Item, column: ComparisonColumn): AppTextProps {
  const status = getCountStatus(item);
  if (column === 'expected' || status === 'pending') return { variant: 'secondary', color: 'neutral', isTabular: true };
  return { variant: 'label', color: column === 'counted' ? 'text' : status, isTabular: true };
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridCell: { minWidth: '50%', paddingTop: SPACING.sm, paddingRight: SPACING.sm },
});
