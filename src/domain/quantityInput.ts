import { listDecimalReadings } from './decimalText';
import { MAX_QUANTITY, ONE_UNIT, toQuantity, toUnits, type Quantity } from './quantity';

type QuantityErrorCode = 'incomplete' | 'not_a_number' | 'negative' | 'ambiguous' | 'too_precise' | 'too_large';

type ParsedQuantity = { quantity: Quantity; errorCode: null } | { quantity: null; errorCode: QuantityErrorCode };

// A hardware keyboard has no "×" key, so "*" and "x" also multiply.
const MULTIPLICATION_PATTERN = /[×*x]/i;
const OPERATOR_PATTERN = /[+×*x]/i;
const TRAILING_OPERATOR_PATTERN = /\s?[+×*x]\s*$/i;

export function hasOperator(text: string): boolean {
  return OPERATOR_PATTERN.test(text);
}

export function removeTrailingOperator(text: string): string {
  return text.replace(TRAILING_OPERATOR_PATTERN, '');
}

/** Returns text without group separators that `parseQuantity` reads as `quantity`. */
export function toQuantityText(quantity: Quantity, decimalSeparator: string): string {
  return String(toUnits(quantity)).replace('.', decimalSeparator);
}

/**
 * Parses a number, or a sum of products such as "3 × 12 + 2". Both "1,5" and "1.5" are 1.5.
 * "1,250" is 1.25 where `decimalSeparator` is a comma, and ambiguous elsewhere.
 */
export function parseQuantity(text: string, decimalSeparator: string): ParsedQuantity {
  let sum: Quantity = 0;
  for (const term of text.replace(/^\s*\+/, '').split('+')) {
    const product = parseProduct(term, decimalSeparator);
    if (product.quantity === null) return product;
    sum += product.quantity;
  }
  return validateQuantity(sum);
}

function parseProduct(text: string, decimalSeparator: string): ParsedQuantity {
  let quantity = ONE_UNIT;
  for (const operand of text.split(MULTIPLICATION_PATTERN)) {
    const factor = parseOperand(operand, decimalSeparator);
    if (factor.quantity === null) return factor;
    const product = validateQuantity((quantity * factor.quantity) / ONE_UNIT);
    if (product.quantity === null) return product;
    quantity = product.quantity;
  }
  return { quantity, errorCode: null };
}

function parseOperand(text: string, decimalSeparator: string): ParsedQuantity {
  if (text.trim() === '') return createFailure('incomplete');
  const [units, ...otherReadings] = listReadings(text, decimalSeparator);
  if (units === undefined) return createFailure('not_a_number');
  if (units < 0) return createFailure('negative');
  if (otherReadings.length > 0) return createFailure('ambiguous');
  if (units > toUnits(MAX_QUANTITY)) return createFailure('too_large');
  const quantity = toQuantity(units);
  return toUnits(quantity) === units ? { quantity, errorCode: null } : createFailure('too_precise');
}

/** The locale's own decimal separator is never taken for a group separator. */
function listReadings(text: string, decimalSeparator: string): number[] {
  const plainText = text.trim().replace(decimalSeparator, '.');
  const isLocalDecimal = text.includes(decimalSeparator) && /^\d+\.\d*$/.test(plainText);
  return isLocalDecimal ? [Number(plainText)] : listDecimalReadings(text);
}

function validateQuantity(quantity: number): ParsedQuantity {
  if (quantity > MAX_QUANTITY) return createFailure('too_large');
  return Number.isInteger(quantity) ? { quantity, errorCode: null } : createFailure('too_precise');
}

function createFailure(errorCode: QuantityErrorCode): ParsedQuantity {
  return { quantity: null, errorCode };
}
