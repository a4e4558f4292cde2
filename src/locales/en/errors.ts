import type { ErrorCode } from '../../domain/errors';

/** Each sentence says what happened and what to do next. */
export const errors: Record<ErrorCode, string> = {
  // General
  unexpected: 'Something went wrong. Your saved counts are safe. Please try again.',
  cancelled: 'Cancelled. Nothing was changed.',
  storage_full: 'Your phone is out of storage, so this was not saved. Free up some space and try again.',
  // Database
  database_key_missing:
    "The key that unlocks your counts isn't on this phone. This can happen after restoring from a backup. Unlock the phone and retry.",
  database_unreadable: "Your saved counts can't be unlocked or read. Restart the phone and retry.",
  database_too_new: 'Your counts were saved by a newer version of ShelfTally. Update the app to open them.',
  deletion_incomplete: "Some of your data couldn't be deleted. Choose Start again to finish deleting it.",
  encryption_unavailable: "This copy of ShelfTally can't encrypt your counts. Update the app and retry.",
  // Sessions
  session_not_found: 'This count no longer exists. Choose another one.',
  session_archived: "This count is archived, so it can't be changed.",
  session_action_unavailable: "That isn't possible at this stage of the count. Nothing was changed.",
  // Items
  item_not_found: 'This item is no longer in the count.',
  item_not_editable: 'Only items added by hand can be changed here. Import your list again to update this one.',
  // Counting
  quantity_out_of_range: 'A count must be zero or more and below ten million, so this was not saved.',
  undo_outdated: "This item has been counted again since, so that change can't be undone.",
  // Sharing
  sharing_unavailable: "This phone can't share files right now. Check its restrictions and try again.",
  // Subscription
  nothing_to_restore: 'No subscription to restore. Check that you are signed in to the store account you paid with.',
  store_refused: 'The store declined this, so nothing has changed. Check your store account and try again.',
  store_timeout: "The store is slow to answer. If you've paid, Premium will unlock by itself. Otherwise, try again.",
  store_unavailable: "The store can't be reached. Check your connection and try again.",
};
