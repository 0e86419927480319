import { GS } from '@dockbeam/core/barcode/barcode';
import { expect, test } from 'vitest';
import { diagnoseScan, TEST_TEXT } from './scanner-diagnosis';

const listProblems = (received, { origin = 'wedge', separator = null } = {}) =>
  diagnoseScan({ received, origin }, separator)?.map(({ code }) => code);

test.each([
  ['a correct scan', `]d2${TEST_TEXT}`, []],
  ['a leading GS instead of the AIM prefix', GS + TEST_TEXT, []],
  ['no AIM prefix', TEST_TEXT, ['noPrefix']],
  ['a dropped GS', ']d2010952123454321310Zy-a/Q_117281231', ['lostSeparator']],
  ['GS sent as its Alt code', ']d2010952123454321310Zy-a/Q_102917281231', ['wrongSeparator']],
  ['Caps Lock', `]D2010952123454321310zY-A/q_1${GS}17281231`, ['capsLock']],
  ['conversion to upper case', `]d2${TEST_TEXT}`.toUpperCase(), ['capsLock']],
  ['an Italian layout', `+d2010952123454321310Zy'a-Q?1${GS}17281231`, ['keyboardLayout']],
  ['a German layout', `+d2010952123454321310Yzßa-Q?1${GS}17281231`, ['keyboardLayout']],
  ['a French layout', `$déà&àç(é&é"'('"é&"&àWy)q!A°&&è_é&é"&`, ['keyboardLayout']],
  ['three faults at once', "+D2010952123454321310zY'A-q?117281231", ['lostSeparator', 'keyboardLayout', 'capsLock']],
  ['a dropped key', `]d2${TEST_TEXT.replace('a', '')}`, ['missingCharacters']],
  ['a truncated scan', `]d2${TEST_TEXT.slice(0, -3)}`, ['missingCharacters']],
  ['a custom prefix', `SCAN:${TEST_TEXT}`, ['extraCharacters']],
  ['a custom suffix', `]d2${TEST_TEXT}#`, ['extraCharacters']],
])('diagnoses %s', (_, received, expectedCodes) => expect(listProblems(received)).toEqual(expectedCodes));

test('does not expect an AIM prefix from the camera', () => {
  expect(listProblems(TEST_TEXT, { origin: 'camera' })).toEqual([]);
});

test('names a stand-in separator that is not set', () => {
  const scan = { received: `]d2${TEST_TEXT.replace(GS, '~')}`, origin: 'wedge' };
  expect(diagnoseScan(scan, '|')).toEqual([{ code: 'standInNotSet', separator: '~' }]);
});

test('accepts the stand-in separator that is set', () => {
  expect(listProblems(`]d2${TEST_TEXT.replace(GS, '~')}`, { separator: '~' })).toEqual([]);
});

test('returns null for another barcode', () => {
  expect(diagnoseScan({ received: ']C101106141419775021726123110L1', origin: 'wedge' }, null)).toBeNull();
});
