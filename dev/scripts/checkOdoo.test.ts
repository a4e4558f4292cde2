import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { LOOPBACK_CERTIFICATE } from '../../test/fakeOdoo/httpsServer';
import { startOdooServer } from '../../test/support/odooServer';
import { createTemporaryDirectory } from '../../test/support/testDependencies';

describe('checkOdoo', () => {
  it('imports and applies a count on plain Node', async () => {
    const { credentials, getStock } = await startOdooServer();
    const certificatePath = path.join(createTemporaryDirectory(), 'loopback.pem');
    writeFileSync(certificatePath, LOOPBACK_CERTIFICATE);
    const scriptArguments = ['--location', 'WH/Stock', '--sku', 'SKU-1', '--count', '7', '--apply'];

    await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', path.join(__dirname, 'checkOdoo.ts'), ...scriptArguments],
      {
        env: {
          NODE_ENV: 'test',
          NODE_EXTRA_CA_CERTS: certificatePath,
          ODOO_URL: credentials.url,
          ODOO_DATABASE: credentials.database,
          ODOO_LOGIN: credentials.login,
          ODOO_API_KEY: credentials.apiKey,
        },
      },
    );

    expect(getStock(1)).toBe(7);
  });
});
