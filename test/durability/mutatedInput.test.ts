import fc from 'fast-check';

import { applyEntryAction, EMPTY_ENTRY, getEntryQuantity, type EntryAction } from '../../src/domain/countEntry';
import { isQuantityInRange, MAX_QUANTITY, ONE_UNIT } from '../../src/domain/quantity';
import { parseQuantity } from '../../src/domain/quantityInput';
import { createTestScanController, EAN_13 } from '../support/testScanController';
import { createMutationArbitrary, MUTATION_RUN_OPTIONS } from './mutations';

const BARCODES = [
  EAN_13,
  '04252614',
  `]d2010${EAN_13}1727063010LOT7\u001d21A1`,
  `(01)0${EAN_13}(3103)001250(21)A1`,
  `https://id.example.com/01/0${EAN_13}/10/LOT7/21/A%2F1?17=270630`,
];

function createTextArbitrary(texts: string[]) {
  return fc.oneof(...texts.map(createMutationArbitrary)).map(String);
}

describe('a mutated barcode', () => {
  it('counts at most one unit and gives no error', async () => {
    const { controller, listCountedUnits, onError } = await createTestScanController([{ barcode: EAN_13 }]);
    const getCountedUnits = async () => (await listCountedUnits())[0] ?? 0;

    await fc.assert(
      fc.asyncProperty(createTextArbitrary(BARCODES), async (code) => {
        const unitsBefore = await getCountedUnits();
        await controller.submitCode(code);
        expect(onError).not.toHaveBeenCalled();
        expect([unitsBefore, unitsBefore + 1]).toContain(await getCountedUnits());
      }),
      MUTATION_RUN_OPTIONS,
    );
  });
});

describe('the quantity input', () => {
  const quantity = fc.integer({ min: 0, max: MAX_QUANTITY });
  const entryContext = fc.record({ baseQty: fc.option(quantity), decimalSeparator: fc.constantFrom('.', ',') });
  const keyAction = fc.oneof(
    fc.constantFrom('0', '00', '1', '9').map((digits): EntryAction => ({ type: 'digits', digits })),
    fc.constantFrom<EntryAction>(
      { type: 'decimal' },
      { type: 'backspace' },
      { type: 'operator', operator: '+' },
      { type: 'operator', operator: '×' },
      { type: 'increment', quantity: ONE_UNIT },
      { type: 'increment', quantity: -ONE_UNIT },
      { type: 'setTotal', quantity: 1250 },
    ),
  );
  const keyActions = fc.array(keyAction, { maxLength: 20, size: 'max' });

  it('never holds text from the keypad that is not a number or a sum', () => {
    fc.assert(
      fc.property(keyActions, entryContext, (actions, context) => {
        const { text } = actions.reduce((entry, action) => applyEntryAction(entry, action, context), EMPTY_ENTRY);
        const { errorCode } = parseQuantity(text, context.decimalSeparator);
        expect([null, 'incomplete', 'too_large', 'too_precise']).toContain(errorCode);
      }),
      MUTATION_RUN_OPTIONS,
    );
  });

  it('gives no quantity out of range for a mutated paste that the keypad edits', () => {
    const pastedText = createTextArbitrary(['3 × 12 + 2', '1,234.5', '1.234,5', '9999999']);
    fc.assert(
      fc.property(pastedText, fc.array(keyAction, { maxLength: 3 }), entryContext, (text, actions, context) => {
        const pastedEntry = applyEntryAction(EMPTY_ENTRY, { type: 'setText', text }, context);
        const editedEntry = actions.reduce((entry, action) => applyEntryAction(entry, action, context), pastedEntry);
        expect(isQuantityInRange(getEntryQuantity(editedEntry, context.decimalSeparator) ?? 0)).toBe(true);
      }),
      MUTATION_RUN_OPTIONS,
    );
  });
});
