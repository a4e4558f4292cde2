import { createConflict, createErpSession, type ErpTestSession } from '../../../test/support/erpSession';
import { readBackup } from '../../../test/support/importServices';
import { createTestContext } from '../../../test/support/testSession';
import { findActiveSessionId } from '../../database/sessions';
import { buildCsv } from '../backup/buildCsv';
import { restoreBackup } from '../backup/restoreBackup';
import { testAndSaveConnection } from './connection';
import type { SyncRequest } from './queueItems';
import { syncSession } from './syncSession';

async function syncFromAnotherPhone(erp: ErpTestSession, request: SyncRequest) {
  const context = { ...(await createTestContext()), httpClient: erp.httpClient };
  await restoreBackup(context, await readBackup(await buildCsv(erp.context, erp.sessionId, 'all')));
  await testAndSaveConnection(context, erp.credentials);
  return syncSession(context, (await findActiveSessionId(context.database)) ?? '', request);
}

describe('the CSV backup of an ERP session', () => {
  it('contains the server URL', async () => {
    const { context, credentials, sessionId } = await createErpSession();

    expect(await buildCsv(context, sessionId, 'all')).toContain(credentials.url);
  });

  it('omits the API key', async () => {
    const { context, credentials, sessionId } = await createErpSession();

    expect(await buildCsv(context, sessionId, 'all')).not.toContain(credentials.apiKey);
  });

  it('lets another phone recover an apply whose response was lost', async () => {
    const erp = await createErpSession({ counts: [7] });
    erp.odoo.switches.network = 'drop_write_responses';
    await expect(erp.uploadCounts('apply')).rejects.toThrow();
    erp.odoo.switches.network = 'online';
    erp.shipStock(1, -3);

    expect(await syncFromAnotherPhone(erp, { type: 'sync' })).toEqual({ syncedCount: 1, failedCount: 0 });
    expect(erp.getStock(1)).toBe(10);
  });

  it('keeps the baseline and the movement offset', async () => {
    const erp = await createConflict();
    await erp.resolveConflict(1, 'keep_difference');
    await erp.saveCount(1, 8, 'correction');

    await syncFromAnotherPhone(erp, { type: 'upload', mode: 'apply' });

    expect(erp.getStock(1)).toBe(4);
  });
});
