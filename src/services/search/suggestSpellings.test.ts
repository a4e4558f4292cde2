import { addTestSession, createTestSession, getStoredItem } from '../../../test/support/testSession';
import { editManualItem } from '../items/manualItems';
import { suggestSpellings } from './suggestSpellings';

const NAMES = ['Tagliatelle 500 g', 'Arborio rice', 'Smoked paprika', 'Crème fraîche', 'Shipping box'];

function createGrocerySession() {
  return createTestSession(NAMES.map((name, index) => ({ name, sku: `BX-${index + 1}00`, origin: 'manual' })));
}

async function renameFirstItem(name: string) {
  const testSession = await createGrocerySession();
  const item = await getStoredItem(testSession, 'BX-100');
  await editManualItem(testSession.context, item.id, { ...item, name });
  return testSession;
}

describe('suggestSpellings', () => {
  it.each([
    ['a missing letter', 'tagliatele', 'tagliatelle'],
    ['an extra letter', 'papprika', 'paprika'],
    ['a wrong letter', 'Fraishe', 'fraiche'],
    ['transposed letters', 'rcie', 'rice'],
    ['one of several words', 'smoked paprica', 'smoked paprika'],
    ['a word beside a number', 'tagliatele 500', 'tagliatelle 500'],
  ])('corrects %s', async (_description, searchText, expectedSpelling) => {
    const { database, sessionId } = await createGrocerySession();

    const [bestSpelling] = await suggestSpellings(database, sessionId, searchText);

    expect(bestSpelling).toBe(expectedSpelling);
  });

  it.each([
    ['an unrelated word', 'kombucha'],
    ['a similar SKU', 'BX-900'],
    ['words that no single item has', 'arborio paprica'],
  ])('suggests nothing for %s', async (_description, searchText) => {
    const { database, sessionId } = await createGrocerySession();

    expect(await suggestSpellings(database, sessionId, searchText)).toEqual([]);
  });

  it('suggests no word of another session', async () => {
    const { context } = await createGrocerySession();
    const { session } = await addTestSession(context, [{ name: 'Hammer' }]);

    expect(await suggestSpellings(context.database, session.id, 'tagliatele')).toEqual([]);
  });

  it('suggests the new name of a renamed item', async () => {
    const { database, sessionId } = await renameFirstItem('Gnocchi');

    expect(await suggestSpellings(database, sessionId, 'gnochi')).toEqual(['gnocchi']);
  });

  it('does not suggest the old name of a renamed item', async () => {
    const { database, sessionId } = await renameFirstItem('Gnocchi');

    expect(await suggestSpellings(database, sessionId, 'tagliatele')).toEqual([]);
  });
});
