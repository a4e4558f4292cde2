import { parseDecimal, type DecimalSeparator } from '../../domain/decimalText';
import type { Timestamp } from '../../domain/time';
import { isTruncatedIdentifier, type Cell } from '../spreadsheet/worksheet';
import { escapeText, unescapeText } from './textEscaping';

/** Converts one field to the text of its CSV cell and back. */
export interface CellCodec<Value> {
  encode: (value: Value, decimalSeparator: DecimalSeparator) => string;
  /** Returns `undefined` for an invalid cell. */
  decode: (cell: Cell, decimalSeparator: DecimalSeparator) => Value | undefined;
}

const ISO_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;

export const textCodec: CellCodec<string> = {
  encode: escapeText,
  decode: (cell) => (isTruncatedIdentifier(cell) ? undefined : unescapeText(String(cell))),
};

export const timestampCodec: CellCodec<Timestamp> = {
  encode: (timestamp) => new Date(timestamp).toISOString(),
  decode(cell) {
    const timestamp = ISO_TIMESTAMP_PATTERN.test(String(cell)) ? Date.parse(String(cell)) : NaN;
    return Number.isNaN(timestamp) ? undefined : timestamp;
  },
};

export function formatDecimal(value: number, decimalSeparator: DecimalSeparator): string {
  return String(value).replace('.', decimalSeparator);
}

/** The field is an integer from `minValue` to `maxValue`, and its cell holds that integer divided by `scale`. */
export function createNumberCodec(scale: number, minValue: number, maxValue: number): CellCodec<number> {
  return {
    encode: (value, decimalSeparator) => formatDecimal(value / scale, decimalSeparator),
    decode(cell, decimalSeparator) {
      const cellValue = typeof cell === 'number' ? cell : parseDecimal(cell, decimalSeparator);
      if (cellValue === null) return undefined;
      const value = Math.round(cellValue * scale);
      return value >= minValue && value <= maxValue ? value : undefined;
    },
  };
}

/** Writes each value as its entry in `labels`, or as itself. */
export function createEnumCodec<Value extends string>(
  values: readonly Value[],
  labels?: Record<Value, string>,
): CellCodec<Value> {
  const encode = (value: Value): string => labels?.[value] ?? value;
  const valuesByLabel = new Map(values.map((value) => [encode(value).toLowerCase(), value]));
  return { encode, decode: (cell) => valuesByLabel.get(String(cell).trim().toLowerCase()) };
}

/** Writes `null` as an empty cell. */
export function createNullableCodec<Value>(codec: CellCodec<Value>): CellCodec<Value | null> {
  return {
    encode: (value, decimalSeparator) => (value === null ? '' : codec.encode(value, decimalSeparator)),
    decode(cell, decimalSeparator) {
      if (cell === '') return null;
      const value = codec.decode(cell, decimalSeparator);
      return value === '' ? null : value;
    },
  };
}

/** Writes a list as a JSON array, and an empty list as an empty cell. */
export function createListCodec<Element>(isElement: (value: unknown) => value is Element): CellCodec<Element[]> {
  return {
    encode: (elements) => (elements.length === 0 ? '' : JSON.stringify(elements)),
    decode(cell) {
      if (cell === '') return [];
      try {
        const elements: unknown = JSON.parse(String(cell));
        return Array.isArray(elements) && elements.every(isElement) ? elements : undefined;
      } catch {
        return undefined;
      }
    },
  };
}
