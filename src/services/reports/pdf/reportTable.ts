import { markup, type Markup } from './markup';
import type { ReportData } from './reportData';

export interface ReportTable {
  columnLabels: Markup;
  rows: Markup[];
}

/** The top of every page of a table: its title, the session and the column labels. */
export function renderRunningHeader(
  { session, createdAt, formatters }: ReportData,
  title: string,
  columnLabels: Markup,
): Markup {
  return markup`
    <div class="columns running-title">
      <b>${title}</b>
      <div class="wide muted truncated"><bdi>${session.name}</bdi></div>
      <div class="muted">${formatters.formatDate(createdAt)}</div>
    </div>
    ${columnLabels}`;
}
