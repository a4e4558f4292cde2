import { applyEntryAction, EMPTY_ENTRY, getSaveChoice, type EntryAction, type EntryContext } from './countEntry';
import { MAX_QUANTITY, ONE_UNIT, toQuantity } from './quantity';

const PENDING_ITEM: EntryContext = { baseQty: null, decimalSeparator: '.' };
const COUNTED_ITEM: EntryContext = { baseQty: toQuantity(6), decimalSeparator: '.' };

const KEY_ACTIONS: Record<string, EntryAction> = {
  '.': { type: 'decimal' },
  '+': { type: 'operator', operator: '+' },
  '×': { type: 'operator', operator: '×' },
  '+1': { type: 'increment', quantity: ONE_UNIT },
  '-1': { type: 'increment', quantity: -ONE_UNIT },
  backspace: { type: 'backspace' },
  expected: { type: 'setTotal', quantity: toQuantity(50) },
};

/** `keys` is separated by spaces. A key that is not in KEY_ACTIONS is a digit key. */
function applyKeys(keys: string, context: EntryContext) {
  return keys
    .split(' ')
    .map((key): EntryAction => KEY_ACTIONS[key] ?? { type: 'digits', digits: key })
    .reduce((entry, action) => applyEntryAction(entry, action, context), EMPTY_ENTRY);
}

describe('applyEntryAction', () => {
  it.each([
    ['drops leading zeros', '00 7 + 0 5', '7 + 5'],
    ['keeps zeros after a digit or the separator', '1 00 . 00 1', '100.001'],
    ['starts a fraction with 0', '. 5', '0.5'],
    ['allows one separator in each operand', '1 . 5 . × 2 . 5', '1.5 × 2.5'],
    ['replaces a trailing operator', '3 + × 4', '3 × 4'],
    ['ignores a leading operator', '× 4', '4'],
    ['deletes an operator with one backspace', '3 × backspace', '3'],
    ['increments the result of a sum', '3 × 4 +1', '13'],
    ['does not decrement below 0', '-1', '0'],
    ['starts a new number after a computed one', 'expected 7', '7'],
  ])('%s', (_description, keys, expectedText) => {
    expect(applyKeys(keys, PENDING_ITEM).text).toBe(expectedText);
  });

  it('increments the stored count', () => {
    expect(applyKeys('+1 +1', COUNTED_ITEM).text).toBe('8');
  });

  it('continues from the stored count after a leading operator', () => {
    expect(applyKeys('+ 2 4', COUNTED_ITEM).text).toBe('6 + 24');
  });

  it('does not increment above the maximum', () => {
    expect(applyKeys('+1', { ...COUNTED_ITEM, baseQty: MAX_QUANTITY }).text).toBe('9999999');
  });
});

describe('getSaveChoice', () => {
  it('offers both results for a number typed on a counted item', () => {
    expect(getSaveChoice(applyKeys('2 4', COUNTED_ITEM), COUNTED_ITEM)).toEqual({
      addedQty: toQuantity(30),
      replacedQty: toQuantity(24),
    });
  });

  it.each(['+1', 'expected', '+ 2 4'])('offers no choice after the keys "%s", which give a total', (keys) => {
    expect(getSaveChoice(applyKeys(keys, COUNTED_ITEM), COUNTED_ITEM)).toBeNull();
  });

  it.each([null, 0])('offers no choice when baseQty is %s', (baseQty) => {
    expect(getSaveChoice({ text: '24', isTotal: false }, { baseQty, decimalSeparator: '.' })).toBeNull();
  });
});
