import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchivedItem } from '../../components/itemDetail/ArchivedItem';
import { ItemCounter } from '../../components/itemDetail/ItemCounter';
import { ItemView } from '../../components/items/ItemView';
import { FontScaleLimit } from '../../components/ui/FontScaleLimit';
import { Screen } from '../../components/ui/Screen';
import { isReadOnly } from '../../domain/session';
import { useCountSequence } from '../../hooks/counting/useCountSequence';
import type { RootScreenProps } from '../../navigation/routes';
import { hideSnackbar } from '../../store/snackbarStore';

export function ItemDetailScreen(props: RootScreenProps<'ItemDetail'>): ReactElement {
  const { t } = useTranslation();
  const sequence = useCountSequence(props);
  // The message of an earlier save would cover the Back button.
  useEffect(hideSnackbar, []);
  return (
    <Screen>
      <ItemView itemId={props.route.params.itemId} fallbackTitle={t('itemDetail.title')}>
        {(item, session) =>
          isReadOnly(session) ? (
            <ArchivedItem item={item} />
          ) : (
            <FontScaleLimit>
              <ItemCounter key={item.id} session={session} storedItem={item} sequence={sequence} />
            </FontScaleLimit>
          )
        }
      </ItemView>
    </Screen>
  );
}
