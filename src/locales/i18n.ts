// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Text is English for every `languageTag`. The tag selects the format of `{{value, number}}`. */
export function createI18n(languageTag: string): i18n {
  const instance = createInstance({
    lng: languageTag,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React renders text without interpreting it. Code that builds HTML escapes the translated string.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
