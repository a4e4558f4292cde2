import { getItemPrefill } from './itemPrefill';

describe('getItemPrefill', () => {
  it.each([
    ['BX-300', { sku: 'BX-300' }],
    ['4006381333931', { sku: '4006381333931', barcode: '4006381333931' }],
    [' Truffle oil 100 ml ', { name: 'Truffle oil 100 ml' }],
  ])('assigns "%s" to %o', (searchText, expectedFields) => {
    expect(getItemPrefill(searchText)).toEqual(expectedFields);
  });
});
