import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { ScreenList } from './ScreenList';

interface VirtualizedListGroupProps<Row> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
  /** Sections that scroll above the rows. */
  header?: ReactNode;
  /** Sections that scroll below the rows. */
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** A virtualized list with the appearance of a ListGroup. It fills its parent, which has the screen margin. */
export function VirtualizedListGroup<Row extends { id: string | number }>({
  rows,
  renderRow,
  header,
  footer,
  onEndReached,
}: VirtualizedListGroupProps<Row>): ReactElement {
  const styles = useStyles();
  return (
    <ScreenList
      data={rows}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item: row, index }) => (
        <View style={[styles.cell, index === 0 && styles.firstCell, index === rows.length - 1 && styles.lastCell]}>
          {index > 0 && <View style={styles.divider} />}
          {renderRow(row)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.sections}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.sections}>{footer}</View> : null}
      onEndReached={onEndReached}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sections: { gap: SPACING.md, paddingBottom: SPACING.md },
  cell: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.surfaceMuted },
}));
