import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, toYymmdd } from '../dates';
import { LIMITS } from '../limits';
import { GS } from './barcode';
import { toBracketed, toElementString } from './elements';
import { IDENTIFIERS } from './identifiers';
import { withCheckDigit } from './keys';
import { parseBarcode } from './parse';
import { corpus, CORPUS_DATE } from './test/corpus';

const GTIN = '09521234543213';
const parseScan = (raw) => parseBarcode(raw, CORPUS_DATE);

describe('the corpus', () => {
  test('has 117 scans', () => expect(corpus).toHaveLength(117));

  test.each(corpus.filter((scan) => scan.expect))('$id reads its fields: $note', (scan) => {
    const expectedFields = Object.entries(scan.expect).map(([name, value]) => [name, String(value)]);
    expect(parseScan(scan.raw).fields).toEqual(Object.fromEntries(expectedFields));
  });

  test.each(corpus.filter((scan) => scan.plain))('$id is plain text: $note', ({ raw, text }) => {
    expect(parseScan(raw)).toMatchObject({ reading: 'plain', text });
  });

  test.each(corpus.filter((scan) => scan.refuse))('$id is refused as $refuse: $note', ({ raw, refuse }) => {
    expect(parseScan(raw).refusal).toBe(refuse);
  });
});

test('knows all 541 application identifiers', () => expect(IDENTIFIERS.size).toBe(541));

describe('plain codes that resemble GS1 data', () => {
  test.each(['10D9T', '12345678', '1000', '21', '3012', '9901', '17281231A'])('%s stays plain text', (text) => {
    expect(parseScan(text)).toMatchObject({ reading: 'plain', text });
  });

  test('a lot that passes a check digit by chance keeps its text', () => {
    expect(parseScan('12345670')).toMatchObject({ reading: 'bare-gtin', text: '12345670' });
  });
});

describe('GTIN lengths', () => {
  test.each(['614141332953', '0614141332953', '00614141332953', '0100614141332953', 'https://x.test/01/614141332953'])(
    '%s is padded to 14 digits',
    (raw) => expect(parseScan(raw).fields).toEqual({ gtin: '00614141332953' }),
  );

  test('the indicator digit of a case is kept', () => {
    expect(parseScan('19521234543210').fields).toEqual({ gtin: '19521234543210' });
  });
});

describe('a lost separator', () => {
  test('is flagged, and the lot is not split', () => {
    expect(parseScan(`01${GTIN}10L5810117271126`)).toMatchObject({
      fields: { lot: 'L5810117271126' },
      lostSeparator: { lot: 'L58101', expiry: '2027-11-26' },
    });
  });

  test('is flagged before a best-before date', () => {
    expect(parseScan(`${GS}01${GTIN}10A15280200`).lostSeparator).toEqual({ lot: 'A', expiry: '2028-02-29' });
  });

  test.each([
    ['the scan has an inner GS', `01${GTIN}10L117271126${GS}21S`],
    ['the scan has an expiry date', `01${GTIN}1728010110L117271126`],
    ['the digits are no date', `01${GTIN}10L117271326`],
    ['the form has no separators', `(01)${GTIN}(10)L117271126`],
  ])('is not flagged when %s', (_, raw) => expect(parseScan(raw).lostSeparator).toBeUndefined());
});

test('day 00 is the last day of the named month', () => {
  expect(parseScan(']C117190700').fields).toEqual({ expiry: '2019-07-31' });
});

test('AI 320n is a weight in pounds', () => {
  expect(parseScan(']C13202001250').fields).toEqual({ netWeightLb: '12.5' });
});

test.each([`]C13748${GS}30576`, `]C130576${GS}3748`])('AI 37 has priority over AI 30 in %j', (raw) => {
  expect(parseScan(raw).fields).toEqual({ count: '48' });
});

test('the bracketed form may have the spaces that labels print', () => {
  expect(parseScan(`(01) ${GTIN} (10) L1`).fields).toEqual({ gtin: GTIN, lot: 'L1' });
});

test('a Digital Link with a malformed percent escape keeps the character', () => {
  expect(parseScan(`https://x.test/01/${GTIN}/10/50%`).fields).toEqual({ gtin: GTIN, lot: '50%' });
});

test('a scan over the length limit is refused', () => {
  expect(parseScan('A'.repeat(LIMITS.scanLength + 1)).refusal).toBe('too-long');
});

describe('properties', () => {
  const token = fc.constantFrom(
    ...`]C1 ]E0 ]E4 ]I1 ( ) 00 01 10 17 3103 ${GS} ${GTIN} https://x/ / % ? & =`.split(' '),
  );
  const mutatedScan = fc
    .tuple(fc.constantFrom(...corpus), fc.nat(60), fc.nat(3), fc.string({ unit: 'binary', maxLength: 2 }))
    .map(([{ raw }, index, deleteCount, inserted]) => raw.slice(0, index) + inserted + raw.slice(index + deleteCount));
  const anyScan = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: token, maxLength: 14 }), mutatedScan);

  const label = fc.record({
    gtin: fc.stringMatching(/^\d{13}$/).map(withCheckDigit),
    lot: fc.stringMatching(/^[A-Za-z0-9/._%&+-]{1,20}$/),
    expiry: fc.integer({ min: -15_000, max: 15_000 }).map((days) => addDays(CORPUS_DATE, days)),
    count: fc.integer({ min: 1, max: 99_999_999 }).map(String),
  });
  const toElements = ({ gtin, lot, expiry, count }) => [
    ['01', gtin],
    ['10', lot],
    ['17', toYymmdd(expiry)],
    ['30', count],
  ];

  test('every input has a result, and a refused one has no fields', () => {
    const property = fc.property(anyScan, (raw) => {
      const barcode = parseScan(raw);
      return barcode.raw === raw && (barcode.reading !== 'refused' || Object.keys(barcode.fields).length === 0);
    });
    fc.assert(property, { seed: 1, numRuns: 10_000 });
  });

  test.each([
    ['an unmarked element string', toElementString],
    ['an element string in reverse order', (elements) => `]d2${toElementString(elements.toReversed())}\r\n`],
    ['the bracketed form', toBracketed],
    ['a Digital Link', (elements) => `https://x.test/${elements.flat().map(encodeURIComponent).join('/')}`],
  ])('fields survive a round trip through %s', (_, encodeElements) => {
    const property = fc.property(label, (fields) => {
      expect(parseScan(encodeElements(toElements(fields))).fields).toEqual(fields);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('changing any one digit of a marked GTIN is refused', () => {
    const property = fc.property(label, fc.nat(13), fc.integer({ min: 1, max: 9 }), ({ gtin }, index, offset) => {
      const changedGtin = gtin.slice(0, index) + ((Number(gtin[index]) + offset) % 10) + gtin.slice(index + 1);
      expect(parseScan(`]C101${changedGtin}`).refusal).toBe('check-digit');
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
