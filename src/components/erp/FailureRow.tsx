import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureAction, isConflictItem, type FailureAction } from '../../domain/erpItem';
import type { Item } from '../../domain/item';
import { isExpectedHidden, isReadOnly, type CountSession } from '../../domain/session';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../ui/Button';
import { SyncIssueRow } from './SyncIssueRow';

interface FailureRowProps {
  session: CountSession;
  item: Item;
  disabled: boolean;
  onAction: (action: FailureAction, item: Item) => void;
}

export function FailureRow({ session, item, disabled, onAction }: FailureRowProps): ReactElement {
  const { t } = useTranslation();
  const reasonText = useReasonText(item, isExpectedHidden(session));
  const action = getFailureAction(item);
  const label = t(`erp.failures.actions.${action}`);
  return (
    <SyncIssueRow
      session={session}
      item={item}
      reasonText={reasonText}
      icon={action === 'retry' ? 'x' : 'shuffle'}
      tone={action === 'retry' ? 'red' : 'yellow'}
      trailing={
        !isReadOnly(session) && (
          <Button
            variant="secondary"
            isCompact
            label={label}
            accessibilityLabel={t('erp.failures.actionLabel', { action: label, name: item.name })}
            disabled={disabled}
            onPress={() => onAction(action, item)}
          />
        )
      }
    />
  );
}

/** A blind count hides the server's message too, because it can name a stock level. */
function useReasonText(item: Item, isBlind: boolean): string {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const generalText = t(`erp.failures.reasons.${item.syncFailureReason ?? 'unconfirmed'}`);
  if (isBlind) return generalText;
  if (!isConflictItem(item)) return item.syncError ?? generalText;
  return t('erp.failures.stockMoved', {
    baseline: formatQuantity(item.baselineQty),
    current: formatQuantity(item.conflictQty),
  });
}
