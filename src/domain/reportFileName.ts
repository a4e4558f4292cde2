import type { ReportSelection } from './report';
import type { Timestamp } from './time';

// An allow-list. expo-file-system leaves [, ], | and ^ unencoded in a file URI, and Android then rejects the URI.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
// A file name holds 255 bytes, and a code point takes up to 4.
const MAX_NAME_LENGTH = 50;
const DEFAULT_NAME = 'ShelfTally';

/** "January-stocktake_2027-01-09.csv", or "January-stocktake_critical_2027-01-09.pdf" with a filter. */
export function getReportFileName(
  sessionName: string,
  { filter, format }: ReportSelection,
  createdAt: Timestamp,
): string {
  const truncatedName = Array.from(sessionName.trim()).slice(0, MAX_NAME_LENGTH).join('');
  const name = truncatedName.match(WORD_PATTERN)?.join('-') ?? DEFAULT_NAME;
  const filterSuffix = filter === 'all' ? '' : `_${filter}`;
  return `${name}${filterSuffix}_${formatLocalIsoDate(createdAt)}.${format}`;
}

function formatLocalIsoDate(timestamp: Timestamp): string {
  const date = new Date(timestamp);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}
