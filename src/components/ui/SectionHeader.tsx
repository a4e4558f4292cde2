import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface SectionHeaderProps {
  title: string;
  variant?: 'overline' | 'section';
  action?: ButtonProps;
}

export function SectionHeader({ title, variant = 'overline', action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'neutral' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <Button variant="text" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SPACING.xxl, flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.sm },
  title: { flex: 1 },
  action: { marginRight: -SPACING.sm },
});
