import fc from 'fast-check';

import { listGtinForms, listGtinReadings, parseGtin } from './gtin';

describe('parseGtin', () => {
  it.each(['884912129741', '0884912129741', '00884912129741'])('pads %s to 14 digits', (text) => {
    expect(parseGtin(text)).toBe('00884912129741');
  });

  it.each(['884912129742', '1234565', '000884912129741', 'BX-100'])('rejects %s', (text) => {
    expect(parseGtin(text)).toBeNull();
  });
});

describe('listGtinReadings', () => {
  it.each([
    ['04252614', '00042100005264'],
    ['01234531', '00012300000451'],
    ['01234543', '00012340000053'],
    ['01234565', '00012345000065'],
  ])('expands UPC-E %s', (upcE, gtin) => {
    expect(listGtinReadings(upcE)).toContain(gtin);
  });

  it('reads an EAN-8', () => {
    expect(listGtinReadings('96385074')).toEqual(['00000096385074']);
  });
});

describe('listGtinForms', () => {
  it('lists the number with each count of leading zeros', () => {
    expect(listGtinForms('00036000291452')).toEqual(['00036000291452', '0036000291452', '036000291452', '36000291452']);
  });

  it('contains every eight-digit code that reads as the GTIN', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1_999_999 }), (number) => {
        for (const checkDigit of '0123456789') {
          const code = String(number).padStart(7, '0') + checkDigit;
          for (const gtin of listGtinReadings(code)) expect(listGtinForms(gtin)).toContain(code);
        }
      }),
    );
  });
});
