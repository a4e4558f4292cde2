export const sessions = {
  none: { title: 'No count yet', message: 'Import your product list to start counting.' },
} as const;
