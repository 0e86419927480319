import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language in its own words, with the locale whose numbers and dates it uses. */
export const LANGUAGES = {
  en: { name: 'English', locale: 'en-GB', words: en },
} as const;
export type Language = keyof typeof LANGUAGES;

export const isLanguage = (code: string | null | undefined): code is Language =>
  !!code && Object.hasOwn(LANGUAGES, code);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(Object.entries(LANGUAGES).map(([code, { words }]) => [code, { translation: words }])),
  // React draws text as text, so HTML escaping would only garble names.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => (isLanguage(i18n.language) ? i18n.language : 'en');
