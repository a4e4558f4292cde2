import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import type { CountSession } from '../../domain/session';
import { useSessionStatusText } from '../../hooks/sessions/useSessionStatusText';
import { AppText } from '../ui/AppText';

interface SessionHeaderProps {
  session: CountSession;
  /** One IconButton. */
  action?: ReactNode;
}

/** The header of the tabs that show the active session. */
export function SessionHeader({ session, action }: SessionHeaderProps): ReactElement {
  const statusText = useSessionStatusText(session);
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="overline" color="neutral" numberOfLines={1}>
          {statusText}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {session.name}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  titles: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
