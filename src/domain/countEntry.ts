import type { Item } from './item';
import { MAX_QUANTITY, type Quantity } from './quantity';
import { hasOperator, parseQuantity, removeTrailingOperator, toQuantityText } from './quantityInput';

/** The unsaved content of the quantity input. */
export interface CountEntry {
  text: string;
  /** True when `text` derives from the stored or the expected quantity, so that it cannot mean a second shelf. */
  isTotal: boolean;
}

export type EntryAction =
  | { type: 'digits'; digits: string }
  | { type: 'decimal' }
  | { type: 'operator'; operator: '+' | '×' }
  | { type: 'backspace' }
  | { type: 'setText'; text: string }
  | { type: 'setTotal'; quantity: Quantity }
  | { type: 'increment'; quantity: Quantity };

export interface EntryContext {
  /** The count that ±1 and a leading operator start from. */
  baseQty: Quantity | null;
  decimalSeparator: string;
}

/** The two counts that a number typed for an already counted item can mean. */
export interface SaveChoice {
  addedQty: Quantity;
  replacedQty: Quantity;
}

export const EMPTY_ENTRY: CountEntry = { text: '', isTotal: false };

/** A recount starts from nothing, although the first count stays stored until it is replaced. */
export function getBaseQuantity(item: Item): Quantity | null {
  return item.recountRequestedAt === null ? item.countedQty : null;
}

/** Returns the value so far, which is 36 for "3 × 12 +", or `null` for empty or invalid text. */
export function getEntryQuantity({ text }: CountEntry, decimalSeparator: string): Quantity | null {
  return parseQuantity(removeTrailingOperator(text), decimalSeparator).quantity;
}

/** Returns `null` when `entry` has only one meaning. */
export function getSaveChoice(entry: CountEntry, { baseQty, decimalSeparator }: EntryContext): SaveChoice | null {
  const entryQty = getEntryQuantity(entry, decimalSeparator);
  if (entry.isTotal || entryQty === null || baseQty === null || baseQty === 0) return null;
  return { addedQty: baseQty + entryQty, replacedQty: entryQty };
}

export function applyEntryAction(entry: CountEntry, action: EntryAction, context: EntryContext): CountEntry {
  switch (action.type) {
    case 'digits':
      return appendDigits(getEditableEntry(entry), action.digits);
    case 'decimal':
      return appendDecimalSeparator(getEditableEntry(entry), context.decimalSeparator);
    case 'operator':
      return appendOperator(entry, action.operator, context);
    case 'backspace':
      return deleteLastKey(entry);
    case 'setText':
      return { text: action.text, isTotal: false };
    case 'setTotal':
      return { text: toQuantityText(action.quantity, context.decimalSeparator), isTotal: true };
    case 'increment':
      return incrementEntry(entry, action.quantity, context);
  }
}

/** As on a calculator, typing after a computed result starts a new number. */
function getEditableEntry(entry: CountEntry): CountEntry {
  return entry.isTotal && !hasOperator(entry.text) ? EMPTY_ENTRY : entry;
}

function appendDigits(entry: CountEntry, digits: string): CountEntry {
  const textWithoutLeadingZeros = (entry.text + digits).replace(/(^|[+×] )0+(?=\d)/g, '$1');
  return { ...entry, text: textWithoutLeadingZeros };
}

function appendDecimalSeparator(entry: CountEntry, decimalSeparator: string): CountEntry {
  const lastOperand = entry.text.slice(entry.text.lastIndexOf(' ') + 1);
  if (lastOperand.includes(decimalSeparator)) return entry;
  return { ...entry, text: entry.text + (lastOperand === '' ? '0' : '') + decimalSeparator };
}

function appendOperator(entry: CountEntry, operator: string, { baseQty, decimalSeparator }: EntryContext): CountEntry {
  if (entry.text !== '') return { ...entry, text: `${removeTrailingOperator(entry.text)} ${operator} ` };
  if (baseQty === null) return entry;
  return { text: `${toQuantityText(baseQty, decimalSeparator)} ${operator} `, isTotal: true };
}

function deleteLastKey(entry: CountEntry): CountEntry {
  const textWithoutOperator = removeTrailingOperator(entry.text);
  const text = textWithoutOperator === entry.text ? entry.text.slice(0, -1) : textWithoutOperator;
  return { text, isTotal: entry.isTotal && hasOperator(text) };
}

function incrementEntry(entry: CountEntry, step: Quantity, { baseQty, decimalSeparator }: EntryContext): CountEntry {
  const isEmpty = entry.text === '';
  const startQty = isEmpty ? (baseQty ?? 0) : getEntryQuantity(entry, decimalSeparator);
  if (startQty === null) return entry;
  const quantity = Math.min(Math.max(startQty + step, 0), MAX_QUANTITY);
  return { text: toQuantityText(quantity, decimalSeparator), isTotal: isEmpty || entry.isTotal };
}
