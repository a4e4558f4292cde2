import type { Contribution } from '../../domain/contribution';
import type { StandardFilter } from '../../domain/filters';
import { isRecord } from '../../domain/isRecord';
import type { Item, LinkedBarcode } from '../../domain/item';
import { isQuantityInRange } from '../../domain/quantity';
import type { CountSession } from '../../domain/session';
import type { Timestamp } from '../../domain/time';

export type BackupBarcode = Pick<LinkedBarcode, 'barcode' | 'packQty'>;

export interface BackupItem extends Omit<Item, 'id' | 'sessionId' | 'position'> {
  linkedBarcodes: BackupBarcode[];
  contributions: Contribution[];
  /** The serial keys of the packs that `countedQty` includes. */
  countedSerials: string[];
}

export interface BackupSession extends Omit<CountSession, 'id' | 'updatedAt'> {
  sourceSessionId: string;
  exportedAt: Timestamp;
  filter: StandardFilter;
}

/** The content of a CSV file that the app exported. */
export interface Backup {
  session: BackupSession;
  items: BackupItem[];
}

export function isBackupBarcode(value: unknown): value is BackupBarcode {
  return isRecord(value) && typeof value.barcode === 'string' && isQuantity(value.packQty) && value.packQty !== 0;
}

export function isContribution(value: unknown): value is Contribution {
  return (
    isRecord(value) &&
    typeof value.sourceSessionId === 'string' &&
    isInteger(value.exportedAt) &&
    (value.reportedQty === null || isQuantity(value.reportedQty)) &&
    (value.includedInQty === null || isQuantity(value.includedInQty))
  );
}

export function isInteger(value: unknown): value is number {
  return Number.isSafeInteger(value);
}

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

function isQuantity(value: unknown): boolean {
  return typeof value === 'number' && isQuantityInRange(value);
}
