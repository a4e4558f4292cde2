import type { ItemSeed } from '../../../dev/seedSession';
import { GERMAN_LOCALE, US_LOCALE } from '../../../test/support/testDependencies';
import { addTestSession, createTestContext, type TestSessionFields } from '../../../test/support/testSession';
import type { StandardFilter } from '../../domain/filters';
import { toUnitCost } from '../../domain/money';
import { toQuantity } from '../../domain/quantity';
import { buildCsv } from './buildCsv';

interface ExportOptions {
  filter?: StandardFilter;
  locale?: typeof US_LOCALE;
  session?: TestSessionFields;
}

const CRITICAL_ITEM: Partial<ItemSeed> = {
  sku: 'A',
  name: 'Box',
  expectedQty: toQuantity(50),
  countedQty: toQuantity(37.5),
};

async function exportLines(
  items: Partial<ItemSeed>[],
  { filter = 'all', locale = US_LOCALE, session }: ExportOptions = {},
) {
  const context = await createTestContext({ locale });
  const seeded = await addTestSession(context, items, session);
  return (await buildCsv(context, seeded.session.id, filter)).split('\r\n').slice(0, -1);
}

describe('buildCsv', () => {
  it('starts with a byte order mark and the readable columns', async () => {
    const [headerLine] = await exportLines([{}]);

    expect(headerLine).toMatch(
      /^\uFEFFSKU,Name,Location,Unit,Expected,Counted,Difference,Variance %,Status,Reason,Note,/,
    );
  });

  it('writes the variance, reason and cost of an item', async () => {
    const [, line] = await exportLines([
      { ...CRITICAL_ITEM, varianceReason: 'lost_or_stolen', unitCost: toUnitCost(6.45) },
    ]);

    expect(line).toContain('A,Box,,,50,37.5,-12.5,25,Critical,Lost or stolen,,2027-01-09T12:00:00.000Z,,6.45,USD,');
  });

  it('uses semicolons and decimal commas in a locale where Excel does', async () => {
    const [, line] = await exportLines([CRITICAL_ITEM], { locale: GERMAN_LOCALE });

    expect(line).toContain('A;Box;;;50;37,5;-12,5;25;Critical;');
  });

  it('omits the variance of a blind count', async () => {
    const [, line] = await exportLines([CRITICAL_ITEM], { session: { countMode: 'blind' } });

    expect(line).toContain('A,Box,,,50,37.5,,,Counted,');
  });

  it('writes only the items of the filter', async () => {
    const lines = await exportLines([{}, CRITICAL_ITEM], { filter: 'critical' });

    expect(lines.slice(1)).toEqual([expect.stringMatching(/^A,/)]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '00123', '4006381333931', '1E5', '1-2', 'MAR-1'])(
    'keeps %p as text with an apostrophe',
    async (sku) => {
      const [, line] = await exportLines([{ sku }]);

      expect(line?.split(',')[0]).toBe(`'${sku}`);
    },
  );
});
