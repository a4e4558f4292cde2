import type { ImportFile } from './readImportFile';

/** "stock_january.xlsx" gives "Stock january". A hyphen between digits is kept, because it is part of a date. */
export function getDefaultSessionName(file: ImportFile): string {
  if (file.type === 'backup') return file.backup.session.name || file.name;
  const baseName = file.name
    .replace(/\.\w+$/, '')
    .replace(/_+|-(?!\d)/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  return baseName === '' ? file.name : baseName.charAt(0).toUpperCase() + baseName.slice(1);
}
