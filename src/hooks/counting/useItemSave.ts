import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { Item } from '../../domain/item';
import { hasMovementOffset } from '../../domain/syncState';
import { saveItemChange, type ItemChange, type SavedChange } from '../../services/counting/itemChanges';
import { updateCachedItem } from '../items/itemCache';
import { useAppContext } from '../useAppContext';
import { useShowError } from '../useShowError';

/** The navigation target after a save: the previous screen or the next item. */
export type SaveDestination = 'back' | 'next';

interface SaveRequest extends ItemChange {
  destination: SaveDestination;
}

interface ItemSave {
  requestSave: (request: SaveRequest) => void;
  isSaving: boolean;
  isSaved: boolean;
  /** The item as it was before the running or finished save. */
  submittedItem: Item | undefined;
  /** A request that waits for the user to choose its `editKind`. */
  deferredRequest: SaveRequest | null;
  cancelDeferredRequest: () => void;
}

/** Saves at most once for each mount, so that a double tap cannot repeat an addition. A failed save can be retried. */
export function useItemSave(onSaved: (savedChange: SavedChange, destination: SaveDestination) => void): ItemSave {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const [deferredRequest, setDeferredRequest] = useState<SaveRequest | null>(null);
  // A ref, because the second tap can arrive before the next render.
  const isLockedRef = useRef(false);

  const mutation = useMutation<SavedChange, Error, SaveRequest>({
    mutationFn: (request) => saveItemChange(context, request),
    onSuccess: (savedChange, { destination }) => {
      context.haptics.playHaptic('success');
      updateCachedItem(queryClient, savedChange.item);
      onSaved(savedChange, destination);
    },
    onError: (error) => {
      isLockedRef.current = false;
      showError(error);
    },
  });

  function requestSave(request: SaveRequest): void {
    if (isLockedRef.current) return;
    if (isEditKindMissing(request)) {
      setDeferredRequest(request);
      return;
    }
    isLockedRef.current = true;
    setDeferredRequest(null);
    mutation.mutate(request);
  }

  return {
    requestSave,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
    submittedItem: mutation.isError ? undefined : mutation.variables?.item,
    deferredRequest,
    cancelDeferredRequest: () => setDeferredRequest(null),
  };
}

function isEditKindMissing({ item, operation, editKind }: SaveRequest): boolean {
  const hasQuantity = operation?.type === 'replace' || operation?.type === 'add';
  return hasQuantity && hasMovementOffset(item) && editKind === undefined;
}
