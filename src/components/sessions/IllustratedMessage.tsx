import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { ShelfIllustration } from '../illustrations/ShelfIllustration';
import { AppText } from '../ui/AppText';

interface IllustratedMessageProps {
  title: string;
  message: string;
}

/** Takes the free height of a screen that has nothing to count, which keeps the buttons after it within thumb reach. */
export function IllustratedMessage({ title, message }: IllustratedMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <ShelfIllustration style={styles.illustration} />
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      <AppText color="neutral" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
  illustration: { flexGrow: 1, minHeight: 96, maxHeight: 220, marginBottom: SPACING.sm },
  message: { maxWidth: 320, alignSelf: 'center' },
});
