import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { isReadOnly } from '../../domain/session';
import type { SessionSummary } from '../../domain/sessionSummary';
import { getCompletionPercent, getItemCount, type StatusTotals } from '../../domain/summary';
import { useProgressText } from '../../hooks/sessions/useProgressText';
import { useSessionMutation } from '../../hooks/sessions/useSessionMutation';
import { useSessionStatusText } from '../../hooks/sessions/useSessionStatusText';
import { createStylesHook } from '../../hooks/useTheme';
import { selectSession } from '../../services/sessions/selectSession';
import { useSessionStore } from '../../store/sessionStore';
import { buildAccessibilityLabel } from '../ui/accessibilityLabel';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { SessionMenuButton } from './SessionMenuButton';

const RESULT_BADGES = [
  { filter: 'matching', tone: 'green' },
  { filter: 'variance', tone: 'yellow' },
  { filter: 'critical', tone: 'red' },
] as const;

interface SessionCardProps extends SessionSummary {
  /** Runs after a press has made the session the active one. */
  onSelected: () => void;
}

/** One session of a list. An open session shows its progress, and an archived one its results. */
export function SessionCard({ session, totals, onSelected }: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isActive = useSessionStore((state) => state.activeSessionId === session.id);
  const selectMutation = useSessionMutation({
    mutationFn: (context) => selectSession(context, session.id),
    onSuccess: onSelected,
  });
  const statusText = useSessionStatusText(session);
  const progressText = useProgressText(totals);
  const badges = isReadOnly(session) ? listResultBadges(t, totals) : [];

  return (
    <View>
      <Card
        aria-label={buildAccessibilityLabel([
          session.name,
          statusText,
          progressText,
          ...badges.map(({ label }) => label),
        ])}
        aria-selected={isActive}
        onPress={() => selectMutation.mutate()}
        style={[styles.card, isActive && styles.activeCard]}
      >
        <View style={styles.titles}>
          <View style={styles.nameRow}>
            {isActive && <Icon name="check-circle" size={16} color="brand" />}
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.shrinkingText}>
              {session.name}
            </AppText>
          </View>
          <AppText variant="secondary" color="neutral">
            {statusText}
          </AppText>
        </View>
        <View style={styles.progress}>
          <View aria-hidden>
            <ProgressBar label={progressText} height={6} fraction={getCompletionPercent(totals) / 100} />
          </View>
          <AppText variant="secondary" color="neutral" isTabular>
            {progressText}
          </AppText>
        </View>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.tone} {...badge} />
            ))}
          </View>
        )}
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button inside another. */}
      <View style={styles.menu}>
        <SessionMenuButton placement="row" session={session} totals={totals} />
      </View>
    </View>
  );
}

function listResultBadges(t: TFunction, totals: StatusTotals): BadgeProps[] {
  return RESULT_BADGES.flatMap(({ filter, tone }) => {
    const count = getItemCount(totals, filter);
    return count > 0 ? [{ tone, label: t(`sessions.results.${filter}`, { count }) }] : [];
  });
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  activeCard: { borderColor: colors.primary },
  titles: { paddingRight: SIZES.touchTarget - SPACING.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shrinkingText: { flexShrink: 1 },
  progress: { gap: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  menu: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
