import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Item } from '../../domain/item';
import type { RootScreenProps } from '../../navigation/routes';
import { findNextItem } from '../../services/counting/findNextItem';
import type { SavedChange } from '../../services/counting/itemChanges';
import { hideSnackbar, showSnackbar } from '../../store/snackbarStore';
import { useAppContext } from '../useAppContext';
import { useShowError } from '../useShowError';
import type { SaveDestination } from './useItemSave';
import { useSaveFeedback } from './useSaveFeedback';

export interface CountSequence {
  /** False when Item Detail was opened for a single item. */
  hasList: boolean;
  /** The latest "Save and next", until it is undone. */
  lastChange: SavedChange | null;
  continueAfterSave: (savedChange: SavedChange, destination: SaveDestination) => void;
  skipItem: (item: Item) => void;
  undoLastChange: (options: { shouldReopenItem: boolean }) => void;
}

/** Moves Item Detail from item to item along the route's `listQuery`. */
export function useCountSequence({ navigation, route }: RootScreenProps<'ItemDetail'>): CountSequence {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const showError = useShowError();
  const { getMessage, showUndoSnackbar, undoChange } = useSaveFeedback();
  const [lastChange, setLastChange] = useState<SavedChange | null>(null);
  const { listQuery } = route.params;

  // The user can leave while a query runs, so both navigation calls check the focus.
  function openItem(item: Item): void {
    if (navigation.isFocused()) navigation.setParams({ itemId: item.id });
  }

  function closeScreen(savedChange: SavedChange, message: string): void {
    if (navigation.isFocused()) navigation.goBack();
    showUndoSnackbar(savedChange, message);
  }

  function continueAfterSave(savedChange: SavedChange, destination: SaveDestination): void {
    const message = getMessage(savedChange);
    if (destination === 'back' || !listQuery) return closeScreen(savedChange, message);

    findNextItem(database, listQuery, savedChange.previousItem).then(
      (nextItem) => {
        if (!nextItem) return closeScreen(savedChange, t('itemDetail.saved.lastInList', { message }));
        hideSnackbar();
        AccessibilityInfo.announceForAccessibility(t('itemDetail.saved.nextItem', { message, name: nextItem.name }));
        setLastChange(savedChange);
        openItem(nextItem);
      },
      // The count is stored, so a failed lookup must not be reported as a failed save.
      () => closeScreen(savedChange, message),
    );
  }

  function skipItem(item: Item): void {
    if (!listQuery) return;
    findNextItem(database, listQuery, item).then((nextItem) => {
      if (nextItem) openItem(nextItem);
      else showSnackbar({ kind: 'warning', text: t('itemDetail.noOtherItem') });
    }, showError);
  }

  function undoLastChange({ shouldReopenItem }: { shouldReopenItem: boolean }): void {
    if (!lastChange) return;
    setLastChange(null);
    undoChange(lastChange, (message) => {
      AccessibilityInfo.announceForAccessibility(message);
      if (shouldReopenItem) openItem(lastChange.item);
    });
  }

  return { hasList: listQuery !== undefined, lastChange, continueAfterSave, skipItem, undoLastChange };
}
