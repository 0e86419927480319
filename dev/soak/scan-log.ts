import { exceeds, minus, plus, toQuantity, type Quantity } from '@dockbeam/core/quantity';

interface Booking {
  documentId: string;
  lineId: string;
  lotNo: string | null;
  qty: Quantity | number;
}

interface Change {
  key: string;
  /** Negative for a deletion. */
  qty: Quantity;
  /** A change stays in doubt if the app crashes before the user learns its result. */
  state: 'inDoubt' | 'confirmed' | 'refused';
}

/** The ERP books the sum of a posting's entries for one line and lot. */
const toKey = ({ documentId, lineId, lotNo }: Booking) => `${documentId} ${lineId} ${lotNo}`;

function sumByKey(changes: Pick<Change, 'key' | 'qty'>[]): Map<string, Quantity> {
  const totals = new Map<string, Quantity>();
  for (const { key, qty } of changes) totals.set(key, plus(totals.get(key) ?? '0', qty));
  return totals;
}

/**
 * What the ledger must hold, derived only from the results shown to users. Quantities are random to five decimal places, so
 * that a loss and a double do not cancel each other out.
 */
export class ScanLog {
  private readonly changes: Change[] = [];

  /** `submitScan` resolves to whether the entry got the good tone. */
  recordScan(booking: Booking, submitScan: () => Promise<boolean>): Promise<void> {
    return this.recordChanges([booking], submitScan);
  }

  /** `deleteEntries` resolves to whether the user saw them deleted. */
  recordDeletion(bookings: Booking[], deleteEntries: () => Promise<boolean>): Promise<void> {
    const reversals = bookings.map((booking) => ({ ...booking, qty: minus('0', toQuantity(booking.qty)) }));
    return this.recordChanges(reversals, deleteEntries);
  }

  /** Describes each line and lot whose total in `ledger` is too low (lost) or too high (doubled). */
  compareWithLedger(ledger: Booking[]): { losses: string[]; duplicates: string[] } {
    const ledgerTotals = sumByKey(ledger.map((booking) => ({ key: toKey(booking), qty: toQuantity(booking.qty) })));
    const confirmedTotals = sumByKey(this.changes.filter(({ state }) => state === 'confirmed'));
    const changesInDoubt = this.changes.filter(({ state }) => state === 'inDoubt');

    const losses: string[] = [];
    const duplicates: string[] = [];
    for (const key of new Set([...confirmedTotals.keys(), ...ledgerTotals.keys()])) {
      const actual = ledgerTotals.get(key) ?? '0';
      const expected = confirmedTotals.get(key) ?? '0';
      const validTotals = changesInDoubt
        .filter((change) => change.key === key)
        .reduce((totals, { qty }) => totals.flatMap((total) => [total, plus(total, qty)]), [expected]);
      if (validTotals.includes(actual)) continue;
      (exceeds(actual, expected) ? duplicates : losses).push(`${key}: expected ${expected}, booked ${actual}`);
    }
    return { losses, duplicates };
  }

  private async recordChanges(bookings: Booking[], applyChanges: () => Promise<boolean>): Promise<void> {
    const changes = bookings.map((booking): Change => ({
      key: toKey(booking),
      qty: toQuantity(booking.qty),
      state: 'inDoubt',
    }));
    this.changes.push(...changes);
    const state = (await applyChanges()) ? 'confirmed' : 'refused';
    for (const change of changes) change.state = state;
  }
}
