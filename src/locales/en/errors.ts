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
  // Import
  file_too_large:
    "This file is larger than {{maxMegabytes}} MB. Remove the columns you don't need or split it, then try again.",
  workbook_too_large: 'This workbook is too large to open on a phone. Save the sheet you need as CSV, then try again.',
  file_too_many_rows:
    'This file has more than {{maxRowCount, number}} rows. Split it, or delete any empty rows below the list.',
  file_too_many_columns:
    'This file has more than {{maxColumnCount, number}} columns. Delete the columns to the right of the list.',
  file_password_protected: 'This file is protected with a password. Save a copy without one, then try again.',
  file_unreadable: "This file is damaged or isn't a spreadsheet. Export it again as .xlsx, .xls or .csv.",
  file_empty: 'This file is empty. It needs a row of headings and at least one item below it.',
  file_unclosed_quote:
    'Row {{rowNumber}} has a quotation mark that is never closed, which hides the rows after it. Remove it and try again.',
  backup_too_new: 'This file was exported by a newer version of ShelfTally. Update the app to open it.',
  backup_column_missing: 'The “{{header}}” column was removed from this ShelfTally export. Use the original file.',
  backup_session_missing:
    'The first item row, which also describes the count, was removed from this ShelfTally export. Use the original file.',
  backup_several_sessions:
    'This file holds several ShelfTally exports pasted together. Use the original files, one at a time.',
  backup_value_invalid:
    "Row {{rowNumber}} of this ShelfTally export has “{{cellText}}” under {{header}}, which can't be read. Correct it or use the original file.",
  backup_value_truncated:
    'A spreadsheet program shortened the {{header}} in row {{rowNumber}} to “{{cellText}}”. Use the original file.',
  combine_not_backup: "This isn't a ShelfTally export. On the other phone, open Reports and share the CSV.",
  combine_same_session: 'This file was exported from this same count. Choose the file from the other phone.',
  combine_file_outdated: 'You have already combined a newer file from that phone, so this one is out of date.',
  // ERP
  server_unreachable: "The server can't be reached. Check your internet connection and the server address.",
  server_timeout: "The server didn't answer within 30 seconds. Check your connection and try again.",
  erp_unavailable: 'Odoo is busy or restarting. Wait a minute and try again.',
  erp_not_odoo: "The answer didn't come from Odoo. Check the server address, or sign in to your Wi-Fi first.",
  erp_redirected: 'This address forwards to another one. Open Odoo in your browser and enter the address shown there.',
  erp_version_unsupported: "This Odoo version isn't supported. ShelfTally works with Odoo 15 to 20.",
  erp_database_unknown: 'This server has no database with that name. Check its spelling.',
  erp_key_rejected: "Odoo didn't accept the login or API key. The key may have expired, so create a new one.",
  erp_login_mismatch: 'This API key belongs to another Odoo user. Check the login.',
  erp_rights_missing:
    "This Odoo user needs the Inventory “User” right and access to the warehouse's company. Ask your Odoo administrator.",
  erp_inventory_missing:
    "The Inventory app isn't installed in this database. Install it in Odoo, or check the database name.",
  erp_refused: 'Odoo refused the request: {{serverMessage}}',
  erp_not_connected: 'This phone has no API key for this server. Enter your Odoo details to continue.',
  erp_other_server: 'This count belongs to database “{{database}}” on {{host}}. Connect to it to sync.',
  erp_locations_missing: 'These locations were archived or removed in Odoo. Choose others for a new count.',
  erp_no_products: 'Odoo has no products to count there. Check that your products track inventory.',
  erp_too_many_items:
    'Every product at every location makes {{itemCount, number}} items, and a count holds up to {{maxItemCount, number}}.',
  erp_too_many_stocked_items:
    'Even the products with stock make {{itemCount, number}} items, and a count holds up to {{maxItemCount, number}}. Start a count with fewer locations.',
  erp_conflict_outdated: 'This item has changed since the upload. Upload it again.',
  erp_sync_running: 'An ERP sync is still running. Wait for it to finish, or stop it, then try again.',
  // Reports
  report_empty: 'No items match, so no report was made. Choose another filter.',
  report_hidden: 'Finish this blind count to make a report. Until then you can save a CSV backup.',
  report_file_missing: 'This report is no longer on the phone. Make a new one to share it.',
  print_failed: "The PDF couldn't be made. Try again, or share a CSV instead.",
  // Sharing
  sharing_unavailable: "This phone can't share files right now. Check its restrictions and try again.",
  // Subscription
  nothing_to_restore: 'No subscription to restore. Check that you are signed in to the store account you paid with.',
  store_refused: 'The store declined this, so nothing has changed. Check your store account and try again.',
  store_timeout: "The store is slow to answer. If you've paid, Premium will unlock by itself. Otherwise, try again.",
  store_unavailable: "The store can't be reached. Check your connection and try again.",
};
