import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ToneName } from '../../constants/theme';
import type { ActionGroup } from '../../domain/actionItems';
import type { Item } from '../../domain/item';
import { useOpenCountList } from '../../hooks/dashboard/useOpenCountList';
import { THRESHOLD_VALUES } from '../../locales/severityRange';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ActionItemRow } from './ActionItemRow';

const GROUP_APPEARANCES: Record<ActionGroup, { icon: IconName; tone: ToneName }> = {
  critical: { icon: 'alert-triangle', tone: 'red' },
  pending: { icon: 'clock', tone: 'neutral' },
  oversized: { icon: 'activity', tone: 'orange' },
};

interface ActionGroupCardProps {
  group: ActionGroup;
  firstItems: readonly Item[];
  /** The size of the whole group. */
  itemCount: number;
}

export function ActionGroupCard({ group, firstItems, itemCount }: ActionGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const openCountList = useOpenCountList();
  const { icon, tone } = GROUP_APPEARANCES[group];
  const remainingItemCount = itemCount - firstItems.length;
  return (
    <ListGroup>
      {firstItems.map((item) => (
        <ActionItemRow key={item.id} item={item} icon={icon} />
      ))}
      {remainingItemCount > 0 && (
        <ListRow
          icon="more-horizontal"
          tone={tone}
          title={t(`dashboard.actions.${group}.more`, { count: remainingItemCount })}
          subtitle={t(`dashboard.actions.${group}.rule`, THRESHOLD_VALUES)}
          onPress={() => openCountList(group)}
        />
      )}
    </ListGroup>
  );
}
