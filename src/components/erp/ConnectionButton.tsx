import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

/** The header button that opens the Connection screen. */
export function ConnectionButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings"
      label={t('erp.connection.title')}
      onPress={() => navigation.navigate('ErpConnection')}
    />
  );
}
