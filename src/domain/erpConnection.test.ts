import fc from 'fast-check';

import { parseServerUrl } from './erpConnection';

describe('parseServerUrl', () => {
  it.each([
    ['acme.odoo.com', 'https://acme.odoo.com'],
    ['  Acme.Odoo.com/ ', 'https://acme.odoo.com'],
    ['erp.example.com:8443', 'https://erp.example.com:8443'],
    ['HTTPS://erp.example.com:443/odoo/inventory?debug=1', 'https://erp.example.com'],
    ['https://erp.example.com/web#action=123&cids=1', 'https://erp.example.com'],
    ['erp.example.com/web/login?redirect=http://other.example.com', 'https://erp.example.com'],
  ])('normalizes %j', (text, url) => {
    expect(parseServerUrl(text)).toEqual({ url });
  });

  it.each(['http://erp.example.com', 'http:erp.example.com', 'ftp://erp.example.com'])(
    'refuses %j as insecure',
    (text) => {
      expect(parseServerUrl(text)).toEqual({ errorCode: 'insecure' });
    },
  );

  it.each(['', 'https://', 'my company', 'anna@example.com', 'erp..example.com', 'erp.example.com:port'])(
    'refuses %j as invalid',
    (text) => {
      expect(parseServerUrl(text)).toEqual({ errorCode: 'invalid' });
    },
  );

  it('returns an error code, or an https origin that it leaves unchanged', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.webUrl({ withQueryParameters: true })), (text) => {
        const result = parseServerUrl(text);
        if ('errorCode' in result) return;
        expect(result.url).toMatch(/^https:\/\/[^/?#@]+$/);
        expect(parseServerUrl(result.url)).toEqual(result);
      }),
    );
  });
});
