import { createI18n } from './i18n';

describe('createI18n', () => {
  it('formats numbers for the device locale', () => {
    expect(createI18n('de-DE').t('common.itemCount', { count: 1240 })).toBe('1.240 items');
  });

  it('applies English plural rules in a locale that has no singular', () => {
    expect(createI18n('ja-JP').t('common.itemCount', { count: 1 })).toBe('1 item');
  });
});
