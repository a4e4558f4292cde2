import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';

interface ScreenListProps<Row> extends Omit<FlashListProps<Row>, 'style' | 'contentContainerStyle'> {
  paddingBottom?: number;
  ref?: Ref<FlashListRef<Row>>;
}

/** A virtualized list that fills a Screen. It scrolls across the side margins, which its rows keep. */
export function ScreenList<Row>({ paddingBottom, ...listProps }: ScreenListProps<Row>): ReactElement {
  return (
    <View style={styles.fullWidth}>
      <FlashList
        // By default FlashList anchors the first visible row, which leaves a row or notice inserted above it off screen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SPACING.screen, paddingBottom }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fullWidth: { flex: 1, marginHorizontal: -SPACING.screen } });
