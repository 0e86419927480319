import { expect, test } from 'vitest';
import { ScanLog } from './scan-log';

const createBooking = (qty: number) => ({ documentId: 'PO-1', lineId: '10000', lotNo: 'L1', qty });
const accept = async () => true;
const refuse = async () => false;
const crash = () => new Promise<boolean>(() => {});

function countFindings(log: ScanLog, bookedQuantities: number[]) {
  const { losses, doubles } = log.compareWithLedger(bookedQuantities.map(createBooking));
  return { lost: losses.length, doubled: doubles.length };
}

test.each([
  [[1.1, 2.2], { lost: 0, doubled: 0 }],
  [[3.3], { lost: 0, doubled: 0 }],
  [[1.1], { lost: 1, doubled: 0 }],
  [[], { lost: 1, doubled: 0 }],
  [[1.1, 2.2, 2.2], { lost: 0, doubled: 1 }],
])('accepted scans of 1.1 and 2.2 against the ledger %j give %j', async (bookedQuantities, expected) => {
  const log = new ScanLog();
  await log.recordScan(createBooking(1.1), accept);
  await log.recordScan(createBooking(2.2), accept);
  expect(countFindings(log, bookedQuantities)).toEqual(expected);
});

test('a refused scan in the ledger is a double', async () => {
  const log = new ScanLog();
  await log.recordScan(createBooking(1), refuse);
  expect(countFindings(log, [1])).toEqual({ lost: 0, doubled: 1 });
});

test('a deleted entry in the ledger is a double', async () => {
  const log = new ScanLog();
  await log.recordScan(createBooking(1), accept);
  await log.recordDeletion([createBooking(1)], accept);
  expect(countFindings(log, [1])).toEqual({ lost: 0, doubled: 1 });
});

test.each([
  [[], 0],
  [[1], 0],
  [[1, 1], 1],
])('a scan that a crash cut off, against the ledger %j, gives %i doubles', (bookedQuantities, doubled) => {
  const log = new ScanLog();
  void log.recordScan(createBooking(1), crash);
  expect(countFindings(log, bookedQuantities)).toEqual({ lost: 0, doubled });
});
