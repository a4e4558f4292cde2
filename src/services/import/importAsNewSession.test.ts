import { createCancellingOptions } from '../../../test/support/cancellation';
import { previewFixture } from '../../../test/support/importServices';
import { createTestContext } from '../../../test/support/testSession';
import { findActiveSessionId } from '../../database/sessions';
import { importAsNewSession } from './importAsNewSession';

describe('importAsNewSession', () => {
  it('stores nothing when it is cancelled after a batch', async () => {
    const context = await createTestContext();
    const { items } = await previewFixture('grocery.csv');

    const result = importAsNewSession(context, { name: 'Stock' }, items, createCancellingOptions());

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(await findActiveSessionId(context.database)).toBeNull();
  });
});
