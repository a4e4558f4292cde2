import { getItemPage } from '../../database/itemPages';
import { getSession } from '../../database/sessions';
import { getSessionTotals } from '../../database/totals';
import { getValueTotals } from '../../database/valueTotals';
import type { Item } from '../../domain/item';
import { getValueSummary, type ValueSummary } from '../../domain/money';
import { listReportSections, type ReportSection, type ReportSelection } from '../../domain/report';
import { getReportFileName } from '../../domain/reportFileName';
import type { StatusTotals } from '../../domain/summary';
import type { ServiceContext } from '../context';

const PREVIEW_ITEM_COUNT = 10;

export interface SectionPreview extends ReportSection {
  firstItems: Item[];
}

export interface ReportPreview {
  fileName: string;
  totals: StatusTotals;
  valueSummary: ValueSummary | null;
  sections: SectionPreview[];
}

export async function loadReportPreview(
  { database, clock }: ServiceContext,
  sessionId: string,
  selection: ReportSelection,
): Promise<ReportPreview> {
  async function loadSection(section: ReportSection): Promise<SectionPreview> {
    const { filter, order } = section;
    const page = await getItemPage(database, { sessionId, filter, order }, null, PREVIEW_ITEM_COUNT);
    return { ...section, firstItems: page.items };
  }

  const session = await getSession(database, sessionId);
  const totals = await getSessionTotals(database, sessionId);
  return {
    fileName: getReportFileName(session.name, selection, clock.getTime()),
    totals,
    valueSummary: getValueSummary(await getValueTotals(database, sessionId), session.currencyCode),
    sections: await Promise.all(listReportSections(selection, totals).map(loadSection)),
  };
}
