import { randomUUID } from 'node:crypto';
import type { DocLine, WorkDocument } from '@dockbeam/core/model/document';
import type { StandInCompany } from '../company';
import { createPosting, TODAY } from './fixture';

function takeFromStock(company: StandInCompany, document: WorkDocument, line: DocLine) {
  const { bins, lots } = company.getStock(line.itemNo, document.locationCode);
  const usableLotNos = lots.filter((lot) => !lot.blocked && (lot.expiryDate ?? TODAY) >= TODAY).map((lot) => lot.lotNo);
  const rows = line.binCode ? bins.filter((row) => row.binCode === line.binCode) : lots;

  const entries = [];
  let remainingQty = Number(line.expectedQty);
  for (const { lotNo, palletId, qty: baseQty } of rows.filter((row) => usableLotNos.includes(row.lotNo))) {
    const qty = Math.min(remainingQty, Number(baseQty) / Number(line.qtyPerUom));
    if (qty > 0) entries.push({ lineId: line.id, lotNo, palletId, qty: String(qty) });
    remainingQty -= qty;
  }
  return entries;
}

/** A posting for all that is open on the document: new lots inbound, and usable stock outbound. */
export function createCompletePosting(company: StandInCompany, document: WorkDocument) {
  const isInbound = document.kind === 'receive' || document.kind === 'output';
  const newLot = { lotNo: `NEW-${document.number}`, expiryDate: '2030-01-31' };
  const entries = document.lines.flatMap((line) =>
    isInbound
      ? [{ lineId: line.id, ...newLot, palletId: randomUUID(), qty: line.expectedQty }]
      : takeFromStock(company, document, line),
  );
  return createPosting(document, entries);
}
