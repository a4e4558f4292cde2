import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../domain/errors';
import type { StoreRequest } from '../../hooks/premium/useStoreRequest';
import { getErrorMessage } from '../../locales/errorMessage';
import { Notice } from '../ui/Notice';

/** Shows the error of `request`. A purchase that the user cancelled needs no message. */
export function StoreRequestNotice({ request }: { request: StoreRequest }): ReactElement | null {
  const { t } = useTranslation();
  if (!request.isError) return null;

  if (request.variables === 'refreshEntitlement') {
    return (
      <Notice
        icon="wifi-off"
        text={t('paywall.refreshFailed')}
        action={{ label: t('common.retry'), onPress: () => request.mutate('refreshEntitlement') }}
      />
    );
  }

  const text = getErrorMessage(t, request.error);
  switch (getErrorCode(request.error)) {
    case 'cancelled':
      return null;
    case 'nothing_to_restore':
      return <Notice text={text} />;
    case 'store_timeout':
      return <Notice icon="clock" tone="yellow" text={text} />;
    default:
      return <Notice icon="alert-circle" tone="red" text={text} />;
  }
}
