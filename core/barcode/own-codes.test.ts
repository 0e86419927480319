import { expect, test } from 'vitest';
import { BADGE_SECRET_BYTES, makeBadgeCode, makeSetupCode, readBadgeCode, readSetupCode } from './own-codes';

const BADGE_CODE = makeBadgeCode(new Uint8Array(BADGE_SECRET_BYTES).fill(0xab));

test('a badge code survives Caps Lock', () => expect(readBadgeCode(BADGE_CODE.toLowerCase())).toBe(BADGE_CODE));

test.each(['DBBADGE', 'DBBADGE12', `${BADGE_CODE}Z`, '106005'])('%s is no badge code', (text) => {
  expect(readBadgeCode(text)).toBeNull();
});

test.each(['https://wms.example.com', 'http://192.168.1.20:8080/dock%20beam', 'https://lager.example/größe'])(
  'a set-up code carries %s, also with Caps Lock',
  (url) => expect(readSetupCode(makeSetupCode(url).toLowerCase())).toBe(url),
);

test.each([makeSetupCode('ftp://example.com'), 'DBSERVERFF', 'DBSERVER1'])('%s is no set-up code', (text) => {
  expect(readSetupCode(text)).toBeNull();
});
