import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type ToneName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  text: string;
  tone?: ToneName;
  icon?: IconName;
  action?: ButtonProps;
}

/** A message that stays in the screen's content, such as an error or a read-only state. */
export function Notice({ text, tone = 'neutral', icon = 'info', action }: NoticeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].container }]}>
      <Icon name={icon} size={18} color={tone} />
      {tone === 'red' ? (
        <ErrorText text={text} style={styles.text} />
      ) : (
        <AppText aria-live="polite" variant="secondary" color={tone} style={styles.text}>
          {text}
        </AppText>
      )}
      {action && <Button variant="secondary" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
  },
  text: { flex: 1, minWidth: '55%' },
});
