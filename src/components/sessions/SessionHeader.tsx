import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import type { CountSession } from '../../domain/session';
import { useSessionStatusText } from '../../hooks/sessions/useSessionStatusText';
import { AppText } from '../ui/AppText';
import { FontScaleLimit } from '../ui/FontScaleLimit';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { SessionsSheet } from './SessionsSheet';

interface SessionHeaderProps {
  session: CountSession;
  /** One IconButton. */
  action?: ReactNode;
}

/** The header of the tabs that show the active session. Its title opens the Sessions sheet. */
export function SessionHeader({ session, action }: SessionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const statusText = useSessionStatusText(session);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('sessions.sheet.open', { name: session.name, status: statusText })}
        onPress={openSheet}
        style={styles.titleButton}
      >
        <FontScaleLimit>
          <AppText variant="overline" color="neutral" numberOfLines={1}>
            {statusText}
          </AppText>
          <View style={styles.nameRow}>
            <AppText role="heading" variant="title" numberOfLines={1} style={styles.name}>
              {session.name}
            </AppText>
            <Icon name="chevron-down" />
          </View>
        </FontScaleLimit>
      </Touchable>
      {action}
      {isSheetOpen && <SessionsSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingVertical: SPACING.sm },
  titleButton: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    marginLeft: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
