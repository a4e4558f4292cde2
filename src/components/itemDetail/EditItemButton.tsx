import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

interface EditItemButtonProps {
  itemId: string;
  /** Set while Item Detail has unsaved input, which removing the item or opening its duplicate would discard. */
  disabled: boolean;
}

export function EditItemButton({ itemId, disabled }: EditItemButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="plain"
      icon="edit-2"
      label={t('countList.form.editTitle')}
      disabled={disabled}
      onPress={() => navigation.navigate('EditItem', { itemId })}
    />
  );
}
