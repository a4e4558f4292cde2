import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../locales/errorMessage';
import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { StateCard } from './StateCard';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeletonHeights?: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of a query, and passes its data to `children`. */
export function QueryView<Data>({ query, skeletonHeights, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.error) {
    return (
      <StateCard
        icon="alert-circle"
        tone="red"
        title={t('common.loadFailed')}
        message={getErrorMessage(t, query.error)}
      >
        <Button label={t('common.retry')} onPress={() => void query.refetch()} />
      </StateCard>
    );
  }
  return query.data === undefined ? <Skeleton blockHeights={skeletonHeights} /> : children(query.data);
}
