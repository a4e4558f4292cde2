import { toUnits } from '../../src/domain/quantity';
import { createI18n } from '../../src/locales/i18n';
import {
  buildImportPreview,
  DEFAULT_CHOICES,
  type ImportChoices,
  type ImportPreview,
} from '../../src/services/import/importPreview';
import { readImportFile } from '../../src/services/import/readImportFile';
import { createPickedFile } from './fakes';
import { readFixture } from './importFiles';

const { t } = createI18n('en-US');

export function readContent(content: string | Uint8Array) {
  return readImportFile(createPickedFile('stock.csv', content));
}

export async function previewContent(content: string | Uint8Array, choices: Partial<ImportChoices> = {}) {
  const file = await readContent(content);
  if (file.type !== 'productList') throw new Error(`Expected a product list, but type=${file.type}`);
  return buildImportPreview(file.defaultTable, { ...DEFAULT_CHOICES, ...choices }, t);
}

export function previewFixture(fileName: string, choices?: Partial<ImportChoices>) {
  return previewContent(readFixture(fileName), choices);
}

export async function readBackup(content: string | Uint8Array) {
  const file = await readContent(content);
  if (file.type !== 'backup') throw new Error(`Expected a backup, but type=${file.type}`);
  return file.backup;
}

export function listExpectedUnits({ items }: ImportPreview) {
  return items.map(({ expectedQty }) => toUnits(expectedQty));
}

export function listIssues({ issues }: ImportPreview) {
  return issues.map(({ rowNumber, code }) => [rowNumber, code]);
}
