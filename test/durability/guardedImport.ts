import { runInNewContext } from 'node:vm';

import { AppError } from '../../src/domain/errors';
import { readWorksheets } from '../../src/services/spreadsheet/readWorksheets';
import { readContent } from '../support/importServices';

const PARSE_TIMEOUT_MS = 30_000;

/** Resolves to the file or to its AppError. Any other error rejects, and so does a parser that never returns. */
export async function readFileOrError(bytes: Uint8Array) {
  try {
    // Jest's own timeout cannot interrupt a synchronous loop, so the parser first runs under that of node:vm.
    const parseBytes = () => readWorksheets(new Uint8Array(bytes));
    runInNewContext('parseBytes()', { parseBytes }, { timeout: PARSE_TIMEOUT_MS });
    return await readContent(bytes);
  } catch (error) {
    if (error instanceof AppError) return error;
    throw error;
  }
}
