import type { PalletRecord } from '@dockbeam/core/model/inventory';
import type { Capture } from '@dockbeam/core/model/posting';
import type { MovementRecord } from '../reports/movement-store';
import type { RecordId } from '../snapshots/snapshot-store';

export const listPalletIds = (entries: Capture[]) => [...new Set(entries.flatMap(({ palletId }) => palletId ?? []))];

export const listPalletRecordIds = (entries: Capture[]) =>
  listPalletIds(entries).map((key): RecordId => ({ type: 'pallets', key }));

/** Keeps the order of `movements` within each record. */
export function groupByPallet(movements: MovementRecord[]): Map<string, PalletRecord> {
  const records = new Map<string, PalletRecord>();
  for (const { palletId, ...movement } of movements) {
    if (palletId === null) continue;
    const { documentId, documentNumber, kind, userName } = movement;
    const { itemNo, variantCode, lotNo, expiryDate, qty, uom, perUnit } = movement;
    const record = records.get(palletId) ?? { palletId, uses: [] };
    record.uses.push({
      documentId,
      documentNumber,
      kind,
      itemNo,
      variantCode,
      lotNo,
      expiryDate,
      qty,
      uom,
      perUnit,
      userName,
    });
    records.set(palletId, record);
  }
  return records;
}
