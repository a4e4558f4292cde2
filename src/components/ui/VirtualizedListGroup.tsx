import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

interface VirtualizedListGroupProps<Row> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
  /** Sections that scroll above the rows. */
  header?: ReactNode;
  /** Sections that scroll below the rows. */
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** Looks like a ListGroup, for any number of rows. It fills its parent, which has the screen margin. */
export function VirtualizedListGroup<Row extends { id: string | number }>({
  rows,
  renderRow,
  header,
  footer,
  onEndReached,
}: VirtualizedListGroupProps<Row>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fullWidth}>
      <FlashList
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
        // By default FlashList keeps the first row in place, which would scroll a new notice in the header out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fullWidth: { flex: 1, marginHorizontal: -SPACING.screen },
  content: { paddingHorizontal: SPACING.screen },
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
