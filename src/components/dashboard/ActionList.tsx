import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ACTION_GROUPS, type ActionGroup } from '../../domain/actionItems';
import { isExpectedHidden } from '../../domain/session';
import type { SessionSummary } from '../../domain/sessionSummary';
import { getItemCount } from '../../domain/summary';
import { useActionItems } from '../../hooks/dashboard/useActionItems';
import { THRESHOLD_VALUES } from '../../locales/severityRange';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { ActionGroupCard } from './ActionGroupCard';

export function ActionList({ session, totals }: SessionSummary): ReactElement {
  const { t } = useTranslation();
  const actionItemsQuery = useActionItems(session.id);
  const permittedGroups: readonly ActionGroup[] = isExpectedHidden(session) ? ['pending'] : ACTION_GROUPS;
  const groups = permittedGroups.filter((group) => getItemCount(totals, group) > 0);

  if (groups.length === 0) {
    return (
      <ListGroup>
        <ListRow
          icon="check"
          tone="green"
          title={t('dashboard.actions.none.title')}
          subtitle={
            isExpectedHidden(session)
              ? t('dashboard.actions.none.blindMessage')
              : t('dashboard.actions.none.message', THRESHOLD_VALUES)
          }
        />
      </ListGroup>
    );
  }
  return (
    <>
      <SectionHeader variant="section" title={t('dashboard.actions.title')} />
      <QueryView query={actionItemsQuery}>
        {(actionItems) =>
          groups.map((group) => (
            <ActionGroupCard
              key={group}
              group={group}
              firstItems={actionItems[group]}
              itemCount={getItemCount(totals, group)}
            />
          ))
        }
      </QueryView>
    </>
  );
}
