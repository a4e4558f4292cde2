import { screen } from '@testing-library/react-native';

import { toQuantity } from '../../src/domain/quantity';
import { buildCsv } from '../../src/services/backup/buildCsv';
import { importFirstFile } from '../support/importing';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestSession, getStoredItem, type TestSessionFields } from '../support/testSession';

const COUNTED_ITEM = { sku: 'A', expectedQty: toQuantity(731), countedQty: toQuantity(38), note: 'Top shelf' };

async function openBackupPreview(sessionFields?: TestSessionFields) {
  const sourceDevice = await createTestSession([COUNTED_ITEM], sessionFields);
  const text = await buildCsv(sourceDevice.context, sourceDevice.sessionId, 'all');
  const context = await renderApp();
  await importFirstFile(context, 'backup.csv', text);
  return context;
}

describe('importing a backup on a fresh install', () => {
  it('restores counts and notes', async () => {
    const context = await openBackupPreview();

    await pressButton('Restore 1 item');

    expect(await getStoredItem(context, 'A')).toMatchObject(COUNTED_ITEM);
  });

  it('previews the count but not the expected quantity of a blind count', async () => {
    await openBackupPreview({ countMode: 'blind' });

    expect(screen.getByText('38')).toBeOnTheScreen();
    expect(screen.queryByText(/731/)).toBeNull();
  });
});
