import type { DocLine } from '../../model/document';
import { exceeds, isPositive, type Quantity } from '../../quantity';
import { getLotInfo } from '../../warehouse/availability';
import type { EngineContext } from '../context';
import type { Entry } from '../draft';
import type { Refusal } from '../feedback';
import { isPastDate } from '../steps';
import { findEarlierLot, findKnownLot, getEntryAvailability } from '../stock';

/** Without `qty`, any available quantity is enough. */
export function checkAvailability(context: EngineContext, line: DocLine, entry: Entry, qty?: Quantity): Refusal | null {
  if (!context.isOutbound) return null;
  const availableQty = getEntryAvailability(context, line, entry);
  if (qty ? !exceeds(qty, availableQty) : isPositive(availableQty)) return null;
  return { code: entry.lotNo ? 'lotNotAvailable' : 'itemNotAvailable', availableQty, uom: line.uom };
}

function checkOutboundLot(context: EngineContext, line: DocLine, entry: Entry): Refusal | null {
  const { unit, lotNo, expiryDate } = entry;

  if (expiryDate && isPastDate(context, expiryDate)) return { code: 'lotExpired', expiryDate };

  const shortage = unit || lotNo ? checkAvailability(context, line, entry) : null;
  if (shortage || context.settings.earliestExpiryFirst !== 'enforce') return shortage;
  const earlierLot = findEarlierLot(context, line, entry);
  return earlierLot && { code: 'earlierLotRequired', ...earlierLot };
}

function checkInboundLot(context: EngineContext, line: DocLine, { lotNo, expiryDate }: Entry): Refusal | null {
  if (!lotNo) return null;
  const erpLot = getLotInfo(context.catalog.getStock(line.itemNo), line.variantCode, lotNo);
  if (line.expiryTracked && erpLot?.expiryDate === null) return { code: 'lotHasNoExpiry', lotNo };

  // A past date is not compared: it stays in the entry and is refused at the expiry step.
  if (!expiryDate || isPastDate(context, expiryDate)) return null;
  const knownDate = findKnownLot(context, line, lotNo)?.expiryDate;
  return knownDate && knownDate !== expiryDate ? { code: 'expiryMismatch', lotNo, expiryDate: knownDate } : null;
}

/** The ERP posts a blocked lot in neither direction. */
export const checkLotBlock = (context: EngineContext, line: DocLine, { lotNo }: Entry): Refusal | null =>
  lotNo && findKnownLot(context, line, lotNo)?.blocked ? { code: 'lotBlocked', lotNo } : null;

export const checkLot = (context: EngineContext, line: DocLine, entry: Entry) =>
  checkLotBlock(context, line, entry) ??
  (context.isOutbound ? checkOutboundLot : checkInboundLot)(context, line, entry);
