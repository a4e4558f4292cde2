import { COMPARISON_COLUMNS, formatComparison } from '../../../domain/comparison';
import { EMPTY_VALUE } from '../../../domain/formatters';
import type { Item } from '../../../domain/item';
import { getCountStatus } from '../../../domain/variance';
import { markup, type Markup } from './markup';
import type { ReportData } from './reportData';

export function renderItemColumnLabels({ t, valueSummary }: ReportData): Markup {
  return markup`
    <div class="columns table-header">
      <div class="wide">${t('variance.columns.item')}</div>
      <div class="status">${t('variance.columns.status')}</div>
      ${COMPARISON_COLUMNS.map((column) => markup`<div class="number">${t(`variance.columns.${column}`)}</div>`)}
      ${valueSummary && markup`<div class="number value">${t('variance.columns.value')}</div>`}
    </div>`;
}

// <bdi> keeps right-to-left user text from reordering the text around it.
export function renderItemRow(data: ReportData, item: Item): Markup {
  const { t, formatters, valueSummary } = data;
  const status = getCountStatus(item);
  const comparison = formatComparison(item, formatters);
  return markup`
    <div class="row ${status}">
      <div class="columns">
        <div class="wide">
          <b><bdi>${item.name}</bdi></b>
          <div class="details">${renderDetails(data, item)}</div>
        </div>
        <div class="status"><span class="badge">${t(`variance.statuses.${status}`)}</span></div>
        ${COMPARISON_COLUMNS.map((column) => markup`<div class="number">${comparison[column]}</div>`)}
        ${valueSummary && markup`<div class="number value">${formatters.formatVarianceValue(item) ?? EMPTY_VALUE}</div>`}
      </div>
      ${item.varianceReason && renderRemark(t('reports.pdf.reason'), t(`common.varianceReasons.${item.varianceReason}`))}
      ${item.note !== '' && renderRemark(t('reports.pdf.note'), item.note)}
    </div>`;
}

function renderDetails({ t, formatters }: ReportData, { sku, locationName, unit, unitCost }: Item): Markup[] {
  const costText = unitCost === null ? null : t('reports.pdf.unitCost', { cost: formatters.formatUnitCost(unitCost) });
  return [sku, locationName, unit, costText]
    .filter(Boolean)
    .map((detail, index) => markup`${index > 0 && ' · '}<bdi>${detail}</bdi>`);
}

function renderRemark(label: string, text: string): Markup {
  return markup`<div class="details"><b>${label}</b> <bdi class="note">${text}</bdi></div>`;
}
