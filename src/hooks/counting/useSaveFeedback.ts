import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { undoItemChange, type SavedChange } from '../../services/counting/itemChanges';
import { showSnackbar } from '../../store/snackbarStore';
import { updateCachedItem } from '../items/itemCache';
import { useAppContext } from '../useAppContext';
import { useFormatters } from '../useFormatters';
import { useShowError } from '../useShowError';

interface SaveFeedback {
  /** "Saved 38" */
  getSummary: (savedChange: SavedChange) => string;
  /** "Saved 38 · Olive oil" */
  getMessage: (savedChange: SavedChange) => string;
  undoChange: (savedChange: SavedChange, onUndone: (message: string) => void) => void;
  showUndoSnackbar: (savedChange: SavedChange, text: string) => void;
}

/** Describes a save and undoes it. The functions keep working after the calling screen has closed. */
export function useSaveFeedback(): SaveFeedback {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const context = useAppContext();
  const queryClient = useQueryClient();
  const showError = useShowError();

  function getSummary({ event }: SavedChange): string {
    if (event === null) return t('itemDetail.saved.note');
    if (event.newQty === null) return t('itemDetail.saved.reset');
    return t('itemDetail.saved.count', { quantity: formatQuantity(event.newQty) });
  }

  function getMessage(savedChange: SavedChange): string {
    return t('itemDetail.saved.message', { summary: getSummary(savedChange), name: savedChange.item.name });
  }

  function undoChange(savedChange: SavedChange, onUndone: (message: string) => void): void {
    undoItemChange(context, savedChange).then(({ item }) => {
      context.haptics.playHaptic('success');
      updateCachedItem(queryClient, item);
      onUndone(t('itemDetail.saved.undone', { name: item.name }));
    }, showError);
  }

  function showUndoSnackbar(savedChange: SavedChange, text: string): void {
    const onPress = (): void => undoChange(savedChange, (message) => showSnackbar({ kind: 'success', text: message }));
    showSnackbar({ kind: 'success', text, action: { label: t('common.undo'), onPress } });
  }

  return { getSummary, getMessage, undoChange, showUndoSnackbar };
}
