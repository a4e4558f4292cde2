import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '../sessions/IllustratedMessage';
import { Button } from '../ui/Button';

/** The Dashboard of an open session that has no items. */
export function EmptySession(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IllustratedMessage title={t('dashboard.noItems.title')} message={t('dashboard.noItems.message')} />
      <Button
        label={t('common.importSpreadsheet')}
        onPress={() => navigation.navigate('Import', { intent: 'merge' })}
      />
      <Button
        variant="secondary"
        label={t('dashboard.noItems.addItem')}
        onPress={() => navigation.navigate('AddItem')}
      />
    </>
  );
}
