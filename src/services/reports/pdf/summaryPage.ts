import type { ValueSummary } from '../../../domain/money';
import { SUMMARY_FIGURES } from '../../../domain/report';
import { getAccuracyPercent, getCompletionPercent, getItemCount } from '../../../domain/summary';
import { ASCENDING_SEVERITIES } from '../../../domain/variance';
import { getSeverityRange } from '../../../locales/severityRange';
import { renderLocationSummary } from './locationTable';
import { markup, type Markup } from './markup';
import type { ReportData } from './reportData';

// A severity with any items stays visible however small its share is.
const MIN_BAR_PERCENT = 0.6;
// Four longer amounts fit across the page only in a smaller font.
const MAX_AMOUNT_LENGTH = 16;

/** The executive summary. It covers the whole session, whichever filter the report has. */
export function renderSummaryPage(data: ReportData): Markup {
  return markup`
    <div class="results">
      ${renderTitle(data)}
      ${renderFigures(data)}
      ${renderSeverityChart(data)}
      ${data.valueSummary && renderValueSummary(data, data.valueSummary)}
      ${renderLocationSummary(data)}
    </div>
    ${renderSignOff(data)}`;
}

function renderTitle({ t, formatters, session, sections, createdAt }: ReportData): Markup {
  const startDate = formatters.formatDate(session.createdAt);
  const period =
    session.completedAt === null
      ? t('reports.pdf.unfinishedPeriod', { startDate })
      : t('reports.pdf.finishedPeriod', { startDate, endDate: formatters.formatDate(session.completedAt) });
  const sectionTitles = sections.map(({ filter, itemCount }) => t(`reports.sections.${filter}`, { itemCount }));
  return markup`
    <div class="columns centered masthead">
      <b class="brand">${t('common.appName')}</b>
      <div class="wide overline muted">${t('reports.pdf.title')}</div>
      <div class="muted">${formatters.formatDateTime(createdAt)}</div>
    </div>
    <h1><bdi>${session.name}</bdi></h1>
    <p class="muted">${period} · ${t('reports.pdf.contents', { sectionTitles: sectionTitles.join(', ') })}</p>`;
}

function renderFigures({ t, formatters: { formatInteger, formatPercent }, totals }: ReportData): Markup {
  const itemCounts = {
    totalCount: getItemCount(totals, 'all'),
    countedCount: getItemCount(totals, 'counted'),
    matchingCount: getItemCount(totals, 'matching'),
  };
  const renderRate = (rate: 'completion' | 'accuracy', percent: number | null): Markup => markup`
    <div class="card banner columns centered">
      <div class="wide">
        <div class="overline brand">${t(`common.metrics.${rate}`)}</div>
        <div class="muted">${t(`reports.pdf.rateDetails.${rate}`, itemCounts)}</div>
      </div>
      <b>${formatPercent(percent)}</b>
    </div>`;
  const cards = SUMMARY_FIGURES.map((filter) =>
    renderCard(t(`common.metrics.${filter}`), formatInteger(getItemCount(totals, filter))),
  );
  return markup`
    <section>
      <h2>${t('reports.pdf.summaryTitle')}</h2>
      <div class="columns">
        ${renderRate('completion', getCompletionPercent(totals))}
        ${renderRate('accuracy', getAccuracyPercent(totals))}
      </div>
      <div class="columns">${cards}</div>
    </section>`;
}

function renderSeverityChart({ t, formatters, totals }: ReportData): Markup {
  const countedItemCount = getItemCount(totals, 'counted');
  const rows = ASCENDING_SEVERITIES.map((severity) => {
    const itemCount = totals[severity];
    const barPercent = itemCount === 0 ? 0 : Math.max((itemCount * 100) / countedItemCount, MIN_BAR_PERCENT);
    return markup`
      <div class="columns centered chart-row ${severity}">
        <div class="chart-label">
          <b>${t(`variance.statuses.${severity}`)}</b> <span class="muted">${getSeverityRange(t, severity)}</span>
        </div>
        <div class="wide track"><div class="bar" style="width: ${barPercent}%"></div></div>
        <b class="number">${formatters.formatInteger(itemCount)}</b>
      </div>`;
  });
  return markup`<section><h2>${t('reports.pdf.chartTitle')}</h2>${rows}</section>`;
}

function renderValueSummary({ t, formatters, session }: ReportData, summary: ValueSummary): Markup {
  const figures = [
    { label: t('variance.value.shortage'), amount: formatters.formatSignedMoney(summary.shortage) },
    { label: t('variance.value.surplus'), amount: formatters.formatSignedMoney(summary.surplus) },
    { label: t('variance.value.net'), amount: formatters.formatSignedMoney(summary.net) },
    { label: t('variance.value.counted'), amount: formatters.formatMoney(summary.counted) },
  ];
  const hasLongAmount = figures.some(({ amount }) => amount.length > MAX_AMOUNT_LENGTH);
  return markup`
    <section class="${hasLongAmount && 'long-amounts'}">
      <h2>${t('variance.value.title')}</h2>
      <div class="columns">${figures.map(({ label, amount }) => renderCard(label, amount))}</div>
      <p class="footnote">
        ${t('reports.pdf.valueBasis', { currencyCode: session.currencyCode })}
        ${summary.uncostedItemCount > 0 && t('variance.value.uncosted', { count: summary.uncostedItemCount })}
      </p>
    </section>`;
}

function renderSignOff({ t }: ReportData): Markup {
  const renderLines = (role: string): Markup => markup`
    <div class="columns muted">
      <div class="wide signature">${role}</div>
      <div class="wide signature">${t('reports.pdf.signature')}</div>
      <div class="wide signature">${t('reports.pdf.date')}</div>
    </div>`;
  return markup`<section>${[t('reports.pdf.countedBy'), t('reports.pdf.approvedBy')].map(renderLines)}</section>`;
}

function renderCard(label: string, value: string): Markup {
  return markup`<div class="card"><span class="muted">${label}</span><b>${value}</b></div>`;
}
