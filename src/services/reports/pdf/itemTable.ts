import { COMPARISON_COLUMNS, formatComparison, type ComparisonColumn } from '../../../domain/comparison';
import { EMPTY_VALUE } from '../../../domain/formatters';
import type { Item } from '../../../domain/item';
import { getCountStatus } from '../../../domain/variance';
import { markup, type Markup } from './markup';
import type { ReportData } from './reportData';
import type { ReportTable } from './reportTable';

// In CSS pixels.
const MIN_COLUMN_WIDTH = 60;
const CHARACTER_WIDTH = 6.4;

type ColumnName = ComparisonColumn | 'value';
type Figures = Record<ColumnName, string>;

interface Column {
  name: ColumnName;
  width: number;
}

/** Each number column is as wide as its longest figure, so no figure wraps or moves under another label. */
export function renderItemTable(data: ReportData, items: readonly Item[]): ReportTable {
  const rows = items.map((item) => ({ item, figures: formatFigures(data, item) }));
  const columnNames: readonly ColumnName[] = data.valueSummary ? [...COMPARISON_COLUMNS, 'value'] : COMPARISON_COLUMNS;
  const columns = columnNames.map((name): Column => {
    const maxLength = Math.max(...rows.map(({ figures }) => figures[name].length));
    return { name, width: Math.max(Math.ceil(maxLength * CHARACTER_WIDTH), MIN_COLUMN_WIDTH) };
  });
  return {
    columnLabels: renderColumnLabels(data, columns),
    rows: rows.map(({ item, figures }) => {
      const numberCells = renderCells(columns, (name) => figures[name]);
      return renderRow(data, item, numberCells);
    }),
  };
}

function formatFigures({ formatters }: ReportData, item: Item): Figures {
  return { ...formatComparison(item, formatters), value: formatters.formatVarianceValue(item) ?? EMPTY_VALUE };
}

function renderCells(columns: readonly Column[], getText: (name: ColumnName) => string): Markup[] {
  return columns.map(
    ({ name, width }) => markup`<div class="number" style="min-width: ${width}px">${getText(name)}</div>`,
  );
}

function renderColumnLabels({ t }: ReportData, columns: readonly Column[]): Markup {
  return markup`
    <div class="columns table-header">
      <div class="wide truncated">${t('variance.columns.item')}</div>
      <div class="status">${t('variance.columns.status')}</div>
      ${renderCells(columns, (name) => t(`variance.columns.${name}`))}
    </div>`;
}

// <bdi> keeps right-to-left user text from reordering the text around it.
function renderRow(data: ReportData, item: Item, numberCells: Markup[]): Markup {
  const { t } = data;
  const status = getCountStatus(item);
  const reason = item.varianceReason && t(`common.varianceReasons.${item.varianceReason}`);
  return markup`
    <div class="row ${status}">
      <div class="columns wrapping">
        <div class="wide">
          <b><bdi>${item.name}</bdi></b>
          <div class="details">${renderDetails(data, item)}</div>
        </div>
        <div class="columns">
          <div class="status"><span class="badge">${t(`variance.statuses.${status}`)}</span></div>
          ${numberCells}
        </div>
      </div>
      ${reason && renderRemark(t('reports.pdf.reason'), reason)}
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
