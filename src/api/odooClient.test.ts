import { inspect } from 'node:util';

import { getTestLogin } from '../../dev/erp/exampleServer';
import { createHtmlResponse, createJsonResponse } from '../../test/fakeOdoo/protocol';
import { SUPPORTED_VERSIONS } from '../../test/fakeOdoo/state';
import { createLoopbackClient, startOdooServer, TRANSPORT_VERSIONS } from '../../test/support/odooServer';
import { connectToOdoo } from './odooClient';

const { apiKey } = getTestLogin('manager');

function containsApiKey(value: unknown) {
  return inspect(value, { depth: null, showHidden: true }).includes(apiKey);
}

describe('connectToOdoo', () => {
  it.each(SUPPORTED_VERSIONS)('reports the version, user and precision of Odoo %i', async (majorVersion) => {
    const client = await connectToOdoo(await startOdooServer({ majorVersion }));

    expect(client).toMatchObject({ majorVersion, uid: 1, canApply: true, decimalCount: 2 });
  });

  it.each([
    [17, false],
    [18, true],
  ])('reports for an Inventory user on Odoo %i that canApply is %s', async (majorVersion, canApply) => {
    const client = await connectToOdoo(await startOdooServer({ majorVersion, login: 'counter' }));

    expect(client.canApply).toBe(canApply);
  });

  it('does not use the deprecated /jsonrpc from version 19', async () => {
    const server = await startOdooServer({ majorVersion: 19 });

    await connectToOdoo(server);

    expect(server.odoo.requests.map(({ path }) => path)).not.toContain('/jsonrpc');
  });

  it('reads the major version of an Odoo Online release', async () => {
    const server = await startOdooServer();
    server.odoo.interceptRequest = ({ path }, commitRequest) =>
      path === '/web/version' ? createJsonResponse(200, { version_info: ['saas~19', 2] }) : commitRequest();

    expect((await connectToOdoo(server)).majorVersion).toBe(19);
  });

  it('rejects a version before 15', async () => {
    const server = await startOdooServer({ majorVersion: 14 });

    await expect(connectToOdoo(server)).rejects.toMatchObject({ code: 'erp_version_unsupported' });
  });

  it('sends nothing to a URL that is not https', async () => {
    const httpClient = { sendRequest: jest.fn() };
    const credentials = { ...getTestLogin('manager'), url: 'http://erp.example.com' };

    await expect(connectToOdoo({ httpClient, credentials })).rejects.toThrow('https');
    expect(httpClient.sendRequest).not.toHaveBeenCalled();
  });

  it.each([
    ['a sign-in page', createHtmlResponse(200)],
    ['a missing page', createHtmlResponse(404)],
    ['a proxy that asks for a password', createHtmlResponse(401)],
    ['the JSON of another service', createJsonResponse(200, { status: 'ok' })],
  ])('recognizes %s as not Odoo before it sends the key', async (_name, response) => {
    const server = await startOdooServer();
    server.odoo.interceptRequest = () => response;

    await expect(connectToOdoo(server)).rejects.toMatchObject({ code: 'erp_not_odoo' });
    expect(containsApiKey(server.odoo.requests)).toBe(false);
  });

  it('reports server_timeout when no response arrives', async () => {
    const { odoo, credentials } = await startOdooServer();
    odoo.interceptRequest = () => new Promise(() => undefined);

    await expect(connectToOdoo({ credentials, httpClient: createLoopbackClient(50) })).rejects.toMatchObject({
      code: 'server_timeout',
    });
  });
});

describe.each(TRANSPORT_VERSIONS)('connectToOdoo on Odoo %i', (majorVersion) => {
  it.each([
    ['erp_database_unknown', { database: 'missing' }],
    ['erp_key_rejected', { apiKey: 'expired-key' }],
    ['erp_rights_missing', { login: 'employee', apiKey: getTestLogin('employee').apiKey }],
    [majorVersion >= 19 ? 'erp_login_mismatch' : 'erp_key_rejected', { login: 'counter' }],
  ])('reports %s for the credentials %j', async (code, changes) => {
    const { httpClient, credentials } = await startOdooServer({ majorVersion });

    await expect(connectToOdoo({ httpClient, credentials: { ...credentials, ...changes } })).rejects.toMatchObject({
      code,
    });
  });

  it.each([
    ['server_unreachable', { network: 'offline' }],
    ['erp_unavailable', { server: 'rate_limited' }],
  ])('reports %s with the switch %j', async (code, switches) => {
    const server = await startOdooServer({ majorVersion });
    Object.assign(server.odoo.switches, switches);

    await expect(connectToOdoo(server)).rejects.toMatchObject({ code });
  });

  it('reports a missing Inventory app rather than missing rights', async () => {
    const server = await startOdooServer({ majorVersion, hasInventoryApp: false });

    await expect(connectToOdoo(server)).rejects.toMatchObject({ code: 'erp_inventory_missing' });
  });

  it('does not follow a redirect of a request that carries the key', async () => {
    const server = await startOdooServer({ majorVersion });
    const otherServer = await startOdooServer({ majorVersion });
    server.odoo.interceptRequest = (request, commitRequest) =>
      containsApiKey(request)
        ? { status: 307, headers: { location: otherServer.credentials.url + request.path }, body: '' }
        : commitRequest();

    await expect(connectToOdoo(server)).rejects.toMatchObject({ code: 'erp_redirected' });
    expect(otherServer.odoo.requests).toEqual([]);
  });

  it('keeps the key out of the error of a dropped request', async () => {
    const server = await startOdooServer({ majorVersion });
    server.odoo.interceptRequest = (request, commitRequest) => (containsApiKey(request) ? null : commitRequest());

    const error = await connectToOdoo(server).catch((reason: unknown) => reason);

    expect(error).toMatchObject({ code: 'server_unreachable' });
    expect(containsApiKey(error)).toBe(false);
  });

  it('keeps the key out of an error whose server message repeats it', async () => {
    const server = await startOdooServer({ majorVersion });
    const data = { name: 'builtins.KeyError', message: `Bad token ${apiKey}`, debug: apiKey };
    const response =
      majorVersion >= 19 ? createJsonResponse(500, data) : createJsonResponse(200, { jsonrpc: '2.0', error: { data } });
    server.odoo.interceptRequest = (request, commitRequest) => (containsApiKey(request) ? response : commitRequest());

    const error = await connectToOdoo(server).catch((reason: unknown) => reason);

    expect(error).toMatchObject({ parameters: { serverMessage: 'Bad token …' } });
    expect(containsApiKey(error)).toBe(false);
  });
});
