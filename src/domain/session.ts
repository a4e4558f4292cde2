import type { Timestamp } from './time';

export type SessionStatus = 'draft' | 'counting' | 'review' | 'archived';
export type SessionSource = 'spreadsheet' | 'erp';
export type CountMode = 'standard' | 'blind';

export interface CountSession {
  id: string;
  name: string;
  status: SessionStatus;
  source: SessionSource;
  erpLocationIds: number[];
  /** The server and database that the items' ERP ids belong to. */
  erpUrl: string | null;
  erpDatabase: string | null;
  erpLastSyncAt: Timestamp | null;
  countMode: CountMode;
  /** The ISO 4217 code of the items' `unitCost`. */
  currencyCode: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  completedAt: Timestamp | null;
}

export function isReadOnly(session: CountSession): boolean {
  return session.status === 'archived';
}

export function isFinished(session: Pick<CountSession, 'status'>): boolean {
  return session.status === 'review' || session.status === 'archived';
}

/** While this is true, nothing may reveal `expectedQty` or a value derived from it. */
export function isExpectedHidden(session: Pick<CountSession, 'countMode' | 'status'>): boolean {
  return session.countMode === 'blind' && !isFinished(session);
}
