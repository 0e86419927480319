import type { DocLine, DocumentKind, WorkDocument } from '../model/document';
import type { ItemStock } from '../model/inventory';
import type { Capture } from '../model/posting';
import { minus, times, type Quantity } from '../quantity';
import { isOutbound } from '../rules/flows';

/** One document's entries on this device that the copy of the ERP's stock does not reflect yet. */
export interface PendingDocument {
  header: Pick<WorkDocument, 'id' | 'kind' | 'number'>;
  /** Post has been pressed. */
  inPosting: boolean;
  lines: ReadonlyMap<string, DocLine>;
  captures: ReadonlyMap<string, Capture>;
}

export interface PendingEntry extends Pick<PendingDocument, 'header' | 'inPosting'> {
  line: DocLine;
  capture: Capture;
}

/** A change to one item's stock, with only the tracking that the ERP keeps. */
export interface Movement extends Pick<Capture, 'binCode' | 'lotNo' | 'expiryDate' | 'palletId'> {
  variantCode: string;
  /** In base units; negative for goods taken. */
  qty: Quantity;
}

export function findPendingEntries(
  documents: readonly PendingDocument[],
  predicate: (line: DocLine, capture: Capture) => boolean,
): PendingEntry[] {
  const entries: PendingEntry[] = [];
  for (const { header, inPosting, lines, captures } of documents) {
    for (const capture of captures.values()) {
      const line = lines.get(capture.lineId);
      if (line && predicate(line, capture)) entries.push({ header, inPosting, line, capture });
    }
  }
  return entries;
}

/**
 * Goods are taken at the scan, but brought only once Post is pressed: postings are sent in order, so only then will
 * the ERP have them before a later posting needs them.
 */
export function toMovements(kind: DocumentKind, line: DocLine, capture: Capture, inPosting: boolean): Movement[] {
  if (!isOutbound(kind) && !inPosting) return [];
  const inboundMovement: Movement = {
    variantCode: line.variantCode,
    binCode: capture.binCode,
    lotNo: line.lotTracked ? capture.lotNo : null,
    expiryDate: line.lotTracked ? capture.expiryDate : null,
    palletId: line.palletTracked ? capture.palletId : null,
    qty: times(capture.qty, line.qtyPerUom),
  };
  if (!isOutbound(kind)) return [inboundMovement];
  const outboundMovement = { ...inboundMovement, qty: minus('0', inboundMovement.qty) };
  return inPosting && line.toBinCode
    ? [outboundMovement, { ...inboundMovement, binCode: line.toBinCode }]
    : [outboundMovement];
}

export const listMovements = (entries: readonly PendingEntry[]) =>
  entries.flatMap(({ header, line, capture, inPosting }) => toMovements(header.kind, line, capture, inPosting));

/** Appends the movements as signed rows, so readers must sum the rows of one key. */
export function applyMovements(stock: ItemStock, movements: readonly Movement[]): ItemStock {
  if (movements.length === 0) return stock;
  const isTrackedByBin = (field: 'lotNo' | 'palletId') =>
    stock.bins.length === 0 || stock.bins.some((row) => row[field]);
  const binsTrackLots = isTrackedByBin('lotNo');
  const binsTrackPallets = isTrackedByBin('palletId');

  const bins = [...stock.bins];
  const lots = [...stock.lots];
  for (const { binCode, expiryDate, variantCode, lotNo, palletId, qty } of movements) {
    lots.push({ variantCode, lotNo, palletId, expiryDate, qty, blocked: false });
    if (!binCode) continue;
    const binLotNo = binsTrackLots ? lotNo : null;
    const binPalletId = binsTrackPallets ? palletId : null;
    bins.push({ variantCode, binCode, lotNo: binLotNo, palletId: binPalletId, qty, blocked: false });
  }
  return { itemNo: stock.itemNo, bins, lots };
}
