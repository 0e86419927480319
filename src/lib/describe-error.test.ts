import { beforeEach, expect, test } from 'vitest';
import { describeRefusal } from './describe-error';
import { i18n } from './i18n';

beforeEach(async () => {
  await i18n.changeLanguage('de');
});

test('a known code is translated', () => {
  const refusal = { code: 'wrongCredentials', message: 'Email or password incorrect' };
  expect(describeRefusal(refusal)).toBe('E-Mail oder Passwort falsch');
});

test('an ERP rejection keeps its message', () => {
  const message = 'Posting Date is not within your range of allowed posting dates.';
  expect(describeRefusal({ code: 'erpRejected', message })).toBe(message);
});

test('a message with details follows a translated summary', () => {
  const message = 'Business Central has no location EAST.';
  expect(describeRefusal({ code: 'noLocation', message })).toBe(`Kein gültiger Lagerort. (${message})`);
});

test('i18next syntax in a message is not evaluated', () => {
  const message = 'Lot $t(common.back) {{message}} $& <1>';
  expect(describeRefusal({ code: 'ruleBroken', message })).toContain(message);
});
