import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LabeledValue } from '../ui/LabeledValue';

interface ChangeBannerProps {
  figures: readonly { label: string; count: number }[];
  message: string;
}

/** Summarizes the changes that an import makes to an existing session. */
export function ChangeBanner({ figures, message }: ChangeBannerProps): ReactElement {
  const { formatInteger } = useFormatters();
  return (
    <Card variant="banner" style={styles.banner}>
      <View style={styles.figures}>
        {figures.map(({ label, count }) => (
          <LabeledValue key={label} label={label} value={formatInteger(count)} style={styles.figure} />
        ))}
      </View>
      <AppText variant="secondary" color="neutral">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: '30%' },
});
