import { File, Paths } from 'expo-file-system';

import { expoFileStorage } from './expoFileStorage';

const WRITE_ERROR = new Error('write failed');

function failNextWrite(availableByteCount: number) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(availableByteCount);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw WRITE_ERROR;
  });
}

// These tests run expo-file-system's JavaScript on its in-memory mock of the native module.
describe('expoFileStorage', () => {
  afterEach(() => expoFileStorage.deleteDirectory(''));

  it('writes a file into directories that do not exist yet', async () => {
    await expoFileStorage.writeFile('session/report/Crème.csv', 'sku,name');

    expect(await new File(expoFileStorage.getFileUri('session/report/Crème.csv')).text()).toBe('sku,name');
  });

  it('encodes #, ? and % in the file URI', () => {
    expect(expoFileStorage.getFileUri('session/a#b?c%.csv')).toBe(
      `${Paths.document.uri}exports/session/a%23b%3Fc%25.csv`,
    );
  });

  it('deletes only the files of the given directory', async () => {
    await expoFileStorage.writeFile('first/report/a.csv', 'a');
    await expoFileStorage.writeFile('second/report/b.csv', 'b');

    await expoFileStorage.deleteDirectory('first');

    expect(await expoFileStorage.hasFile('first/report/a.csv')).toBe(false);
    expect(await expoFileStorage.hasFile('second/report/b.csv')).toBe(true);
  });

  it('deletes every report but no other document for the empty path', async () => {
    const otherDocument = new File(Paths.document, 'other.db');
    otherDocument.create();
    await expoFileStorage.writeFile('session/report/a.csv', 'a');

    await expoFileStorage.deleteDirectory('');

    expect(Paths.document.list().map(({ name }) => name)).toEqual(['other.db']);
  });

  it('ignores the deletion of a directory that does not exist', async () => {
    await expect(expoFileStorage.deleteDirectory('missing')).resolves.toBeUndefined();
  });

  it('reports a failed write as storage_full when little space is left', async () => {
    failNextWrite(4096);

    await expect(expoFileStorage.writeFile('a.csv', 'a')).rejects.toMatchObject({ code: 'storage_full' });
  });

  it('rethrows a write error that has another cause', async () => {
    failNextWrite(1e10);

    await expect(expoFileStorage.writeFile('a.csv', 'a')).rejects.toBe(WRITE_ERROR);
  });
});
