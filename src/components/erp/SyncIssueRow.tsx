import type { ReactElement } from 'react';

import type { Item } from '../../domain/item';
import type { CountSession } from '../../domain/session';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface SyncIssueRowProps extends Pick<ListRowProps, 'icon' | 'tone' | 'trailing'> {
  session: CountSession;
  item: Item;
  reasonText: string;
}

/** Names the location only where a product can occur in several. */
export function SyncIssueRow({ session, item, reasonText, ...rowProps }: SyncIssueRowProps): ReactElement {
  const showsLocation = session.erpLocationIds.length > 1 && item.locationName !== null;
  return (
    <ListRow
      title={item.name}
      subtitle={showsLocation ? `${item.locationName}\n${reasonText}` : reasonText}
      {...rowProps}
    />
  );
}
