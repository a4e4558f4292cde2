import { screen } from '@testing-library/react-native';

import { listImportMappings } from '../../src/database/importMappings';
import { readFixture } from '../support/importFiles';
import { importFirstFile } from '../support/importing';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';

async function mapLocationColumns() {
  const context = await renderApp({ subscription: 'active' });
  await importFirstFile(context, 'unknown-headers.csv');
  await pressButton('Map columns');
  await pressButton('Expected, Not used');
  await pressControl('checkbox', /^Harbour Street/);
  await pressControl('checkbox', /^Market stall/);
  await pressButton('Done');
  await enterText('Save for next time as', 'Web shop');
  await pressButton('Use this mapping');
  return context;
}

describe('mapped import', () => {
  it('opens the Paywall for a free user', async () => {
    await importFirstFile(await renderApp(), 'unknown-headers.csv');

    await pressButton('Map columns');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('imports several quantity columns as locations', async () => {
    await mapLocationColumns();

    expect(screen.getByText('MU-01 · Market stall')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 5 items' })).toBeOnTheScreen();
  });

  it('suggests a saved mapping for a file with the same headers', async () => {
    const { filePicker } = await mapLocationColumns();
    filePicker.queueFile('next-month.csv', readFixture('unknown-headers.csv'));

    await pressButton('Change file');
    await pressButton('Use it');

    expect(screen.getByRole('button', { name: 'Import 5 items' })).toBeOnTheScreen();
  });

  it('deletes a saved mapping after confirmation', async () => {
    const { database } = await mapLocationColumns();

    await pressButton('Map columns');
    await pressButton('Delete Web shop');
    await pressButton('Delete');

    expect(await listImportMappings(database)).toEqual([]);
  });
});
