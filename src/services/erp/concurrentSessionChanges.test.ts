import { createErpSession } from '../../../test/support/erpSession';
import { getErrorCode } from '../../domain/errors';
import { archiveSession } from '../sessions/changeSession';
import { removeSession } from '../sessions/removeSession';

describe('during an upload', () => {
  it('refuses archiving, which would leave applied items marked as queued', async () => {
    const erp = await createErpSession({ counts: [7, 8] });
    const onArchiveError = jest.fn(getErrorCode);
    erp.runDuringNextWrite(() => archiveSession(erp.context, erp.sessionId).catch(onArchiveError));

    await erp.uploadCounts('apply');

    expect(onArchiveError).toHaveReturnedWith('erp_sync_running');
    expect(await erp.listSyncStates()).toEqual(['applied', 'applied']);
  });

  it('sends no further count after the session is deleted', async () => {
    const erp = await createErpSession({ counts: [7, 8] });
    erp.runDuringNextWrite(() => removeSession(erp.context, erp.sessionId));

    await expect(erp.uploadCounts('apply')).rejects.toMatchObject({ code: 'session_not_found' });

    expect([1, 2].map(erp.getStock)).toEqual([7, 10]);
  });

  it('sends no further count after the database is closed, as by Delete all data', async () => {
    const erp = await createErpSession({ counts: [7, 8] });
    erp.runDuringNextWrite(erp.context.database.close);

    await expect(erp.uploadCounts('apply')).rejects.toThrow();

    expect([1, 2].map(erp.getStock)).toEqual([7, 10]);
  });
});
