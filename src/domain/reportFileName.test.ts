import fc from 'fast-check';

import { BACKUP_SELECTION } from './report';
import { getReportFileName } from './reportFileName';

const LOCAL_LATE_EVENING = new Date(2027, 0, 9, 23, 59).getTime();

describe('getReportFileName', () => {
  it.each([
    ['January stocktake', 'January-stocktake'],
    ['Bay #4: 100% done? [A|B]', 'Bay-4-100-done-A-B'],
    ['../../shelftally.db', 'shelftally-db'],
    ['Crème 倉庫 गोदाम', 'Crème-倉庫-गोदाम'],
    ['❤️ ???', 'ShelfTally'],
  ])('names the session %p as %p', (sessionName, expectedName) => {
    expect(getReportFileName(sessionName, BACKUP_SELECTION, LOCAL_LATE_EVENING)).toBe(`${expectedName}_2027-01-09.csv`);
  });

  it('includes a filter other than All', () => {
    expect(getReportFileName('Cellar', { filter: 'critical', format: 'pdf' }, LOCAL_LATE_EVENING)).toBe(
      'Cellar_critical_2027-01-09.pdf',
    );
  });

  it('fits in 255 bytes', () => {
    const fileName = getReportFileName('𠮷'.repeat(200), { filter: 'variance', format: 'pdf' }, LOCAL_LATE_EVENING);

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  it('has no ASCII character that a path or a URI reserves', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii' }), (sessionName) => {
        expect(getReportFileName(sessionName, BACKUP_SELECTION, LOCAL_LATE_EVENING)).toMatch(/^\w[\w-]*\.csv$/);
      }),
    );
  });
});
