import type { CountSession } from '../../domain/session';
import type { SyncMode } from '../../domain/syncState';
import type { SyncSummary } from '../../domain/syncSummary';
import type { ErpSync } from '../../hooks/erp/useErpSync';
import type { SavedConnection } from '../../services/erp/connection';

/** The state that the sections of the ERP Sync screen share. */
export interface SyncSectionProps {
  session: CountSession;
  connection: SavedConnection | null;
  summary: SyncSummary;
  /** The selected mode. Queued items keep their own until they are uploaded in this one. */
  mode: SyncMode;
  sync: ErpSync;
}
