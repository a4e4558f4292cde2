import { createErpDevice, createErpSession } from '../../../test/support/erpSession';
import { startOdooServer } from '../../../test/support/odooServer';
import { saveErpConnection } from '../../database/erpConnection';
import { findSavedConnection, openSavedConnection, removeConnection, testAndSaveConnection } from './connection';

describe('the ERP connection', () => {
  it('is saved with the user id and the time of its test', async () => {
    const { context, credentials } = await createErpDevice();

    await testAndSaveConnection(context, credentials);

    expect(await findSavedConnection(context)).toMatchObject({ uid: 1, lastTestAt: context.clock.getTime() });
  });

  it('keeps its key in secure storage only', async () => {
    const { context, credentials } = await createErpDevice();

    await testAndSaveConnection(context, credentials);

    expect(await context.secureStorage.getSecret('erpApiKey')).toContain(credentials.apiKey);
    expect(JSON.stringify(await context.database.getAll('SELECT * FROM erpConnection'))).not.toContain(
      credentials.apiKey,
    );
  });

  it('keeps working after the test of other details fails', async () => {
    const { context, credentials } = await createErpSession();

    await expect(testAndSaveConnection(context, { ...credentials, apiKey: 'mistyped' })).rejects.toThrow();

    expect((await openSavedConnection(context)).uid).toBe(1);
  });

  it('uses the saved key for another test of the same URL', async () => {
    const { context, credentials } = await createErpSession();

    expect(await testAndSaveConnection(context, { ...credentials, apiKey: '' })).toMatchObject({ uid: 1 });
  });

  it('does not send the saved key to a changed URL', async () => {
    const { context } = await createErpSession();
    const otherServer = await startOdooServer();

    await expect(testAndSaveConnection(context, { ...otherServer.credentials, apiKey: '' })).rejects.toMatchObject({
      code: 'erp_not_connected',
    });
    expect(otherServer.odoo.requests).toEqual([]);
  });

  it('does not send the key when the database and secure storage name different URLs', async () => {
    const { context, credentials } = await createErpDevice();
    const connection = await testAndSaveConnection(context, credentials);
    const otherServer = await startOdooServer();
    await context.database.runTransaction((transaction) =>
      saveErpConnection(transaction, { ...connection, url: otherServer.credentials.url }),
    );

    await expect(openSavedConnection(context)).rejects.toMatchObject({ code: 'erp_not_connected' });
    expect(otherServer.odoo.requests).toEqual([]);
  });

  it('deletes its key when it is removed', async () => {
    const { context } = await createErpSession();

    await removeConnection(context);

    expect(await context.secureStorage.getSecret('erpApiKey')).toBeNull();
  });

  it('refuses to upload a session to another server', async () => {
    const erp = await createErpSession({ counts: [7] });
    const otherServer = await startOdooServer();
    await testAndSaveConnection(erp.context, otherServer.credentials);

    await expect(erp.uploadCounts('apply')).rejects.toMatchObject({ code: 'erp_other_server' });
    expect(otherServer.listWriteCalls()).toEqual([]);
  });

  it('refuses to upload a session to another database on its server', async () => {
    const erp = await createErpSession({ counts: [7] });
    erp.odoo.state.database = 'staging';
    await testAndSaveConnection(erp.context, { ...erp.credentials, database: 'staging' });

    await expect(erp.uploadCounts('apply')).rejects.toMatchObject({ code: 'erp_other_server' });
    expect(erp.listWriteCalls()).toEqual([]);
  });
});
