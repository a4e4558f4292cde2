import fc from 'fast-check';

import { listExpectedUnits, previewContent, previewFixture } from '../../../test/support/importServices';
import { MAX_QUANTITY, toUnits } from '../../domain/quantity';

function previewQuantities(texts: string[]) {
  return previewContent(`sku;qty\n${texts.map((text, index) => `S${index};${text}`).join('\n')}`);
}

describe('numbers in a file', () => {
  it.each([
    ['1,5', 1.5],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1 234', 1234],
    ['1.44E+03', 1440],
    ['１２', 12],
    ['2,5 kg', 2.5],
  ])('reads %p as %p', async (text, expected) => {
    expect(listExpectedUnits(await previewQuantities([text]))).toEqual([expected]);
  });

  it('takes the separator from other quantities', async () => {
    expect(listExpectedUnits(await previewFixture('windows-1252.csv'))).toEqual([1234.5, 1.5, 2000]);
  });

  it('takes the separator from a price when the quantities do not show it', async () => {
    expect(listExpectedUnits(await previewFixture('location-columns.csv'))).toEqual([2, 12, 8]);
  });

  it('asks when both readings remain possible', async () => {
    expect((await previewFixture('ambiguous-decimal.csv')).question).toEqual({
      type: 'decimalSeparator',
      ambiguousNumber: { rowNumber: 2, text: '1.250' },
    });
  });

  it('asks when the quantities use both separators', async () => {
    expect((await previewQuantities(['1,5', '2.5', '1,250'])).question).toMatchObject({ type: 'decimalSeparator' });
  });

  it('does not take the separator from a SKU', async () => {
    expect((await previewContent('sku,qty\n1.5,2.000')).question).toMatchObject({ type: 'decimalSeparator' });
  });

  it.each(['en-US', 'de-DE', 'fr-FR', 'de-CH'])('never misreads quantities formatted for %s', async (languageTag) => {
    const numberFormat = new Intl.NumberFormat(languageTag);
    const quantities = fc.array(fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: MAX_QUANTITY })).map(toUnits), {
      minLength: 1,
    });
    await fc.assert(
      fc.asyncProperty(quantities, async (values) => {
        const preview = await previewQuantities(values.map((value) => numberFormat.format(value)));
        expect(listExpectedUnits(preview)).toEqual(preview.question ? [] : values);
      }),
    );
  });
});
