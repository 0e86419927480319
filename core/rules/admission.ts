import { isSscc } from '../barcode/keys';
import type { CompanySettings } from '../model/account';
import type { DocLine, DocumentKind } from '../model/document';
import type { Capture, PostingPayload } from '../model/posting';
import { MultiMap, toCompositeKey } from '../multi-map';
import { exceeds, isMultipleOf } from '../quantity';
import { getMandatoryBin, isExpiryRequired, isLotRequired, isOutbound, isPalletRequired } from './flows';
import { findOverLimitLines, getLineLimit } from './line-limit';
import { allowsRepeatedLabel } from './pallet-reuse';

interface LineEntry {
  line: DocLine;
  entry: Capture;
}

/** Returns the company's settings at the time of the entry's scan. */
export type GetScanSettings = (entry: Capture) => CompanySettings;

const hasDuplicates = (ids: string[]) => new Set(ids).size < ids.length;

function findStructureViolation({ lines, entries, shorts }: PostingPayload): string | null {
  if (entries.length === 0 && shorts.length === 0) return 'The posting is empty.';
  const lineIds = new Set(lines.map(({ id }) => id));
  if (lineIds.size < lines.length) return 'The posting lists a line twice.';
  if (hasDuplicates(entries.map(({ id }) => id))) return 'The posting lists an entry twice.';
  if (hasDuplicates(shorts.map(({ lineId }) => lineId))) return 'The posting reports a line short twice.';
  const hasUnknownLine = [...entries, ...shorts].some(({ lineId }) => !lineIds.has(lineId));
  return hasUnknownLine ? 'An entry belongs to no line of the posting.' : null;
}

function findEntryViolation(kind: DocumentKind, { line, entry }: LineEntry, settings: CompanySettings): string | null {
  const { binCode, lotNo, expiryDate, palletId, qty, scanDate } = entry;
  const mandatoryBin = getMandatoryBin(kind, line, settings);
  // Stock that the ERP already tracks may carry any package number.
  const needsSscc = !(line.palletTracked && isOutbound(kind));

  if (line.unsupported) return 'this line cannot be posted from a handheld.';
  if (mandatoryBin && binCode && binCode !== mandatoryBin) return `bin ${binCode} is not the line's ${mandatoryBin}.`;
  if (!lotNo && isLotRequired(line, settings)) return 'a lot number is required.';
  if (!expiryDate && isExpiryRequired(line, settings)) return 'an expiry date is required.';
  if (expiryDate && expiryDate < scanDate) return `the expiry date ${expiryDate} had passed when it was scanned.`;
  if (!palletId && isPalletRequired(kind, line, settings)) return 'a pallet is required.';
  if (palletId && needsSscc && !isSscc(palletId)) return `pallet ${palletId} is not a valid SSCC.`;
  return isMultipleOf(qty, line.qtyPrecision) ? null : `${qty} is not a multiple of ${line.qtyPrecision} ${line.uom}.`;
}

function findRepeatedLabel(kind: DocumentKind, lineEntries: LineEntry[]): string | null {
  const labelIds = new MultiMap<string>();
  for (const { line, entry } of lineEntries) {
    if (!entry.palletId || entry.perUnit || allowsRepeatedLabel(kind, line)) continue;
    const key = toCompositeKey(entry.palletId, line.itemNo, line.variantCode, entry.lotNo);
    labelIds.add(key, entry.splitFrom ?? entry.id);
    if (labelIds.get(key).length > 1) return `Item ${line.itemNo}: pallet ${entry.palletId} is recorded twice.`;
  }
  return null;
}

function findExpiryConflict(lineEntries: LineEntry[]): string | null {
  const expiryDates = new MultiMap<string>();
  for (const { line, entry } of lineEntries) {
    if (!entry.lotNo || !entry.expiryDate) continue;
    const key = toCompositeKey(line.itemNo, line.variantCode, entry.lotNo);
    expiryDates.add(key, entry.expiryDate);
    if (expiryDates.get(key).length > 1) return `Item ${line.itemNo}: lot ${entry.lotNo} has two expiry dates.`;
  }
  return null;
}

function findLimitViolation(
  payload: PostingPayload,
  settings: CompanySettings,
  getScanSettings: GetScanSettings,
): string | null {
  // A line's total was last checked at its last scan.
  const entries = [...payload.entries].sort((a, b) => Date.parse(a.scannedAt) - Date.parse(b.scannedAt));
  const lastEntries = new Map(entries.map((entry) => [entry.lineId, entry]));
  for (const { line, capturedQty, limit } of findOverLimitLines(payload, entries, settings)) {
    const limitAtScan = getLineLimit(payload.kind, line, getScanSettings(lastEntries.get(line.id)!));
    if (exceeds(capturedQty, limitAtScan)) {
      return `Item ${line.itemNo}: ${capturedQty} ${line.uom} is over the limit of ${limit}.`;
    }
  }
  return null;
}

/**
 * The first rule that the payload breaks by itself, as text for the user, or null. Time in a queue never invalidates a
 * posting: expiry dates are compared with each entry's `scanDate`, and an entry may satisfy either `settings` or those
 * that it was scanned under. Stock is left to the ERP.
 */
export function findPayloadViolation(
  payload: PostingPayload,
  settings: CompanySettings,
  getScanSettings: GetScanSettings,
): string | null {
  const structureViolation = findStructureViolation(payload);
  if (structureViolation) return structureViolation;

  const { kind, entries } = payload;
  const lines = new Map(payload.lines.map((line) => [line.id, line]));
  const lineEntries = entries.flatMap((entry) => {
    const line = lines.get(entry.lineId);
    return line ? [{ line, entry }] : [];
  });
  for (const lineEntry of lineEntries) {
    const violation = findEntryViolation(kind, lineEntry, settings);
    if (violation && findEntryViolation(kind, lineEntry, getScanSettings(lineEntry.entry))) {
      return `Item ${lineEntry.line.itemNo}: ${violation}`;
    }
  }

  return (
    findLimitViolation(payload, settings, getScanSettings) ??
    findRepeatedLabel(kind, lineEntries) ??
    (isOutbound(kind) ? null : findExpiryConflict(lineEntries))
  );
}
