import { getMinorUnitDigitCount, searchCurrencies } from './currency';

describe('searchCurrencies', () => {
  it.each(['jpy', ' Yen '])('finds the yen by %p', (searchText) => {
    expect(searchCurrencies(searchText)).toEqual([{ code: 'JPY', name: 'Yen' }]);
  });

  it('omits codes that are not money', () => {
    expect(searchCurrencies('platinum')).toEqual([]);
  });
});

describe('getMinorUnitDigitCount', () => {
  it('is 2 for an unlisted currency', () => {
    expect(getMinorUnitDigitCount('ZZZ')).toBe(2);
  });
});
