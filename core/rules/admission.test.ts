import { describe, expect, test } from 'vitest';
import { DEFAULT_SETTINGS } from '../model/account';
import { createCapture, createLine, createUuid, PALLET_1 } from '../test/fixtures';
import { findPayloadViolation } from './admission';

const findViolation = ({
  kind = 'receive',
  lines = [{}],
  entries = [{}],
  shorts = [],
  settings = {},
  getScanSettings = () => settings,
}) =>
  findPayloadViolation(
    { kind, postingDate: '2030-01-01', lines: lines.map(createLine), entries: entries.map(createCapture), shorts },
    { ...DEFAULT_SETTINGS, ...settings },
    (entry) => ({ ...DEFAULT_SETTINGS, ...getScanSettings(entry) }),
  );

const ID = createUuid(1);
const ON_PALLET = { palletId: PALLET_1 };
const OTHER_BIN = { lines: [{ binCode: 'B1' }], entries: [{ binCode: 'B2' }] };

describe('admits', () => {
  test.each([
    ['a receipt within the tolerance', { entries: [{ qty: '11' }], settings: { overReceiptPct: 10 } }],
    ['a date that has passed since the scan', { entries: [{ expiryDate: '2027-01-07', scanDate: '2027-01-07' }] }],
    ['a shortage report', { entries: [], shorts: [{ lineId: 'line-1' }] }],
    ['a receipt in another bin', OTHER_BIN],
    ['a pick from another bin, where allowed', { ...OTHER_BIN, kind: 'prodPick', settings: { allowOtherBin: true } }],
    ['a parcel, where allowed', { kind: 'ship', settings: { palletOptional: true } }],
    [
      "an ERP's package number that is no SSCC",
      { kind: 'ship', lines: [{ palletTracked: true }], entries: [{ palletId: 'PKG-7' }] },
    ],
    [
      'a label split over two lines',
      {
        lines: [{}, {}],
        entries: [
          { ...ON_PALLET, id: ID },
          { ...ON_PALLET, lineId: 'line-2', splitFrom: ID },
        ],
      },
    ],
    ['unit scans on one pallet', { entries: Array(2).fill({ ...ON_PALLET, perUnit: true }) }],
  ])('%s', (_, posting) => {
    expect(findViolation(posting)).toBeNull();
  });
});

describe('after a change of settings', () => {
  const BEFORE = { scannedAt: '2027-01-07T08:00:00Z' };
  const AFTER = { scannedAt: '2027-01-07T09:00:00Z' };
  const changeSettings = (formerSettings, settings) => ({
    settings,
    getScanSettings: ({ scannedAt }) => (scannedAt === BEFORE.scannedAt ? formerSettings : settings),
  });
  const LOT_NOW_REQUIRED = changeSettings({}, { requireLot: true });
  const TOLERANCE_REMOVED = changeSettings({ overReceiptPct: 10 }, {});

  test.each([
    ['an earlier entry without a lot', LOT_NOW_REQUIRED, [BEFORE, { ...AFTER, lotNo: 'L1' }]],
    ['an earlier over-receipt', TOLERANCE_REMOVED, [{ ...BEFORE, qty: '11' }]],
    ['an entry that only the former settings refused', changeSettings({ requireLot: true }, {}), [BEFORE]],
  ])('admits %s', (_, change, entries) => {
    expect(findViolation({ ...change, entries })).toBeNull();
  });

  test.each([
    ['lot number is required', LOT_NOW_REQUIRED, [BEFORE, AFTER]],
    [
      'over the limit of 10',
      TOLERANCE_REMOVED,
      [
        { ...AFTER, qty: '1' },
        { ...BEFORE, qty: '10' },
      ],
    ],
  ])('refuses a later entry with "%s"', (expectedText, change, entries) => {
    expect(findViolation({ ...change, entries })).toContain(expectedText);
  });
});

describe('refuses', () => {
  test.each([
    ['12 PCS is over the limit of 11', { entries: [{ qty: '6' }, { qty: '6' }], settings: { overReceiptPct: 10 } }],
    ['not a multiple of 1 PCS', { lines: [{ qtyPrecision: '1' }], entries: [{ qty: '1.5' }] }],
    ['lot number is required', { lines: [{ lotTracked: true }] }],
    ['expiry date is required', { settings: { requireExpiry: true } }],
    ['had passed when it was scanned', { entries: [{ expiryDate: '2027-01-06', scanDate: '2027-01-07' }] }],
    ['two expiry dates', { entries: ['2028-01-01', '2028-01-02'].map((expiryDate) => ({ lotNo: 'L1', expiryDate })) }],
    ['pallet is required', { kind: 'output' }],
    ['not a valid SSCC', { kind: 'output', entries: [{ palletId: '1'.repeat(18) }] }],
    ['is recorded twice', { entries: [ON_PALLET, ON_PALLET] }],
    ["bin B2 is not the line's B1", { ...OTHER_BIN, kind: 'prodPick' }],
    ['cannot be posted from a handheld', { lines: [{ unsupported: 'serialTracked' }] }],
    ['belongs to no line', { entries: [{ lineId: 'line-9' }] }],
    ['is empty', { entries: [] }],
    ['lists a line twice', { lines: [{}, { id: 'line-1' }] }],
    ['lists an entry twice', { entries: [{ id: ID }, { id: ID }] }],
    ['short twice', { shorts: Array(2).fill({ lineId: 'line-1' }) }],
  ])('with "%s"', (expectedText, posting) => {
    expect(findViolation(posting)).toContain(expectedText);
  });
});
