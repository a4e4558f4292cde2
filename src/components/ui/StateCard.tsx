import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ToneName } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface StateCardProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message: string;
  /** The action buttons. */
  children?: ReactNode;
}

/** An empty, error or locked state. */
export function StateCard({ icon, tone, title, message, children }: StateCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile isLarge icon={icon} tone={tone} />
      <View style={styles.group}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <AppText color="neutral" align="center">
          {message}
        </AppText>
      </View>
      {Boolean(children) && <View style={styles.group}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
  group: { alignSelf: 'stretch', gap: SPACING.sm },
});
