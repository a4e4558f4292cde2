import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ToneName } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

interface SummaryTile {
  count: number;
  label: string;
  icon: IconName;
  tone: ToneName;
}

export function SummaryTiles({ tiles }: { tiles: readonly SummaryTile[] }): ReactElement {
  const { formatInteger } = useFormatters();
  return (
    <View style={styles.row}>
      {tiles.map(({ count, label, icon, tone }) => (
        <Card key={icon} accessible aria-label={`${formatInteger(count)} ${label}`} style={styles.tile}>
          <IconTile icon={icon} tone={count > 0 ? tone : 'neutral'} />
          <View style={styles.texts}>
            <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {formatInteger(count)}
            </AppText>
            <AppText variant="secondary" color="neutral">
              {label}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1 },
});
