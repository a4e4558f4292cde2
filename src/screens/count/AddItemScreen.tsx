import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemForm } from '../../components/itemForm/ItemForm';
import { ActiveSessionView } from '../../components/sessions/ActiveSessionView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { Item } from '../../domain/item';
import { isExpectedHidden } from '../../domain/session';
import { useAppContext } from '../../hooks/useAppContext';
import type { RootScreenProps } from '../../navigation/routes';
import { addManualItem } from '../../services/items/manualItems';

export function AddItemScreen({ navigation, route }: RootScreenProps<'AddItem'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const openItem = (item: Item): void => navigation.replace('ItemDetail', { itemId: item.id });
  return (
    <Screen>
      <ScreenHeader title={t('countList.form.addTitle')} />
      <ActiveSessionView fallbackHeader={null}>
        {(session) => (
          <ItemForm
            initialFields={route.params ?? {}}
            isExpectedHidden={isExpectedHidden(session)}
            submitLabel={t('countList.form.add')}
            saveFields={(fields) => addManualItem(context, session.id, fields)}
            onSaved={openItem}
            onOpenDuplicate={openItem}
          />
        )}
      </ActiveSessionView>
    </Screen>
  );
}
