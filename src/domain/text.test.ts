import fc from 'fast-check';

import { getSortKey, normalizeText } from './text';

describe('normalizeText', () => {
  it.each([
    ['BX-100', 'bx-100'],
    ['Crème Brûlée', 'creme brulee'],
    ['МОЛОКО', 'молоко'],
    ['ＢＸ１', 'bx1'],
  ])('normalizes %p to %p', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('getSortKey', () => {
  it('orders numbers within text by value', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), (first, second) => {
        expect(getSortKey(`Aisle ${first} left`) < getSortKey(`Aisle ${second} left`)).toBe(first < second);
      }),
    );
  });
});
