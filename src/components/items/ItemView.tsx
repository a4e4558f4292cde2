import type { ReactElement, ReactNode } from 'react';

import type { Item } from '../../domain/item';
import type { CountSession } from '../../domain/session';
import { useItem } from '../../hooks/items/useItem';
import { ActiveSessionView } from '../sessions/ActiveSessionView';
import { QueryView } from '../ui/QueryView';
import { ScreenHeader } from '../ui/ScreenHeader';

interface ItemViewProps {
  itemId: string;
  /** The header title of the loading and error states. */
  fallbackTitle: string;
  children: (item: Item, session: CountSession) => ReactNode;
}

const SKELETON_HEIGHTS = [48, 124, 48];

/** The content of a pushed screen that shows one item of the active session. */
export function ItemView({ itemId, fallbackTitle, children }: ItemViewProps): ReactElement {
  const itemQuery = useItem(itemId);
  const fallbackHeader = <ScreenHeader title={fallbackTitle} />;
  return (
    <ActiveSessionView fallbackHeader={fallbackHeader}>
      {(session) => (
        <>
          {!itemQuery.isSuccess && fallbackHeader}
          <QueryView query={itemQuery} skeletonHeights={SKELETON_HEIGHTS}>
            {(item) => children(item, session)}
          </QueryView>
        </>
      )}
    </ActiveSessionView>
  );
}
