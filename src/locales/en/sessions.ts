export const sessions = {
  none: { title: 'No count yet', message: 'Import your product list to start counting.' },
  importFromErp: 'Import from ERP',
  statusText: {
    draft: 'Draft · created {{date}}',
    counting: 'Counting · since {{date}}',
    blind: 'Blind count · since {{date}}',
    review: 'In review · finished {{date}}',
    archived: 'Archived · {{date}}',
  },
  menu: { open: 'Count options', merge: 'Update from spreadsheet', combine: 'Combine counts from another phone' },
} as const;
