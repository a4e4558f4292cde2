import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isReadOnly } from '../../domain/session';
import type { SessionSummary } from '../../domain/sessionSummary';
import { useSessionSummaries } from '../../hooks/sessions/useSessionSummaries';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { NewSessionSection } from './NewSessionSection';
import { SessionCard } from './SessionCard';

const SKELETON_HEIGHTS: readonly number[] = [90, 64];

interface SessionsSheetProps {
  onClose: () => void;
}

export function SessionsSheet({ onClose }: SessionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const summariesQuery = useSessionSummaries();
  return (
    <Sheet title={t('sessions.sheet.title')} onClose={onClose}>
      <QueryView query={summariesQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {(summaries) => <SessionList summaries={summaries} onClose={onClose} />}
      </QueryView>
      <NewSessionSection onNavigate={onClose} />
    </Sheet>
  );
}

function SessionList({ summaries, onClose }: SessionsSheetProps & { summaries: SessionSummary[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSummaries = summaries.filter(({ session }) => !isReadOnly(session));

  function openHistory(): void {
    onClose();
    navigation.navigate('History');
  }

  return (
    <>
      {openSummaries.map(({ session, totals }) => (
        <SessionCard key={session.id} session={session} totals={totals} onSelected={onClose} />
      ))}
      <ListGroup>
        <ListRow
          icon="archive"
          tone="neutral"
          title={t('sessions.history.title')}
          subtitle={t('sessions.history.archivedCount', { count: summaries.length - openSummaries.length })}
          onPress={openHistory}
        />
      </ListGroup>
    </>
  );
}
