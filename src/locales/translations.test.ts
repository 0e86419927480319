import { afterEach, describe, expect, test, vi } from 'vitest';
import { LANGUAGES } from '../lib/i18n';

/** Maps each dotted key of `node` to its text. */
function flattenKeys(node: object, prefix = ''): Record<string, string> {
  const entries = Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : Object.entries(flattenKeys(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}

function getPlaceholdersByKey(texts: Record<string, string>) {
  return Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, text.match(/{+[^{}]*}*/g)?.sort()]));
}

const englishTexts = flattenKeys(LANGUAGES.en.translation);

describe.each(Object.entries(LANGUAGES).filter(([code]) => code !== 'en'))('%s', (_code, { translation }) => {
  const texts = flattenKeys(translation);

  test('has the same keys as English', () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(englishTexts).sort());
  });

  test('has the same placeholders as English', () => {
    expect(getPlaceholdersByKey(texts)).toEqual(getPlaceholdersByKey(englishTexts));
  });
});

describe.each(Object.entries(LANGUAGES))('%s', (code, { translation }) => {
  const texts = flattenKeys(translation);

  test('has no empty text', () => {
    expect(Object.entries(texts).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has both plural forms of every text that takes a count', () => {
    const pluralSuffix = /_(one|other)$/;
    const expectedKeys = Object.entries(texts)
      .filter(([key, text]) => pluralSuffix.test(key) || text.includes('{{count}}'))
      .map(([key]) => key.replace(pluralSuffix, ''))
      .flatMap((baseKey) => [`${baseKey}_one`, `${baseKey}_other`]);

    expect(expectedKeys.filter((key) => !(key in texts))).toEqual([]);
  });

  test('has plural rules that match the fallback rule of i18next', () => {
    const pluralRules = new Intl.PluralRules(code);
    const counts = Array.from({ length: 1000 }, (_, count) => count);

    expect(counts.filter((count) => pluralRules.select(count) !== (count === 1 ? 'one' : 'other'))).toEqual([]);
  });
});

describe('without Intl.PluralRules, as on Hermes', () => {
  afterEach(() => vi.unstubAllGlobals());

  test.each([
    ['en', ['0 entries', '1 entry', '2 entries']],
    ['de', ['0 Einträge', '1 Eintrag', '2 Einträge']],
    ['es', ['0 lecturas', '1 lectura', '2 lecturas']],
    ['nl', ['0 registraties', '1 registratie', '2 registraties']],
  ])('%s selects the plural form', async (code, expected) => {
    vi.stubGlobal('Intl', { NumberFormat: Intl.NumberFormat, DateTimeFormat: Intl.DateTimeFormat });
    // i18next caches plural rules, so this needs a new instance.
    vi.resetModules();
    const { i18n } = await import('../lib/i18n');
    await i18n.changeLanguage(code);

    expect([0, 1, 2].map((count) => i18n.t('review.entryCount', { count }))).toEqual(expected);
  });
});
