import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { expoShareSheet } from './expoShareSheet';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

describe('expoShareSheet', () => {
  it.each([
    ['csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }],
    ['pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
  ] as const)('declares the type of a %s file', async (format, expectedOptions) => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);

    await expoShareSheet.shareFile('file:///report', format);

    expect(shareAsync).toHaveBeenLastCalledWith('file:///report', expectedOptions);
  });

  it('rejects when the device cannot share', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    await expect(expoShareSheet.shareFile('file:///report', 'csv')).rejects.toMatchObject({
      code: 'sharing_unavailable',
    });
  });
});
