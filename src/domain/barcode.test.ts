import { parseScannedCode } from './barcode';

const GTIN = '09506000134352';

describe('parseScannedCode', () => {
  it.each([
    ['an element string', `01${GTIN}1728013121AB/12`],
    ['a batch before the serial number', `01${GTIN}10LOT7\u001d21AB/12`],
    ['a batch after the serial number', `01${GTIN}21AB/12\u001d10LOT7`],
    ['a GTIN after the serial number', `21AB/12\u001d01${GTIN}`],
    ['a DataMatrix prefix', `]d201${GTIN}21AB/12`],
    ['a GS1-128 prefix', `]C101${GTIN}21AB/12`],
    ['a leading group separator', `\u001d01${GTIN}21AB/12`],
    ['the printed form', `(01)${GTIN}(10)LOT7(21)AB/12`],
    ['a Digital Link', `https://id.example.com/01/${GTIN}/10/LOT7/21/AB%2F12?17=280131`],
    ['a Digital Link with a path prefix and 13 digits', 'https://example.com/p/01/9506000134352/21/AB%2F12'],
  ])('reads the GTIN and serial number of %s', (_description, code) => {
    expect(parseScannedCode(code)).toMatchObject({
      gtins: [GTIN],
      productCode: '9506000134352',
      serialKey: `01${GTIN}21AB/12`,
    });
  });

  it('keeps the GTIN when a later element is truncated', () => {
    expect(parseScannedCode(`01${GTIN}1728`)).toMatchObject({ gtins: [GTIN], serialKey: null });
  });

  it('ignores a GTIN with a wrong check digit', () => {
    expect(parseScannedCode('010950600013435321AB12')).toMatchObject({ gtins: [], serialKey: null });
  });

  it('does not read an EAN-13 that starts with 21 as a serial number', () => {
    expect(parseScannedCode('2100000000012')).toMatchObject({ gtins: ['02100000000012'], serialKey: null });
  });

  it('removes the symbology prefix and whitespace of a plain code', () => {
    expect(parseScannedCode(' ]C0BX-100\r').text).toBe('BX-100');
  });
});
