import type { DocLine } from '../model/document';
import { exceeds, isPositive, sum } from '../quantity';
import type { StockRow } from '../warehouse/stock-rows';
import { warnOfEarlierLot } from './advance';
import { allocateQuantity, getCapacity, type Allocation } from './allocation';
import { listAmendableEntries } from './amend';
import { checkBinChoice } from './checks/bin';
import { checkEntry } from './checks/entry';
import { checkPalletContents, isRowOfLine } from './checks/pallet';
import type { EngineContext } from './context';
import type { Draft, Entry } from './draft';
import type { Refusal } from './feedback';
import type { Label } from './label';
import { refuseInput, type Outcome } from './outcome';
import { recordAllocations } from './record';
import { getCurrentStep, getEntryBin, isPastDate } from './steps';
import { convertBaseQuantity, getMatchUnit } from './units';

/** Whether the label's pallet is recorded whole. Scanning the item first takes a part of a pallet instead. */
export const isWholePalletScan = (context: EngineContext, line: DocLine, entry: Entry, { palletId }: Label) =>
  context.flow.movesWholePallets &&
  !context.settings.perUnitScan &&
  line.palletTracked &&
  getCurrentStep(context, line, entry) === 'item' &&
  !!palletId &&
  context.getPalletContents(palletId)?.source === 'erp';

/** Whether the label is another barcode of the pallet that was just recorded whole: its content count, or its lot. */
export function repeatsWholePallet(context: EngineContext, draft: Draft, { item, lotNo, palletId, count }: Label) {
  const { worksheet } = context;
  if (draft.lastEntry?.quantitySource !== 'wholePallet' || palletId || (item && !count)) return false;
  return listAmendableEntries(context, draft).some(({ line, capture }) => {
    // Where no second such pallet fits, the barcode starts the entry for a part of one.
    if (worksheet.isOpen(line) && exceeds(capture.qty, worksheet.getRemainingQty(line))) return false;
    return (!item || item.matches.some(({ itemNo }) => itemNo === line.itemNo)) && (!lotNo || lotNo === capture.lotNo);
  });
}

function findLineForRow(context: EngineContext, focusedLine: DocLine, row: StockRow): DocLine | undefined {
  if (isRowOfLine(row, focusedLine)) return focusedLine;
  const lines = context.worksheet.findLinesByItem(row.itemNo).filter((line) => isRowOfLine(row, line));
  const acceptsRow = (line: DocLine) =>
    isPositive(getCapacity(context, line)) && !(row.binCode && checkBinChoice(context, line, row.binCode));
  return lines.find(acceptsRow) ?? lines[0];
}

function checkRow(context: EngineContext, line: DocLine, entry: Entry, rows: StockRow[]): Refusal | null {
  if (line.unsupported) return { code: 'lineUnsupported', reason: line.unsupported };
  const refusal =
    (entry.binCode ? checkBinChoice(context, line, entry.binCode) : null) ?? checkEntry(context, line, entry);
  const leavesWithEarlierLot =
    refusal?.code === 'earlierLotRequired' && rows.some(({ lotNo }) => lotNo === refusal.lotNo);
  return leavesWithEarlierLot ? null : refusal;
}

/** Restates an exceeded limit for the pallet as a whole, which may hold several lots of the item. */
function describePalletExcess(line: DocLine, rows: StockRow[], refusal: Refusal): Refusal {
  if (refusal.code !== 'overLimit') return refusal;
  const { remainingQty, uom } = refusal;
  const baseQty = sum(rows.filter((row) => isRowOfLine(row, line)).map(({ qty }) => qty));
  return { code: 'palletTooLarge', itemNo: line.itemNo, qty: convertBaseQuantity(baseQty, line), remainingQty, uom };
}

/**
 * Records everything on the entry's pallet, or nothing. Returns null where the ordinary steps apply: they refuse a
 * label that contradicts the stock, and ask for a lot or date that the company requires and the ERP does not have.
 */
export function recordWholePallet(
  context: EngineContext,
  draft: Draft,
  focusedLine: DocLine,
  scanned: Entry,
): Outcome | null {
  const { palletId } = scanned;
  if (!palletId || checkPalletContents(context, focusedLine, scanned) || isPastDate(context, scanned.expiryDate))
    return null;

  const binCode = getEntryBin(context, focusedLine, scanned);
  const rows = context.getPalletContents(palletId)?.rows.filter((row) => (row.binCode ?? binCode) === binCode) ?? [];
  const allocations: Allocation[] = [];
  for (const row of rows) {
    const line = findLineForRow(context, focusedLine, row);
    if (!line) return refuseInput({ code: 'palletHoldsOtherItem', itemNo: row.itemNo }, row);
    const labelValues = line === focusedLine ? scanned : null;
    const entry = {
      ...scanned,
      binCode,
      unit: getMatchUnit(context, line),
      lotNo: row.lotNo ?? labelValues?.lotNo ?? null,
      expiryDate: row.expiryDate ?? labelValues?.expiryDate ?? null,
    };
    if (getCurrentStep(context, line, entry) !== 'quantity') return null;
    const refusal = checkRow(context, line, entry, rows);
    const result =
      refusal ?? allocateQuantity(context, { line, entry, qty: convertBaseQuantity(row.qty, line) }, allocations);
    if (!Array.isArray(result)) return refuseInput(describePalletExcess(line, rows, result), line);
    allocations.push(...result);
  }

  const outcome = recordAllocations(context, draft, focusedLine, {
    allocations,
    quantitySource: 'wholePallet',
    confirmation: { code: 'recordedPallet', palletId },
  });
  return warnOfEarlierLot(context, focusedLine, scanned, outcome);
}
