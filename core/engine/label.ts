import type { Barcode, ReadBarcode } from '../barcode/barcode';
import type { DocLine } from '../model/document';
import { normaliseCode } from '../model/fields';
import type { ItemMatch } from '../warehouse/catalog';
import { isRowOfLine } from './checks/pallet';
import type { EngineContext } from './context';
import { resetEntry, type Entry, type Unit } from './draft';
import type { Refusal } from './feedback';
import { STEPS, type Step } from './input';
import { getStepValue, isPastDate, markStepsFilled } from './steps';
import { findKnownLot } from './stock';
import { getMatchUnit } from './units';

type LabelField = 'lotNo' | 'expiryDate' | 'palletId' | 'count' | 'weight';

/** What one barcode or typed value says about the goods. Codes are normalised. */
export interface Label extends Partial<Pick<Entry, LabelField>> {
  /** `matches` is empty for a code that the device does not know. */
  item?: { code: string; matches: ItemMatch[] };
  typed: boolean;
}

/** The document's own item numbers match even if the catalog has not received those items yet. */
export function resolveItem({ catalog, worksheet }: EngineContext, barcode: Barcode): NonNullable<Label['item']> {
  const itemNo = normaliseCode(barcode.text);
  const matches = catalog.resolveBarcode(barcode);
  return {
    code: barcode.fields.contentGtin ?? barcode.fields.gtin ?? itemNo,
    matches: worksheet.hasItem(itemNo) ? [...matches, { itemNo, variantCode: '', uom: null }] : matches,
  };
}

/** Label printers fill an unused count or weight with zeros. */
const omitZero = (qty: string | undefined) => (qty === '0' ? undefined : qty);

export function readLabel(context: EngineContext, barcode: ReadBarcode, typed: boolean): Label {
  const { gtin, contentGtin, lot, expiry, bestBefore, sscc, count, netWeightKg, netWeightLb } = barcode.fields;
  const weightQty = omitZero(netWeightKg ?? netWeightLb);
  return {
    item: (contentGtin ?? gtin) ? resolveItem(context, barcode) : undefined,
    lotNo: lot && normaliseCode(lot),
    expiryDate: expiry ?? bestBefore,
    palletId: sscc,
    count: omitZero(count),
    weight: weightQty ? { qty: weightQty, unit: netWeightKg ? 'kg' : 'lb' } : undefined,
    typed,
  };
}

const isDifferent = (a: string | null | undefined, b: string | null | undefined) => !!a && !!b && a !== b;

export function findContradiction(values: Partial<Pick<Entry, LabelField>>, label: Label): Step | null {
  if (isDifferent(values.palletId, label.palletId)) return 'pallet';
  if (isDifferent(values.lotNo, label.lotNo)) return 'lot';
  if (isDifferent(values.expiryDate, label.expiryDate)) return 'expiry';
  const isOtherWeight =
    values.weight?.unit === label.weight?.unit && isDifferent(values.weight?.qty, label.weight?.qty);
  return isOtherWeight || isDifferent(values.count, label.count) ? 'quantity' : null;
}

/** Outbound, whether goods are taken from the pallet rather than packed on it. Its lot then belongs to it. */
export const isStockPallet = (context: EngineContext, palletId: string | null | undefined) =>
  context.isOutbound && !!palletId && context.getPalletContents(palletId) !== null;

function fillsReopenedStep({ reopenedStep }: Entry, { item, lotNo, expiryDate, palletId }: Label): boolean {
  const values: Partial<Record<Step, unknown>> = { item, lot: lotNo, expiry: expiryDate, pallet: palletId };
  return reopenedStep !== null && Boolean(values[reopenedStep]);
}

/** Per-unit mode: another lot or pallet starts a new entry, unless a scanned unit is still waiting to be counted. */
function startNextCount(context: EngineContext, entry: Entry, label: Label): Entry | null {
  const palletId = isStockPallet(context, entry.palletId) ? null : entry.palletId;
  const withoutLot = { ...entry, lotNo: null, expiryDate: null, palletId };
  if (isDifferent(entry.lotNo, label.lotNo)) return entry.isUnitPending ? null : withoutLot;
  if (isDifferent(entry.expiryDate, label.expiryDate)) return entry.isUnitPending || entry.lotNo ? null : withoutLot;
  return isStockPallet(context, label.palletId) ? withoutLot : entry;
}

/** The part of the entry that survives a contradicting label, or null where the label must be refused instead. */
function resolveContradiction(context: EngineContext, entry: Entry, label: Label): Entry | null {
  if (fillsReopenedStep(entry, label)) return entry;
  if (isPastDate(context, entry.expiryDate)) {
    // A new date corrects the rejected one; a label of other goods replaces the rejected label.
    const isOtherLabel = isDifferent(entry.lotNo, label.lotNo) || isDifferent(entry.palletId, label.palletId);
    return isOtherLabel ? { ...resetEntry(entry), unit: entry.unit } : entry;
  }
  return context.settings.perUnitScan ? startNextCount(context, entry, label) : null;
}

/** Outbound, a known pallet gives the item and, if it holds only one, the lot. */
function fillFromPallet(context: EngineContext, line: DocLine, entry: Entry): Entry {
  const contents = entry.palletId === null ? null : context.getPalletContents(entry.palletId);
  const rows = contents?.rows.filter((row) => isRowOfLine(row, line) && row.lotNo === (entry.lotNo ?? row.lotNo)) ?? [];
  const [row] = rows;
  if (!row) return entry;
  const withItem = { ...entry, unit: entry.unit ?? getMatchUnit(context, line) };
  if (rows.some(({ lotNo }) => lotNo !== row.lotNo)) return withItem;
  return { ...withItem, lotNo: row.lotNo, expiryDate: entry.expiryDate ?? row.expiryDate };
}

/** Outbound, a known lot's own date replaces the label's, unless the label's has passed. */
export function fillKnownExpiry(context: EngineContext, line: DocLine, entry: Entry): Entry {
  if (!context.isOutbound || !entry.lotNo || isPastDate(context, entry.expiryDate)) return entry;
  return { ...entry, expiryDate: findKnownLot(context, line, entry.lotNo)?.expiryDate ?? entry.expiryDate };
}

/** Drops what does not apply: quantities in per-unit mode, and outbound a date that the known lot overrides. */
function omitUnusedFields(context: EngineContext, line: DocLine, entry: Entry, label: Label): Label {
  const lotNo = label.lotNo ?? entry.lotNo;
  const expiryDate =
    label.expiryDate && fillKnownExpiry(context, line, { ...entry, lotNo, expiryDate: label.expiryDate }).expiryDate;
  return context.settings.perUnitScan ? { ...label, expiryDate, count: null, weight: null } : { ...label, expiryDate };
}

/** Adds a label to the entry. `unit` is that of the label's item code, if it has one. */
export function mergeLabel(
  context: EngineContext,
  line: DocLine,
  previous: Entry,
  scanned: { label: Label; unit: Unit | null },
): Entry | Refusal {
  const { perUnitScan } = context.settings;
  const label = omitUnusedFields(context, line, previous, scanned.label);
  const contradictedStep = findContradiction(previous, label);
  const base = contradictedStep ? resolveContradiction(context, previous, label) : previous;
  if (!base) return { code: 'contradiction', step: contradictedStep ?? 'item' };

  // A count refers to the code in its own barcode, and a unit scan to itself.
  const replacesUnit = perUnitScan || Boolean(label.count);
  const merged: Entry = {
    ...base,
    unit: replacesUnit ? (scanned.unit ?? base.unit) : (base.unit ?? scanned.unit),
    lotNo: label.lotNo ?? base.lotNo,
    expiryDate: label.expiryDate ?? base.expiryDate,
    palletId: label.palletId ?? base.palletId,
    count: label.count ?? base.count,
    weight: base.weight && !contradictedStep ? base.weight : (label.weight ?? base.weight),
    isUnitPending: perUnitScan && (base.isUnitPending || scanned.unit !== null),
    isCarriedOver: false,
  };
  const entry = context.isOutbound ? fillKnownExpiry(context, line, fillFromPallet(context, line, merged)) : merged;
  const isFilled = (step: Step) =>
    getStepValue(line, entry, step) !== getStepValue(line, previous, step) ||
    (step === 'item' && scanned.unit !== null);
  return markStepsFilled(entry, STEPS.filter(isFilled), label.typed);
}

/** Whether merging a label changed anything that the user entered. */
export const hasNewValues = (previous: Entry, entry: Entry) =>
  (previous.unit === null) !== (entry.unit === null) ||
  (['lotNo', 'expiryDate', 'palletId', 'count', 'weight', 'isUnitPending'] as const).some(
    (field) => previous[field] !== entry[field],
  );
