export type ErrorCode =
  // General
  | 'unexpected'
  | 'cancelled'
  | 'storage_full'
  // Database
  | 'database_key_missing'
  | 'database_unreadable'
  | 'database_too_new'
  | 'deletion_incomplete'
  | 'encryption_unavailable'
  // Sessions
  | 'session_not_found'
  | 'session_archived'
  | 'session_action_unavailable'
  // Items
  | 'item_not_found'
  | 'item_not_editable'
  // Counting
  | 'quantity_out_of_range'
  | 'undo_outdated'
  // Import
  | 'file_too_large'
  | 'workbook_too_large'
  | 'file_too_many_rows'
  | 'file_too_many_columns'
  | 'file_password_protected'
  | 'file_unreadable'
  | 'file_empty'
  | 'file_unclosed_quote'
  | 'backup_too_new'
  | 'backup_column_missing'
  | 'backup_session_missing'
  | 'backup_several_sessions'
  | 'backup_value_invalid'
  | 'backup_value_truncated'
  | 'combine_not_backup'
  | 'combine_same_session'
  | 'combine_file_outdated'
  // ERP
  | 'server_unreachable'
  | 'server_timeout'
  | 'erp_unavailable'
  | 'erp_not_odoo'
  | 'erp_redirected'
  | 'erp_version_unsupported'
  | 'erp_database_unknown'
  | 'erp_key_rejected'
  | 'erp_login_mismatch'
  | 'erp_rights_missing'
  | 'erp_inventory_missing'
  | 'erp_refused'
  | 'erp_not_connected'
  | 'erp_other_server'
  | 'erp_locations_missing'
  | 'erp_no_products'
  | 'erp_too_many_items'
  | 'erp_too_many_stocked_items'
  | 'erp_conflict_outdated'
  | 'erp_sync_running'
  // Reports
  | 'report_empty'
  | 'report_hidden'
  | 'report_file_missing'
  | 'print_failed'
  // Sharing
  | 'sharing_unavailable'
  // Subscription
  | 'nothing_to_restore'
  | 'store_refused'
  | 'store_timeout'
  | 'store_unavailable';

/** The values that the user-facing sentence of an error code interpolates. */
type ErrorParameters = Record<string, string | number>;

interface AppErrorOptions extends ErrorOptions {
  parameters?: ErrorParameters;
}

/** `message` is technical. The UI shows the sentence that `locales/` holds for `code`. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.parameters = options.parameters ?? {};
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
