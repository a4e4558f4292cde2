import { screen } from '@testing-library/react-native';

import { toUnitCost } from '../../src/domain/money';
import { findSessionHeader, listCardLabels, listItemNames, listLabels } from '../support/dashboard';
import { ONE_ITEM_PER_STATUS } from '../support/itemSeeds';
import { queryAllByTextOrLabel } from '../support/queries';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

function renderBlindSession() {
  const items = ONE_ITEM_PER_STATUS.map((item) => ({ ...item, unitCost: toUnitCost(2) }));
  return renderApp({ items, session: { countMode: 'blind' }, subscription: 'active' });
}

describe('the blind count option', () => {
  it('is enabled from the Dashboard of a draft', async () => {
    await renderApp({ items: [{}] });

    await pressButton(/^Count blind/);
    await pressButton('Start blind count');

    expect(await findSessionHeader('January stocktake, Blind count')).toBeOnTheScreen();
  });

  it('is enabled when a session is counted again', async () => {
    await renderApp({ items: [{}], session: { status: 'archived' } });

    await pressButton('Count again');
    await pressControl('switch', /^Blind count/);
    await pressButton('Create count');

    expect(await findSessionHeader('Count Jan 9, 2027, Blind count')).toBeOnTheScreen();
  });

  it('is not offered after the first count', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS });

    await pressButton('Count options');

    expect(screen.queryByText(/blind/i)).toBeNull();
  });

  it('ends when a finished session is resumed', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS, session: { countMode: 'blind', status: 'review' } });

    await pressButton(/^Resume counting/);
    await pressButton('Resume as a normal count');

    expect(await findSessionHeader('January stocktake, Counting')).toBeOnTheScreen();
  });
});

describe('the Dashboard of a blind session', () => {
  it('shows only the progress cards', async () => {
    await renderBlindSession();

    expect(await listCardLabels()).toEqual(['Total items: 5', 'Counted: 4', 'Pending: 1']);
  });

  it('shows completion without accuracy', async () => {
    await renderBlindSession();

    expect(await listLabels(/^(Completion|Accuracy):/)).toEqual(['Completion: 80%']);
  });

  it('lists only pending items as actions', async () => {
    await renderBlindSession();

    expect(await listItemNames()).toEqual(['Pending item']);
  });

  it('shows no chart, value or expected quantity', async () => {
    await renderBlindSession();
    await listItemNames();

    expect(queryAllByTextOrLabel(/variance|expected|100|\$/i)).toEqual([]);
  });

  it('shows the results after Finish', async () => {
    await renderBlindSession();

    await pressButton('Finish count');
    await pressButton('Finish and review');

    expect(await screen.findByRole('button', { name: 'Critical: 1' })).toBeOnTheScreen();
  });
});
