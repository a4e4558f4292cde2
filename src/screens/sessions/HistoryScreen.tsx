import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryList } from '../../components/history/HistoryList';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSessionSummaries } from '../../hooks/sessions/useSessionSummaries';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const summariesQuery = useSessionSummaries();
  return (
    <Screen>
      <ScreenHeader title={t('sessions.history.title')} />
      <QueryView query={summariesQuery}>{(summaries) => <HistoryList summaries={summaries} />}</QueryView>
    </Screen>
  );
}
