import { screen } from '@testing-library/react-native';

import { launchSyncScreen, pressSyncButton } from '../support/erpScreens';
import { createErpSession } from '../support/erpSession';

const COUNTS = [7, 8, 0, 10, 12];

async function uploadWhileOffline() {
  const erp = await createErpSession({ counts: COUNTS });
  erp.odoo.switches.network = 'offline';
  await launchSyncScreen(erp.context);
  await pressSyncButton('Upload 5 counts as draft');
  return erp;
}

describe('acceptance check 11: offline queue', () => {
  it('queues 5 counts that are uploaded as draft while offline', async () => {
    const erp = await uploadWhileOffline();

    expect(await erp.listSyncStates()).toEqual(Array(5).fill('queued'));
    expect(await screen.findByText(/can't be reached.*stay queued/)).toBeOnTheScreen();
  });

  it('moves them to draft_sent when Sync is tapped online', async () => {
    const erp = await uploadWhileOffline();
    erp.odoo.switches.network = 'online';

    await pressSyncButton('Sync 5 counts');

    expect(screen.getByLabelText('Draft sent: 5')).toBeOnTheScreen();
    expect(await erp.listSyncStates()).toEqual(Array(5).fill('draft_sent'));
    expect([1, 2, 3, 4, 5].map(erp.getDraft)).toEqual(COUNTS);
  });
});
