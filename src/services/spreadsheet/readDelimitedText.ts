import Papa from 'papaparse';
import { read, type ParsingOptions, type WorkBook } from 'xlsx';

import { AppError } from '../../domain/errors';

// The comma is last, because it is the one most likely to be part of a value.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_CHARACTER_COUNT = 16_384;

const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?[^\r\n]*(?:\r\n|\r|\n)/i;
const LINE_ENDING_PATTERN = /\r\n?/g;
const QUOTED_CELL_PATTERN = /(^|[\t;|,]) ?(?:"[^"]*"?)+/gm;
const QUOTED_MULTILINE_PATTERN = /^"[^\r\n]*[\r\n]/;

export function readDelimitedText(fileText: string, options: ParsingOptions): WorkBook {
  const separatorLine = SEPARATOR_LINE_PATTERN.exec(fileText);
  const bodyText = fileText.slice(separatorLine?.[0].length);
  const delimiter = separatorLine?.[1] ?? detectDelimiter(bodyText);
  const text = removeSpacesBeforeQuotes(bodyText, delimiter);

  // The `sep=` line also stops SheetJS from reading text that starts with "ID" or "TABLE" as another format.
  const workbook = read(`sep=${delimiter}\n${text}`, { ...options, type: 'string' });
  if (hasQuotedMultilineCell(workbook)) assertQuotesClosed(text, delimiter);
  return workbook;
}

/**
 * Selects the delimiter that occurs in the most consecutive lines. The guesses of SheetJS and Papa Parse
 * use averages, which title rows and decimal commas distort.
 */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_CHARACTER_COUNT).replace(QUOTED_CELL_PATTERN, '$1');
  const lines = sample.split(/[\r\n]/).filter((line) => line.trim() !== '');
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    lineCount: countConsecutiveLines(lines, delimiter),
    partCount: sample.split(delimiter).length,
  })).filter(({ lineCount }) => lineCount > 0);
  candidates.sort((first, second) => second.lineCount - first.lineCount || second.partCount - first.partCount);
  return candidates[0]?.delimiter ?? ',';
}

function countConsecutiveLines(lines: readonly string[], delimiter: string): number {
  let lineCount = 0;
  let maxLineCount = 0;
  for (const line of lines) {
    lineCount = line.includes(delimiter) ? lineCount + 1 : 0;
    maxLineCount = Math.max(maxLineCount, lineCount);
  }
  return maxLineCount;
}

/** SheetJS recognizes an opening quote only directly after the delimiter. A quote inside a cell never matches. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!DELIMITERS.includes(delimiter) || !text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`[${delimiter}] "(?!["\r\n${delimiter}]|$)`, 'g'), `${delimiter}"`);
}

/** After an unclosed quote, SheetJS returns the following rows as one such cell, without an error. */
function hasQuotedMultilineCell(workbook: WorkBook): boolean {
  const rows = Object.values(workbook.Sheets)[0]?.['!data'] ?? [];
  return rows.some((cells) =>
    cells.some(({ v: value }) => typeof value === 'string' && value[0] === '"' && QUOTED_MULTILINE_PATTERN.test(value)),
  );
}

function assertQuotesClosed(text: string, delimiter: string): void {
  const { errors } = Papa.parse(text.replace(LINE_ENDING_PATTERN, '\n'), { delimiter, newline: '\n' });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (!quoteError) return;
  const rowNumber = (quoteError.row ?? 0) + 1;
  throw new AppError('file_unclosed_quote', `${quoteError.code} at rowNumber=${rowNumber}`, {
    parameters: { rowNumber },
  });
}
