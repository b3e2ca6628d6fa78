import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as vi from './vi';

export type Locale = 'vi' | 'en';
export const DEFAULT_LOCALE: Locale = 'vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof vi };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so a plural needs `_one` and `_other` keys in both locales.
void i18n.use(initReactI18next).init({
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
  lng: DEFAULT_LOCALE,
  resources: { en: { translation: { ...en } }, vi: { translation: { ...vi } } },
});

export function getLocale(): Locale {
  return i18n.language as Locale;
}
