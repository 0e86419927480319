import type { DocLine } from '../../model/document';
import { compareLabels, toPalletLabel, type PalletLabel } from '../../rules/pallet-reuse';
import type { StockRow } from '../../warehouse/stock-rows';
import type { EngineContext } from '../context';
import type { Entry } from '../draft';
import type { Refusal } from '../feedback';
import { getEntryBin, isStepRequired } from '../steps';

/** `userName` is null for an entry that is still on this device. */
type EarlierLabel = PalletLabel & { documentNumber: string; userName: string | null };

export const isRowOfLine = (row: Pick<StockRow, 'itemNo' | 'variantCode'>, line: DocLine) =>
  row.itemNo === line.itemNo && row.variantCode === line.variantCode;

const listEarlierLabels = (context: EngineContext, palletId: string): EarlierLabel[] => [
  ...context.listPalletEntries(palletId).map(({ header, line, capture }) => ({
    ...toPalletLabel({ documentId: header.id, kind: header.kind }, line, capture),
    documentNumber: header.number,
    userName: null,
  })),
  ...(context.catalog.getPallet(palletId)?.uses ?? []),
];

export function checkPalletReuse(context: EngineContext, line: DocLine, entry: Entry): Refusal | null {
  const { worksheet, kind, settings } = context;
  const { palletId, lotNo } = entry;
  if (!palletId) return null;
  const label = toPalletLabel({ documentId: worksheet.document.id, kind }, line, {
    lotNo,
    perUnit: settings.perUnitScan,
  });
  const awaitsLot = entry.unit !== null && lotNo === null && isStepRequired(context, line, entry, 'lot');

  for (const earlier of listEarlierLabels(context, palletId)) {
    const { itemNo, variantCode, documentNumber, userName } = earlier;
    // A recorded SSCC cannot start an entry: scanned twice by accident, it would attach to the next pallet's goods.
    const reason = compareLabels(line, entry.unit ? label : { ...label, itemNo, variantCode }, earlier);
    if (reason === 'otherOutput') return { code: 'palletInOtherOutput', palletId, documentNumber };
    if (reason === 'sameLabel' && !awaitsLot) {
      return userName === null ? { code: 'palletRecorded', palletId } : { code: 'palletPosted', palletId, userName };
    }
  }
  return null;
}

/** Outbound, a known pallet must hold the entry's goods. An unknown one is a pallet that is being packed. */
export function checkPalletContents(context: EngineContext, line: DocLine, entry: Entry): Refusal | null {
  const { palletId, lotNo } = entry;
  if (!palletId || !context.isOutbound) return null;
  const contents = context.getPalletContents(palletId);
  if (!contents && !line.palletTracked) return null;
  const [firstRow] = contents?.rows ?? [];
  if (!contents || !firstRow) return { code: 'palletNotAvailable', palletId };

  const itemRows = contents.rows.filter((row) => isRowOfLine(row, line));
  if (itemRows.length === 0) return { code: 'palletHoldsOtherItem', itemNo: firstRow.itemNo };
  const otherLotNo = findOtherValue(itemRows, 'lotNo', lotNo);
  if (otherLotNo) return { code: 'palletHoldsOtherLot', lotNo: otherLotNo };
  const otherBinCode = findOtherValue(itemRows, 'binCode', getEntryBin(context, line, entry));
  return otherBinCode ? { code: 'palletInOtherBin', binCode: otherBinCode } : null;
}

/** The first row's value of `field`, if no row can have `expected` there. */
function findOtherValue(rows: StockRow[], field: 'lotNo' | 'binCode', expected: string | null): string | null {
  if (expected === null || rows.some((row) => (row[field] ?? expected) === expected)) return null;
  return rows[0]?.[field] ?? null;
}
