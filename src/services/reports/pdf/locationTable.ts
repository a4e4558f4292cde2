import type { ItemFilter } from '../../../domain/filters';
import { getAccuracyPercent, getCompletionPercent, getItemCount, type LocationTotals } from '../../../domain/summary';
import { markup, type Markup } from './markup';
import type { ReportData } from './reportData';
import type { ReportTable } from './reportTable';

const SUMMARY_LINE_COUNT = 12;
const CHARACTERS_PER_LINE = 32;

const ITEM_COUNT_COLUMNS = ['all', 'counted', 'variance', 'critical'] as const satisfies ItemFilter[];

/** True when page one cannot hold every location. The report then ends with a table of all of them. */
export function hasLocationAppendix({ locations }: ReportData): boolean {
  return locations.length > getSummaryCapacity(locations);
}

export function renderLocationTable(data: ReportData, locations: readonly LocationTotals[]): ReportTable {
  return { columnLabels: renderColumnLabels(data), rows: locations.map((location) => renderRow(data, location)) };
}

/** The table on page one. Returns `null` when no item has a location. */
export function renderLocationSummary(data: ReportData): Markup | null {
  const { t, locations } = data;
  if (locations.every(({ locationName }) => locationName === null)) return null;

  const isTruncated = hasLocationAppendix(data);
  const shownLocations = isTruncated
    ? sortByVarianceCount(locations).slice(0, getSummaryCapacity(locations))
    : locations;
  const { columnLabels, rows } = renderLocationTable(data, shownLocations);
  const footnote = t('reports.pdf.moreLocations', { totalCount: locations.length });
  return markup`
    <section>
      <h2>${t('reports.pdf.locationsTitle')}</h2>
      ${columnLabels}
      ${rows}
      ${isTruncated && markup`<p class="footnote">${footnote}</p>`}
    </section>`;
}

/** The number of rows that fit page one if each wraps like the longest name. */
function getSummaryCapacity(locations: readonly LocationTotals[]): number {
  const maxLength = locations.reduce((length, { locationName }) => Math.max(length, locationName?.length ?? 0), 1);
  const linesPerRow = Math.ceil(maxLength / CHARACTERS_PER_LINE);
  return Math.max(Math.floor(SUMMARY_LINE_COUNT / linesPerRow), 1);
}

function sortByVarianceCount(locations: readonly LocationTotals[]): LocationTotals[] {
  return [...locations].sort((first, second) => getItemCount(second, 'variance') - getItemCount(first, 'variance'));
}

function renderColumnLabels({ t }: ReportData): Markup {
  return markup`
    <div class="columns table-header">
      <div class="wide">${t('reports.pdf.location')}</div>
      ${ITEM_COUNT_COLUMNS.map((filter) => markup`<div class="number">${t(`common.metrics.${filter}`)}</div>`)}
      <div class="number completion">${t('common.metrics.completion')}</div>
      <div class="number">${t('common.metrics.accuracy')}</div>
    </div>`;
}

function renderRow({ t, formatters }: ReportData, location: LocationTotals): Markup {
  const itemCounts = ITEM_COUNT_COLUMNS.map((filter) => formatters.formatInteger(getItemCount(location, filter)));
  return markup`
    <div class="row location-row">
      <div class="columns">
        <div class="wide"><bdi>${location.locationName ?? t('common.noLocation')}</bdi></div>
        ${itemCounts.map((itemCount) => markup`<div class="number">${itemCount}</div>`)}
        <div class="number completion">${formatters.formatPercent(getCompletionPercent(location))}</div>
        <div class="number">${formatters.formatPercent(getAccuracyPercent(location))}</div>
      </div>
    </div>`;
}
