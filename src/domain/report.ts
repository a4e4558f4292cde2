import { isPremiumFilter, type PremiumFeature } from './entitlement';
import type { StandardFilter } from './filters';
import type { ItemOrder } from './itemList';
import { isExpectedHidden, type CountSession } from './session';
import { getItemCount, type StatusTotals } from './summary';
import type { Timestamp } from './time';

export type ReportFormat = 'csv' | 'pdf';

export interface ReportSelection {
  filter: StandardFilter;
  format: ReportFormat;
}

export interface Report extends ReportSelection {
  id: string;
  sessionId: string;
  createdAt: Timestamp;
  /** Relative to the root of `FileStorage`. */
  filePath: string;
}

/** One table of items in a report. */
export interface ReportSection {
  filter: StandardFilter;
  order: ItemOrder;
  itemCount: number;
}

/** The six item counts of the executive summary. */
export const SUMMARY_FIGURES = ['all', 'counted', 'pending', 'variance', 'matching', 'critical'] as const;

export const BACKUP_SELECTION: ReportSelection = { filter: 'all', format: 'csv' };

export function isBackup({ filter, format }: ReportSelection): boolean {
  return filter === BACKUP_SELECTION.filter && format === BACKUP_SELECTION.format;
}

/** During a blind count, only the backup can be created or shared. */
export function isReportAvailable(session: CountSession, selection: ReportSelection): boolean {
  return !isExpectedHidden(session) || isBackup(selection);
}

/** Returns `null` for a report that is free. */
export function getRequiredFeature({ filter, format }: ReportSelection): PremiumFeature | null {
  if (format === 'pdf') return 'pdf';
  return isPremiumFilter(filter) ? 'filters' : null;
}

/** Returns the tables that have items, in report order. */
export function listReportSections({ filter, format }: ReportSelection, totals: StatusTotals): ReportSection[] {
  function buildSections(sectionFilter: StandardFilter, order: ItemOrder): ReportSection[] {
    const itemCount = getItemCount(totals, sectionFilter);
    return itemCount === 0 ? [] : [{ filter: sectionFilter, order, itemCount }];
  }

  if (format === 'csv') return buildSections(filter, 'file');
  if (filter === 'all') return [...buildSections('variance', 'severity'), ...buildSections('all', 'file')];
  return buildSections(filter, 'severity');
}
