import { screen } from '@testing-library/react-native';

import { BACKUP_SELECTION } from '../../src/domain/report';
import { createReport } from '../../src/services/reports/createReport';
import { launchApp, openTab, pressButton, renderApp } from '../support/renderApp';
import { shareReport } from '../support/reports';
import { createTestSession } from '../support/testSession';

const SHARE_LABEL = /^Share All items · CSV/;

async function launchWithReports(reportCount: number) {
  const { context, sessionId } = await createTestSession([{}]);
  for (let index = 0; index < reportCount; index++) await createReport(context, sessionId, BACKUP_SELECTION);
  await launchApp(context);
  return context;
}

describe('recent reports', () => {
  it('share the same file again', async () => {
    const context = await renderApp({ items: [{}] });
    const sharedFile = await shareReport(context, 'CSV');

    await pressButton(SHARE_LABEL);

    expect(context.shareSheet.sharedFiles).toEqual([sharedFile, sharedFile]);
  });

  it('show an error for a file that no longer exists', async () => {
    const { fileStorage } = await launchWithReports(1);
    await fileStorage.deleteDirectory('');
    await openTab('Reports');

    await pressButton(SHARE_LABEL);

    expect(screen.getByText(/^This report is no longer on the phone/)).toBeOnTheScreen();
  });

  it('are deleted with their file after a confirmation', async () => {
    const { fileStorage } = await launchWithReports(1);
    await openTab('Reports');

    await pressButton(/^Delete All items · CSV/);
    await pressButton('Delete');

    expect(await screen.findByText(/^Reports that you make are kept here/)).toBeOnTheScreen();
    expect(fileStorage.filesByUri.size).toBe(0);
  });

  it('are deleted with their session', async () => {
    const { fileStorage } = await launchWithReports(2);

    await pressButton('Count options');
    await pressButton('Delete');
    await pressButton('Delete count');

    await screen.findByText('Start your first count');
    expect(fileStorage.filesByUri.size).toBe(0);
  });

  it('expand beyond the latest five', async () => {
    await launchWithReports(7);
    await openTab('Reports');

    await pressButton('Show all 7');

    expect(screen.getAllByRole('button', { name: SHARE_LABEL })).toHaveLength(7);
  });
});
