import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Item } from '../../domain/item';
import { joinDetails } from '../../domain/itemText';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { AppText } from '../ui/AppText';

// Variants of a product often differ only at the end of the name, so a long name uses a smaller font and is not truncated.
const MAX_TITLE_LENGTH = 48;

export function ItemHeading({ item, action }: { item: Item; action?: ReactNode }): ReactElement {
  const regularVariant = useIsShortScreen() ? 'section' : 'title';
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <AppText role="heading" variant={item.name.length > MAX_TITLE_LENGTH ? 'bodyStrong' : regularVariant}>
          {item.name}
        </AppText>
        <AppText variant="secondary" color="neutral">
          {joinDetails([item.sku, item.locationName, item.unit])}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
