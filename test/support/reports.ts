import { screen, waitFor } from '@testing-library/react-native';

import { sortByCellIndex } from './queries';
import { flushUpdates, openTab, pressButton, pressControl } from './renderApp';
import type { TestDependencies } from './testDependencies';

type FormatName = 'CSV' | 'PDF';
type FilterName = 'All' | 'Variance' | 'Matching' | 'Pending' | 'Critical';

export async function openReportPreview(formatName: FormatName, filterName: FilterName = 'All') {
  await openTab('Reports');
  await pressControl('radio', formatName);
  await pressButton(new RegExp(`^${filterName}, `));
  await pressButton('Preview and share');
}

/** Creates a report through the Reports tab, and returns the file that reached the share sheet. */
export async function shareReport(
  { shareSheet: { sharedFiles } }: TestDependencies,
  formatName: FormatName,
  filterName: FilterName = 'All',
) {
  const fileIndex = sharedFiles.length;
  await openReportPreview(formatName, filterName);
  await pressButton(`Share ${formatName}`);
  const sharedFile = await waitFor(() => {
    const file = sharedFiles[fileIndex];
    if (!file) throw new Error(`No file was shared for formatName=${formatName}`);
    return file;
  });
  await screen.findByRole('heading', { name: 'Recent reports' });
  await flushUpdates();
  return sharedFile;
}

/** The SKUs of the table on screen, from top to bottom. */
export async function listDisplayedSkus() {
  const skuElements = await screen.findAllByText(/^SKU-\d+$/);
  return sortByCellIndex(skuElements).map(({ children }) => children[0]);
}
