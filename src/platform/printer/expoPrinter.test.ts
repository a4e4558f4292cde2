import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { expoPrinter } from './expoPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PAGE_SIZE = { width: 523, height: 708 };
const PDF_BYTES = new Uint8Array([37, 80, 68, 70]);

async function writePrintedFile() {
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.create();
  file.write(PDF_BYTES);
  return { uri: file.uri, numberOfPages: 1 };
}

describe('expoPrinter', () => {
  beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(writePrintedFile);
  });

  it('resolves to the bytes of the printed file', async () => {
    expect(await expoPrinter.printHtml('<p>Text</p>', PAGE_SIZE)).toEqual(PDF_BYTES);
  });

  it("prints at the page size, independent of the phone's text size", async () => {
    await expoPrinter.printHtml('<p>Text</p>', PAGE_SIZE);

    expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<p>Text</p>', ...PAGE_SIZE, textZoom: 100 });
  });

  it('leaves no file in the cache', async () => {
    await expoPrinter.printHtml('<p>Text</p>', PAGE_SIZE);

    expect(Paths.cache.list()).toEqual([]);
  });

  it('starts a call only after the previous one has ended', async () => {
    const events: string[] = [];
    jest.mocked(printToFileAsync).mockImplementation(async () => {
      events.push('start');
      await setImmediate();
      events.push('end');
      return writePrintedFile();
    });

    await Promise.all([expoPrinter.printHtml('first', PAGE_SIZE), expoPrinter.printHtml('second', PAGE_SIZE)]);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it.each([
    [4096, 'storage_full'],
    [1e10, 'print_failed'],
  ])('reports a failure with %p bytes available as %s', async (availableByteCount, code) => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(availableByteCount);
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('Error occurred while saving the PDF'));

    await expect(expoPrinter.printHtml('<p>Text</p>', PAGE_SIZE)).rejects.toMatchObject({ code });
  });
});
