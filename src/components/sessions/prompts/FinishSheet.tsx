import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isExpectedHidden } from '../../../domain/session';
import type { PendingItemPolicy } from '../../../domain/sessionActions';
import { useSessionMutation } from '../../../hooks/sessions/useSessionMutation';
import { finishSession } from '../../../services/sessions/finishSession';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { BatchProgressDialog } from './BatchProgressDialog';
import type { SessionPromptProps } from './types';

const PENDING_ITEM_POLICIES: readonly PendingItemPolicy[] = ['leaveUncounted', 'countAsZero'];

export function FinishSheet({ session, totals, onClose }: SessionPromptProps): ReactElement {
  const { t } = useTranslation();
  const [selectedPolicy, setSelectedPolicy] = useState<PendingItemPolicy>('leaveUncounted');
  const mutation = useSessionMutation({
    mutationFn: (context, policy: PendingItemPolicy, progressOptions) =>
      finishSession(context, session.id, policy, progressOptions),
    successText: t('sessions.finish.success'),
    onSuccess: onClose,
  });
  const hasPendingItems = totals.pending > 0;

  return (
    <Sheet
      title={t('sessions.finish.title')}
      footer={
        <Button
          label={t('sessions.finish.confirm')}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate(selectedPolicy)}
        />
      }
      onClose={onClose}
    >
      <AppText color="neutral">
        {hasPendingItems ? t('sessions.finish.pending', { count: totals.pending }) : t('sessions.finish.complete')}
      </AppText>
      {hasPendingItems && (
        <ListGroup>
          {PENDING_ITEM_POLICIES.map((policy) => (
            <OptionRow
              key={policy}
              title={t(`sessions.finish.${policy}.label`)}
              subtitle={t(`sessions.finish.${policy}.description`)}
              isSelected={policy === selectedPolicy}
              onPress={() => setSelectedPolicy(policy)}
            />
          ))}
        </ListGroup>
      )}
      {isExpectedHidden(session) ? (
        <Notice tone="yellow" icon="eye" text={t('sessions.finish.blindNotice')} />
      ) : (
        <Notice text={t('sessions.finish.notice')} />
      )}
      <BatchProgressDialog title={t('sessions.finish.progress')} mutation={mutation} />
    </Sheet>
  );
}
