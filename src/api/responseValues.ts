import { AppError } from '../domain/errors';
import { isRecord } from '../domain/isRecord';

// Each reader checks one value of a response and converts it. An import passes about a million values through them.

export type OdooRecord = Record<string, unknown>;

export interface OdooReference {
  id: number;
  label: string;
}

/** The message names no value, because a response can contain product names and quantities. */
export function createShapeError(expectedShape: string): AppError {
  return new AppError('erp_not_odoo', `Unexpected response: expectedShape=${expectedShape}`);
}

export function readRecord(value: unknown): OdooRecord {
  if (!isRecord(value)) throw createShapeError('object');
  return value;
}

export function readArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw createShapeError('array');
  return value;
}

export function readNumber(value: unknown): number {
  if (typeof value !== 'number') throw createShapeError('number');
  return value;
}

export function readBoolean(value: unknown): boolean {
  if (typeof value !== 'boolean') throw createShapeError('boolean');
  return value;
}

export function readText(value: unknown): string {
  if (typeof value !== 'string') throw createShapeError('string');
  return value;
}

/** Odoo sends `false` for empty text. */
export function readOptionalText(value: unknown): string | null {
  return value === false ? null : readText(value).trim() || null;
}

export function readReference(value: unknown): OdooReference {
  const [id, label] = readArray(value);
  return { id: readNumber(id), label: readOptionalText(label) ?? '' };
}

/** Odoo sends `false` for an empty reference. */
export function readOptionalId(value: unknown): number | null {
  return value === false ? null : readReference(value).id;
}
