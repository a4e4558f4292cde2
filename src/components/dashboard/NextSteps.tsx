import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isReadOnly } from '../../domain/session';
import { isActionAvailable } from '../../domain/sessionActions';
import type { SessionSummary } from '../../domain/sessionSummary';
import { SessionPrompt, type PromptedAction } from '../sessions/prompts/SessionPrompt';
import { ResumeRow } from '../sessions/ResumeRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

/** The actions that are available for a finished session. */
export function NextSteps({ session, totals }: SessionSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [promptedAction, setPromptedAction] = useState<PromptedAction | null>(null);
  return (
    <>
      <SectionHeader variant="section" title={t('dashboard.nextSteps.title')} />
      <ListGroup>
        <ListRow
          icon="share"
          title={t('dashboard.nextSteps.report')}
          subtitle={t('dashboard.nextSteps.reportDescription')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Reports' })}
        />
        {isReadOnly(session) ? (
          <ListRow
            icon="archive"
            title={t('sessions.history.title')}
            subtitle={t('sessions.history.description')}
            onPress={() => navigation.navigate('History')}
          />
        ) : (
          <ListRow
            icon="archive"
            title={t('sessions.archive.label')}
            subtitle={t('sessions.archive.description')}
            onPress={() => setPromptedAction('archive')}
          />
        )}
        {/* An archived session has this action in its banner. */}
        {!isReadOnly(session) && isActionAvailable(session, 'countAgain') && (
          <ListRow
            icon="repeat"
            title={t('sessions.countAgain.label')}
            subtitle={t('sessions.countAgain.description')}
            onPress={() => setPromptedAction('countAgain')}
          />
        )}
        {isActionAvailable(session, 'resume') && <ResumeRow session={session} />}
      </ListGroup>
      {promptedAction && (
        <SessionPrompt
          action={promptedAction}
          session={session}
          totals={totals}
          onClose={() => setPromptedAction(null)}
        />
      )}
    </>
  );
}
