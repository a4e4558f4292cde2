import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemForm } from '../../components/itemForm/ItemForm';
import { RemoveItemButton } from '../../components/itemForm/RemoveItemButton';
import { ItemView } from '../../components/items/ItemView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { isExpectedHidden } from '../../domain/session';
import { useAppContext } from '../../hooks/useAppContext';
import type { RootScreenProps } from '../../navigation/routes';
import { editManualItem } from '../../services/items/manualItems';

// This screen and the Item Detail that opened it.
const ITEM_SCREEN_COUNT = 2;

export function EditItemScreen({ navigation, route }: RootScreenProps<'EditItem'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const [isItemRemoved, setIsItemRemoved] = useState(false);
  const title = t('countList.form.editTitle');

  function closeItemScreens(): void {
    setIsItemRemoved(true);
    navigation.pop(ITEM_SCREEN_COUNT);
  }

  return (
    <Screen>
      <ItemView itemId={route.params.itemId} fallbackTitle={title}>
        {(item, session) => (
          <>
            <ScreenHeader title={title} action={<RemoveItemButton item={item} onRemoved={closeItemScreens} />} />
            <ItemForm
              initialFields={item}
              isExpectedHidden={isExpectedHidden(session)}
              isItemRemoved={isItemRemoved}
              submitLabel={t('countList.form.save')}
              saveFields={(fields) => editManualItem(context, item.id, fields)}
              onSaved={() => navigation.goBack()}
              onOpenDuplicate={(duplicate) => navigation.popTo('ItemDetail', { itemId: duplicate.id })}
            />
          </>
        )}
      </ItemView>
    </Screen>
  );
}
