import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from '../locales/de';
import { en } from '../locales/en';
import { es } from '../locales/es';
import { nl } from '../locales/nl';
import type { Translation } from '../locales/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/**
 * `name` is the language's native name, and `locale` formats its numbers and dates.
 *
 * Hermes has no Intl.PluralRules, so i18next selects `_one` for a count of 1 and `_other` for any other count.
 * A language with different plural rules needs a polyfill.
 */
export const LANGUAGES = {
  en: { name: 'English', locale: 'en-GB', translation: en },
  de: { name: 'Deutsch', locale: 'de-DE', translation: de },
  es: { name: 'Español', locale: 'es-ES', translation: es },
  nl: { name: 'Nederlands', locale: 'nl-NL', translation: nl },
} as const;
type Language = keyof typeof LANGUAGES;

export const isLanguage = (code: string | null | undefined): code is Language =>
  !!code && Object.hasOwn(LANGUAGES, code);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(Object.entries(LANGUAGES).map(([code, { translation }]) => [code, { translation }])),
  // React does not interpret strings as HTML, so escaping would corrupt interpolated values.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => (isLanguage(i18n.language) ? i18n.language : 'en');
