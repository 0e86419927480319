import { expect, test } from 'vitest';
import { ScanLog } from './scan-log';

const createBooking = (qty: number) => ({ documentId: 'PO-1', lineId: '10000', lotNo: 'L1', qty });
const acceptInput = async () => true;
const refuseInput = async () => false;
const simulateCrash = () => new Promise<boolean>(() => {});

function countFindings(log: ScanLog, bookedQuantities: number[]) {
  const { losses, duplicates } = log.compareWithLedger(bookedQuantities.map(createBooking));
  return { lost: losses.length, doubled: duplicates.length };
}

test.each([
  [[1.1, 2.2], { lost: 0, doubled: 0 }],
  [[3.3], { lost: 0, doubled: 0 }],
  [[1.1], { lost: 1, doubled: 0 }],
  [[], { lost: 1, doubled: 0 }],
  [[1.1, 2.2, 2.2], { lost: 0, doubled: 1 }],
])('accepted scans of 1.1 and 2.2 against the ledger %j give %j', async (bookedQuantities, expected) => {
  const log = new ScanLog();
  await log.recordScan(createBooking(1.1), acceptInput);
  await log.recordScan(createBooking(2.2), acceptInput);
  expect(countFindings(log, bookedQuantities)).toEqual(expected);
});

test('a refused scan in the ledger is a duplicate', async () => {
  const log = new ScanLog();
  await log.recordScan(createBooking(1), refuseInput);
  expect(countFindings(log, [1])).toEqual({ lost: 0, doubled: 1 });
});

test('a deleted entry in the ledger is a duplicate', async () => {
  const log = new ScanLog();
  await log.recordScan(createBooking(1), acceptInput);
  await log.recordDeletion([createBooking(1)], acceptInput);
  expect(countFindings(log, [1])).toEqual({ lost: 0, doubled: 1 });
});

test.each([
  [[], 0],
  [[1], 0],
  [[1, 1], 1],
])('a scan that a crash interrupted, against the ledger %j, gives %i duplicates', (bookedQuantities, doubled) => {
  const log = new ScanLog();
  void log.recordScan(createBooking(1), simulateCrash);
  expect(countFindings(log, bookedQuantities)).toEqual({ lost: 0, doubled });
});
