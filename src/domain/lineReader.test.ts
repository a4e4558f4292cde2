import fc from 'fast-check';

import { createLineReader, MIN_CLEARABLE_LINE_COUNT } from './lineReader';

describe('createLineReader', () => {
  it('returns no line before Enter', () => {
    expect(createLineReader()('BX-100').newLines).toEqual([]);
  });

  it('returns no line for a repeated change event', () => {
    const readLines = createLineReader();
    readLines('BX-100\n');

    expect(readLines('BX-100\n').newLines).toEqual([]);
  });

  it.each([1, MIN_CLEARABLE_LINE_COUNT])('returns only the next code after Backspace in %i lines', (lineCount) => {
    const readLines = createLineReader();
    const text = 'BX-100\n'.repeat(lineCount);
    readLines(text);

    const results = [text.slice(0, -1), `${text.slice(0, -1)}BX-200\n`].map(readLines);

    expect(results.flatMap(({ newLines }) => newLines)).toEqual(['BX-200']);
  });

  it('does not ask for clearing in the middle of a code', () => {
    expect(createLineReader()(`${'BX-100\n'.repeat(MIN_CLEARABLE_LINE_COUNT)}BX`).isClearable).toBe(false);
  });

  it('returns every code once, however events are coalesced and whichever clear() calls are discarded', () => {
    const codeLists = fc.array(fc.constantFrom('1', '12', 'BX-10', 'BX-100'), { minLength: 200, maxLength: 200 });
    const chunkLengthStreams = fc.infiniteStream(fc.integer({ min: 1, max: 20 }));
    fc.assert(
      fc.property(
        codeLists,
        chunkLengthStreams,
        fc.infiniteStream(fc.boolean()),
        (codes, chunkLengths, clearResults) => {
          const readLines = createLineReader();
          const remainingKeys = [...`${codes.join('\n')}\n`];
          const readCodes: string[] = [];
          let nativeText = '';

          while (remainingKeys.length > 0) {
            nativeText += remainingKeys.splice(0, Number(chunkLengths.next().value)).join('');
            const { newLines, isClearable } = readLines(nativeText);
            readCodes.push(...newLines);
            if (isClearable && clearResults.next().value) nativeText = '';
          }

          expect(readCodes).toEqual(codes);
        },
      ),
    );
  });
});
