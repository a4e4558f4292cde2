import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

type SheetListProps<Row> = Pick<FlashListProps<Row>, 'data' | 'renderItem' | 'keyExtractor' | 'onEndReached'>;

/** A virtualized list of `ListRow`s that fills a sheet with `hasOwnScrolling`. */
export function SheetList<Row>(listProps: SheetListProps<Row>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <FlashList
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        {...listProps}
      />
    </View>
  );
}

function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { flex: 1, marginHorizontal: -SPACING.lg },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}));
