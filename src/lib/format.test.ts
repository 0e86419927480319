import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { abbreviatePalletId, formatAmount, formatDate, formatDay, formatMoment, formatQuantity } from './format';
import { i18n } from './i18n';

// West of UTC, a calendar date formatted in the device's time zone would be one day early.
beforeAll(() => void vi.stubEnv('TZ', 'America/Los_Angeles'));
afterAll(() => void vi.unstubAllEnvs());

test.each([
  ['en', '12345.5 KG'],
  ['de', '12345,5 KG'],
  ['es', '12345,5 KG'],
  ['nl', '12345,5 KG'],
])('an amount in %s has the local decimal separator and no grouping', async (language, expected) => {
  await i18n.changeLanguage(language);
  expect(formatAmount('12345.5', 'KG')).toBe(expected);
});

test('a quantity keeps all five decimal places', async () => {
  await i18n.changeLanguage('de');
  expect(formatQuantity('0.00001')).toBe('0,00001');
});

test.each([
  ['en', '31 Dec 2026'],
  ['de', '31. Dez. 2026'],
  ['es', '31 dic 2026'],
  ['nl', '31 dec 2026'],
])('a date in %s has the local format', async (language, expected) => {
  await i18n.changeLanguage(language);
  expect(formatDate('2026-12-31')).toBe(expected);
});

test.each([
  ['en', '31 Dec'],
  ['de', '31. Dez.'],
  ['es', '31 dic'],
  ['nl', '31 dec'],
])('a day and month in %s have the local format', async (language, expected) => {
  await i18n.changeLanguage(language);
  expect(formatDay('2026-12-31')).toBe(expected);
});

test.each([
  ['en', '31 Dec, 18:05'],
  ['de', '31. Dez., 18:05'],
  ['es', '31 dic, 18:05'],
  ['nl', '31 dec, 18:05'],
])('a timestamp in %s is in the time zone of the device', async (language, expected) => {
  await i18n.changeLanguage(language);
  expect(formatMoment('2027-01-01T02:05:00Z')).toBe(expected);
});

test('only an SSCC is abbreviated', () => {
  expect(['095212340000000006', 'PALLET-0000000000012'].map(abbreviatePalletId)).toEqual([
    '…00006',
    'PALLET-0000000000012',
  ]);
});
