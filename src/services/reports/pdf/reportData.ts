import type { TFunction } from 'i18next';

import type { SqlReader } from '../../../database/database';
import { getSession } from '../../../database/sessions';
import { getSessionTotals, listLocationTotals } from '../../../database/totals';
import { getValueTotals } from '../../../database/valueTotals';
import type { StandardFilter } from '../../../domain/filters';
import { createFormatters, type Formatters } from '../../../domain/formatters';
import { getValueSummary, type ValueSummary } from '../../../domain/money';
import { createMoneyFormatters, type MoneyFormatters } from '../../../domain/moneyFormatters';
import { listReportSections, type ReportSection } from '../../../domain/report';
import type { CountSession } from '../../../domain/session';
import type { LocationTotals, StatusTotals } from '../../../domain/summary';
import type { Timestamp } from '../../../domain/time';
import { createI18n } from '../../../locales/i18n';
import type { ServiceContext } from '../../context';

/** Everything that the PDF templates need, except the items. */
export interface ReportData {
  session: CountSession;
  totals: StatusTotals;
  locations: LocationTotals[];
  valueSummary: ValueSummary | null;
  sections: ReportSection[];
  createdAt: Timestamp;
  t: TFunction;
  formatters: Formatters & MoneyFormatters;
}

export async function loadReportData(
  reader: SqlReader,
  { clock, locale: { languageTag } }: ServiceContext,
  sessionId: string,
  filter: StandardFilter,
): Promise<ReportData> {
  const session = await getSession(reader, sessionId);
  const totals = await getSessionTotals(reader, sessionId);
  return {
    session,
    totals,
    locations: await listLocationTotals(reader, sessionId),
    valueSummary: getValueSummary(await getValueTotals(reader, sessionId), session.currencyCode),
    sections: listReportSections({ filter, format: 'pdf' }, totals),
    createdAt: clock.getTime(),
    t: createI18n(languageTag).t,
    formatters: { ...createFormatters(languageTag), ...createMoneyFormatters(languageTag, session.currencyCode) },
  };
}
