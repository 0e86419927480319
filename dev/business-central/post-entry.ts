/** Posts one entry of a line to stock, with the checks of tracking, lots and bins. Each throws an `ODataError`. */
import type { DocumentKind } from '@dockbeam/core/model/document';
import type { PayloadEntry } from './check-lines';
import { joinKey, type ItemRecord, type LedgerEntry, type LocationRecord } from './company-state';
import type { LineJson } from './document-json';
import { EMPTY_DATE, roundDecimal, toCode } from './field-values';
import { checkStringLength, DialogError, ODataError } from './odata-error';
import type { StockTransaction } from './stock-transaction';

const BIN_CODE_LENGTH = 20;
const TRACKING_NO_LENGTH = 50;

const ENTRY_TYPES: Record<DocumentKind, LedgerEntry['entryType'][]> = {
  receive: ['Purchase'],
  prodPick: ['Take', 'Place'],
  consumption: ['Consumption'],
  output: ['Output'],
  ship: ['Sale'],
};
const INBOUND_ENTRY_TYPES: LedgerEntry['entryType'][] = ['Purchase', 'Place', 'Output'];

interface EntryContext {
  transaction: StockTransaction;
  kind: DocumentKind;
  postingDate: string;
  location: LocationRecord;
  item: ItemRecord;
  line: LineJson;
}

type PostedMovement = Pick<
  LedgerEntry,
  'entryType' | 'binCode' | 'lotNo' | 'expiryDate' | 'palletId' | 'qty' | 'baseQty'
>;

function assignCodeFields(entry: PayloadEntry): PayloadEntry {
  const codes = { binCode: toCode(entry.binCode), lotNo: toCode(entry.lotNo), palletId: toCode(entry.palletId) };
  checkStringLength(codes.binCode, BIN_CODE_LENGTH);
  checkStringLength(codes.lotNo, TRACKING_NO_LENGTH);
  checkStringLength(codes.palletId, TRACKING_NO_LENGTH);
  return { ...entry, ...codes };
}

function checkTracking({ itemNo, lotTracked, palletTracked }: LineJson, { lotNo, palletId }: PayloadEntry) {
  if (lotTracked && !lotNo) throw new DialogError(`You must assign a lot number for item ${itemNo}.`);
  if (palletTracked && !palletId) throw new DialogError(`You must assign a package number for item ${itemNo}.`);
  if ((lotNo && !lotTracked) || (palletId && !palletTracked)) {
    throw new DialogError(`Item Tracking Code must have a value in Item: No.=${itemNo}. It cannot be zero or empty.`);
  }
}

/** Checks the entry's lot, registers a new one, and returns the lot's expiry date. */
function resolveExpiryDate({ transaction, kind, postingDate, item, line }: EntryContext, entry: PayloadEntry): string {
  if (!entry.lotNo) return EMPTY_DATE;
  const lotKey = joinKey(item.itemNo, line.variantCode, entry.lotNo);
  const knownLot = transaction.findLot(lotKey);
  const lot = knownLot ?? { expiryDate: EMPTY_DATE, blocked: false };
  if (lot.blocked) {
    throw new DialogError(
      `Blocked must be equal to 'No' in Lot No. Information: Item No.=${item.itemNo}, Lot No.=${entry.lotNo}.`,
    );
  }

  const hasExpiryDate = lot.expiryDate !== EMPTY_DATE;
  if (kind !== 'receive' && kind !== 'output') {
    if (item.strictExpiry && hasExpiryDate && lot.expiryDate < postingDate) {
      throw new DialogError(`Expiration Date is before the posting date for lot ${entry.lotNo}.`);
    }
    return lot.expiryDate;
  }

  if (!line.expiryTracked) return EMPTY_DATE;
  if (entry.expiryDate === EMPTY_DATE) {
    throw new DialogError(`Expiration Date must have a value for lot ${entry.lotNo}. It cannot be zero or empty.`);
  }
  // A known lot keeps its date even if that is blank.
  if (knownLot && lot.expiryDate !== entry.expiryDate) {
    const expectedDate = hasExpiryDate ? lot.expiryDate : '';
    throw new DialogError(`Expiration Date must be equal to '${expectedDate}' for lot ${entry.lotNo}.`);
  }
  transaction.setLot(lotKey, { ...lot, expiryDate: entry.expiryDate });
  return entry.expiryDate;
}

function checkBin(location: LocationRecord, binCode: string, isInbound: boolean) {
  if (!binCode) throw new DialogError('Bin Code must have a value. It cannot be zero or empty.');
  const bin = location.bins.get(binCode);
  if (!bin) {
    throw new ODataError(
      400,
      'Internal_InvalidTableRelation',
      `The field Bin Code contains a value (${binCode}) that cannot be found in the related table (Bin).`,
    );
  }
  if (isInbound ? bin.inboundBlocked : bin.outboundBlocked) {
    throw new DialogError(`Block Movement must not be ${isInbound ? 'Inbound' : 'Outbound'} in Bin ${binCode}.`);
  }
}

/** Business Central rounds a base quantity to the base unit's precision, so 0.33333 of a box of 12 is 4 pieces. */
function toBaseQty({ item, line }: EntryContext, qty: number): number {
  return roundDecimal(Math.round((qty * line.qtyPerUom) / item.qtyPrecision) * item.qtyPrecision);
}

export function postEntry(context: EntryContext, payloadEntry: PayloadEntry): PostedMovement[] {
  const { transaction, kind, location, item, line } = context;
  const entry = assignCodeFields(payloadEntry);
  const { lotNo, palletId, qty } = entry;
  checkTracking(line, entry);
  const expiryDate = resolveExpiryDate(context, entry);

  return ENTRY_TYPES[kind].map((entryType) => {
    const isInbound = INBOUND_ENTRY_TYPES.includes(entryType);
    let binCode = '';
    if (location.bins.size > 0) {
      binCode = entryType === 'Place' ? line.toBinCode : entry.binCode || line.binCode;
      checkBin(location, binCode, isInbound);
      if (entryType === 'Take' && binCode === line.toBinCode) {
        throw new DialogError(`You cannot take from bin ${binCode}, where the pick places the items.`);
      }
    }

    const baseQty = toBaseQty(context, qty) * (isInbound ? 1 : -1);
    const tracking = { variantCode: line.variantCode, lotNo, palletId };
    transaction.applyMovement({ item, locationCode: location.code, binCode, ...tracking, qty: baseQty });
    return {
      entryType,
      binCode: binCode || null,
      lotNo: lotNo || null,
      expiryDate: expiryDate === EMPTY_DATE ? null : expiryDate,
      palletId: palletId || null,
      qty,
      baseQty,
    };
  });
}
