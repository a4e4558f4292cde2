import { useTranslation } from 'react-i18next';

import { useAppContext } from '../useAppContext';
import { useOpenUrl } from '../useOpenUrl';

/** Returns a function that starts a message to `address` in the mail app. The message holds no stock data. */
export function useEmailSupport(): (address: string) => void {
  const { t } = useTranslation();
  const { appVersion } = useAppContext().buildConfig;
  const openUrl = useOpenUrl();
  const subject = encodeURIComponent(t('settings.support.subject', { version: appVersion }));
  return (address) => openUrl(`mailto:${address}?subject=${subject}`, t('settings.support.noMailApp', { address }));
}
