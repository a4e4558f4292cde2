import { screen } from '@testing-library/react-native';

import { ONE_ITEM_PER_STATUS } from '../support/itemSeeds';
import { queryAllByTextOrLabel } from '../support/queries';
import { openTab, renderApp } from '../support/renderApp';
import { HIDDEN_VALUE_PATTERN, listScreenOpeners, SCREEN_OPENERS_BY_ROUTE } from '../support/screenOpeners';

const { Variance: varianceOpeners, ...blindOpenersByRoute } = SCREEN_OPENERS_BY_ROUTE;
// The fixed text of Settings and the Paywall names the severities for every session.
const { Settings, Paywall, ...sessionOpenersByRoute } = blindOpenersByRoute;

/** Searches texts, input values and accessibility labels and hints, including those of covered screens. */
function countHiddenValueMatches() {
  const options = { includeHiddenElements: true };
  return [
    ...queryAllByTextOrLabel(HIDDEN_VALUE_PATTERN, options),
    ...screen.queryAllByDisplayValue(HIDDEN_VALUE_PATTERN, options),
    ...screen.queryAllByHintText(HIDDEN_VALUE_PATTERN, options),
  ].length;
}

describe('a standard session', () => {
  it.each(Object.entries(varianceOpeners))('matches HIDDEN_VALUE_PATTERN: %s', async (_name, openScreen) => {
    await openScreen('standard');

    expect(countHiddenValueMatches()).toBeGreaterThan(0);
  });
});

describe('a blind session', () => {
  it.each(listScreenOpeners(blindOpenersByRoute))('renders no expected quantity: %s', async (_name, openScreen) => {
    await openScreen('blind');

    expect(countHiddenValueMatches()).toBe(0);
  });

  it.each(listScreenOpeners(sessionOpenersByRoute))('names no critical severity: %s', async (_name, openScreen) => {
    await openScreen('blind');

    expect(queryAllByTextOrLabel(/critical/i).length).toBe(0);
  });

  it.each(['Dashboard', 'Reports'] as const)('has no link to the Variance table on the %s tab', async (tabName) => {
    await renderApp({ items: ONE_ITEM_PER_STATUS, session: { countMode: 'blind' }, subscription: 'active' });

    await openTab(tabName);

    expect(screen.queryByRole('button', { name: /variance|see table|by value/i })).toBeNull();
  });
});
