import type { QuantityColumn } from '../../domain/importMapping';
import { normalizeText, splitWords } from '../../domain/text';
import { getHeaderRank } from './headerSynonyms';
import { isUnitName } from './unitNames';

// The capture groups are the quantity header and its qualifier.
const LOCATION_HEADER_PATTERNS = [/^(.+?) ?\[(.+)\]$/, /^(current quantity) (.+)$/i, /^(inventory)_(.+)$/i];
// In these forms the qualifier can also be a remark, as in "Quantity (required)".
const REMARK_HEADER_PATTERNS = [/^(.+?) ?\((.+)\)$/, /^(.+?)(?: [-–@] |: | at )(.+)$/];

// With one of these words, a qualifier names another figure or a period instead of a location.
const OTHER_FIGURE_WORDS = splitWords(`
  new old previous last opening counted count actual physical reserved committed allocated incoming outgoing
  ordered order sold received damaged forecast available min minimum max maximum alert reorder safety target value
  cost price total all difference variance policy tracker management id status date quantity qty level
  valor valeur wert valore waarde minimo maximo reservado reserve reserviert`);
const OTHER_FIGURE_PATTERN = new RegExp(`\\b(?:${OTHER_FIGURE_WORDS.join('|')})\\b|^(?:in|out)$|[$€£%]`);
const PERIOD_PATTERN =
  /\b20\d\d\b|\d[/.]\d+[/.]\d|^(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?|q[1-4]|week \d+)$/;

interface QuantityCandidate extends QuantityColumn {
  rank: number;
}

/** Returns the columns whose header names a stock quantity, best first. */
export function listQuantityCandidates(headers: readonly string[]): QuantityCandidate[] {
  return headers
    .map(parseQuantityHeader)
    .filter((candidate) => candidate !== null)
    .sort((first, second) => first.rank - second.rank);
}

function parseQuantityHeader(header: string): QuantityCandidate | null {
  const plainRank = getHeaderRank('expectedQty', header);
  if (plainRank !== undefined) return { header, locationName: null, rank: plainRank };

  for (const pattern of [...LOCATION_HEADER_PATTERNS, ...REMARK_HEADER_PATTERNS]) {
    const [, baseHeader = '', qualifier = ''] = pattern.exec(header) ?? [];
    const rank = getHeaderRank('expectedQty', baseHeader);
    if (rank === undefined) continue;

    const locationName = qualifier.replaceAll('_', ' ').trim();
    const words = normalizeText(locationName);
    if (OTHER_FIGURE_PATTERN.test(words)) return null;
    const isLocation = words !== '' && !isUnitName(words) && !PERIOD_PATTERN.test(words) && !words.startsWith('#');
    return { header, locationName: isLocation ? locationName : null, rank };
  }
  return null;
}

/** Selects one column per location if the file has several, and otherwise the best single column. */
export function selectQuantityColumns(headers: readonly string[]): QuantityColumn[] {
  const candidates = listQuantityCandidates(headers);
  const locationRank = candidates.find(({ locationName }) => locationName !== null)?.rank;
  const locationHeaders = candidates
    .filter(({ locationName, rank }) => locationName !== null && rank === locationRank)
    .map(({ header }) => header);
  const hasPlainColumn = candidates.some(({ locationName }) => locationName === null);
  const usesLocations = locationHeaders.length > 1 && (!hasPlainColumn || locationHeaders.every(isLocationHeader));
  return toQuantityColumns(usesLocations ? locationHeaders : candidates.slice(0, 1).map(({ header }) => header));
}

/** With several headers, each column is a location. A single one is a location only if its form says so. */
export function toQuantityColumns(headers: readonly string[]): QuantityColumn[] {
  return headers.map((header) => {
    const locationName = parseQuantityHeader(header)?.locationName ?? null;
    if (headers.length > 1) return { header, locationName: locationName ?? header };
    return { header, locationName: isLocationHeader(header) ? locationName : null };
  });
}

function isLocationHeader(header: string): boolean {
  return LOCATION_HEADER_PATTERNS.some((pattern) => pattern.test(header));
}
