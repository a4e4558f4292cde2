import type { ItemFilter } from '../../../domain/filters';
import { getAccuracyPercent, getCompletionPercent, getItemCount, type LocationTotals } from '../../../domain/summary';
import { markup, type Markup } from './markup';
import type { ReportData } from './reportData';

/** Page one has room for this many locations. With more, the report ends with a table of all of them. */
export const MAX_SUMMARY_LOCATION_COUNT = 12;

const ITEM_COUNT_COLUMNS = ['all', 'counted', 'variance', 'critical'] as const satisfies ItemFilter[];

export function renderLocationColumnLabels({ t }: ReportData): Markup {
  return markup`
    <div class="columns table-header">
      <div class="wide">${t('reports.pdf.location')}</div>
      ${ITEM_COUNT_COLUMNS.map((filter) => markup`<div class="number">${t(`reports.figures.${filter}`)}</div>`)}
      <div class="number value">${t('reports.figures.completion')}</div>
      <div class="number">${t('reports.figures.accuracy')}</div>
    </div>`;
}

export function renderLocationRow({ t, formatters }: ReportData, location: LocationTotals): Markup {
  const itemCounts = ITEM_COUNT_COLUMNS.map((filter) => formatters.formatInteger(getItemCount(location, filter)));
  return markup`
    <div class="row location-row">
      <div class="columns">
        <div class="wide"><bdi>${location.locationName ?? t('common.noLocation')}</bdi></div>
        ${itemCounts.map((itemCount) => markup`<div class="number">${itemCount}</div>`)}
        <div class="number value">${formatters.formatPercent(getCompletionPercent(location))}</div>
        <div class="number">${formatters.formatPercent(getAccuracyPercent(location))}</div>
      </div>
    </div>`;
}

/** The table on page one. Returns `null` when no item has a location. */
export function renderLocationSummary(data: ReportData): Markup | null {
  const { t, locations } = data;
  if (locations.every(({ locationName }) => locationName === null)) return null;

  const isTruncated = locations.length > MAX_SUMMARY_LOCATION_COUNT;
  const shownLocations = isTruncated ? sortByVarianceCount(locations).slice(0, MAX_SUMMARY_LOCATION_COUNT) : locations;
  const footnote = t('reports.pdf.moreLocations', { shownCount: shownLocations.length, totalCount: locations.length });
  return markup`
    <section>
      <h2>${t('reports.pdf.locationsTitle')}</h2>
      ${renderLocationColumnLabels(data)}
      ${shownLocations.map((location) => renderLocationRow(data, location))}
      ${isTruncated && markup`<p class="footnote">${footnote}</p>`}
    </section>`;
}

function sortByVarianceCount(locations: readonly LocationTotals[]): LocationTotals[] {
  return [...locations].sort((first, second) => getItemCount(second, 'variance') - getItemCount(first, 'variance'));
}
