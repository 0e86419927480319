import { expect, test } from 'vitest';
import { addDays, fromYymmdd, localDate, parseTypedDate, toYymmdd } from './dates';

const TODAY = '2027-01-07';

test.each([
  ['261231', '2026-12-31'],
  ['190700', '2019-07-31'],
  ['280200', '2028-02-29'],
  ['000229', '2000-02-29'],
  ['771231', '2077-12-31'],
  ['780101', '1978-01-01'],
])('fromYymmdd reads %s as %s', (text, expected) => expect(fromYymmdd(text, TODAY)).toBe(expected));

test('the century window moves with today', () => expect(fromYymmdd('050101', '2060-01-01')).toBe('2105-01-01'));

test.each(['271301', '270001', '270000', '270229', '270431', '27011', '27-1-1'])('fromYymmdd rejects %s', (text) => {
  expect(fromYymmdd(text, TODAY)).toBeNull();
});

test.each(['270309', ' 270309 ', '2027-03-09', '20270309', '2027/3/9', '2027.03.09'])(
  'parseTypedDate reads %j',
  (text) => expect(parseTypedDate(text, TODAY)).toBe('2027-03-09'),
);

test.each(['09/03/27', '09.03.2027', '09032027', '2027-02-30', ''])('parseTypedDate rejects %j', (text) => {
  expect(parseTypedDate(text, TODAY)).toBeNull();
});

test('toYymmdd drops the century', () => expect(toYymmdd('2027-03-09')).toBe('270309'));

test('addDays crosses a year boundary', () => expect(addDays(TODAY, -7)).toBe('2026-12-31'));

test.each([0, 23])('localDate uses the local calendar at hour %i', (hour) => {
  expect(localDate(new Date(2027, 0, 7, hour, 30))).toBe(TODAY);
});
