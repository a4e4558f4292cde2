import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { expoDatabaseOpener } from './expoDatabaseOpener';

const HEX_KEY = 'ab'.repeat(32);

const mockDatabase = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn(), closeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  // Both platforms report a path, not a URI.
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: jest.fn(async () => mockDatabase),
}));

const databaseDirectory = new Directory(Paths.document, 'SQLite');

function createFiles(...fileNames: string[]) {
  for (const fileName of fileNames) new File(databaseDirectory, fileName).create();
}

beforeEach(() => {
  jest.clearAllMocks();
  mockDatabase.getAllAsync.mockResolvedValue([{ cipher_version: '4.7.0 community' }]);
  databaseDirectory.create();
});
afterEach(() => databaseDirectory.delete());

describe('openConnection', () => {
  it("bypasses expo-sqlite's connection cache", async () => {
    await expoDatabaseOpener.openConnection(HEX_KEY);

    expect(openDatabaseAsync).toHaveBeenCalledWith('shelftally.db', { useNewConnection: true });
  });

  it('sets the raw key', async () => {
    await expoDatabaseOpener.openConnection(HEX_KEY);

    expect(mockDatabase.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${HEX_KEY}'"`);
  });

  it('closes the connection and rejects in a build without SQLCipher', async () => {
    mockDatabase.getAllAsync.mockResolvedValue([]);

    await expect(expoDatabaseOpener.openConnection(HEX_KEY)).rejects.toMatchObject({ code: 'encryption_unavailable' });
    expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
  });

  it('binds the parameters of a query', async () => {
    const connection = await expoDatabaseOpener.openConnection(HEX_KEY);

    await connection.getAll('SELECT ?', ['BX-100']);

    expect(mockDatabase.getAllAsync).toHaveBeenLastCalledWith('SELECT ?', ['BX-100']);
  });

  it('reports the number of changed rows', async () => {
    const connection = await expoDatabaseOpener.openConnection(HEX_KEY);
    mockDatabase.runAsync.mockResolvedValue({ changes: 3, lastInsertRowId: 9 });

    expect(await connection.run('DELETE FROM items', [])).toBe(3);
  });
});

describe('hasDatabaseFile', () => {
  it('is false on a fresh install', async () => {
    expect(await expoDatabaseOpener.hasDatabaseFile()).toBe(false);
  });

  it("finds the database in expo-sqlite's directory", async () => {
    createFiles('shelftally.db');

    expect(await expoDatabaseOpener.hasDatabaseFile()).toBe(true);
  });
});

describe('deleteDatabaseFiles', () => {
  it.each([
    ['with its journal files', ['shelftally.db', 'shelftally.db-wal', 'shelftally.db-shm', 'shelftally.db-journal']],
    ['that has no journal files', ['shelftally.db']],
  ])('deletes a database %s', async (_name, fileNames) => {
    createFiles(...fileNames);

    await expoDatabaseOpener.deleteDatabaseFiles();

    expect(databaseDirectory.list()).toEqual([]);
  });
});
