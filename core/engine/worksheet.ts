import type { DocLine, WorkDocument } from '../model/document';
import type { Capture, Short } from '../model/posting';
import { MultiMap, toCompositeKey } from '../multi-map';
import { exceeds, least, minus, plus, subtractToZero, type Quantity } from '../quantity';
import { isOutbound } from '../rules/flows';
import { toMovements, type Movement } from '../warehouse/movements';

export interface WorksheetChange {
  /** New captures, or new values for those with the same id. */
  putCaptures?: readonly Capture[];
  deleteCaptureIds?: readonly string[];
  putShorts?: readonly Short[];
  deleteShortLineIds?: readonly string[];
}

export interface RecordedEntry {
  line: DocLine;
  capture: Capture;
}

interface LineState {
  line: DocLine;
  index: number;
  /** The expected quantity, or the ERP's maximum where that is lower. */
  targetQty: Quantity;
  doneQty: Quantity;
  /** Oldest first. */
  captures: Capture[];
  short: Short | null;
}

/** Pads numbers so that A-2 sorts before A-10. Lines without a bin sort last. */
const toBinSortKey = ({ binCode }: DocLine) =>
  binCode?.replace(/\d+/g, (digits) => digits.padStart(20, '0')) ?? '\uffff';

const sortByBin = (lines: readonly DocLine[]) =>
  lines
    .map((line) => ({ line, key: toBinSortKey(line) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ line }) => line);

/** A document with its captures and shorts, indexed so that a scan never iterates over all of them. */
export class Worksheet {
  /** In working order: outbound by bin, otherwise as on the document. */
  readonly lines: readonly DocLine[];
  private readonly states = new Map<string, LineState>();
  private readonly openLineIds = new Set<string>();
  private readonly linesByItem = new MultiMap<DocLine>();
  private readonly linesByBin = new MultiMap<DocLine>();
  private readonly entries = new Map<string, RecordedEntry>();
  private readonly entriesByPallet = new MultiMap<RecordedEntry>();
  private readonly entriesByLot = new MultiMap<RecordedEntry>();
  /** By item number, then by stock row. */
  private readonly movements = new Map<string, Map<string, Movement>>();

  constructor(
    readonly document: WorkDocument,
    captures: readonly Capture[] = [],
    shorts: readonly Short[] = [],
  ) {
    this.lines = isOutbound(document.kind) ? sortByBin(document.lines) : document.lines;
    this.lines.forEach((line, index) => {
      const targetQty = line.maxQty === null ? line.expectedQty : least(line.expectedQty, line.maxQty);
      this.states.set(line.id, { line, index, targetQty, doneQty: '0', captures: [], short: null });
      this.linesByItem.add(line.itemNo, line);
      if (line.binCode) this.linesByBin.add(line.binCode, line);
      this.updateOpenLines(line);
    });
    this.applyChange({ putCaptures: captures, putShorts: shorts });
  }

  get openLineCount(): number {
    return this.openLineIds.size;
  }

  get entryCount(): number {
    return this.entries.size;
  }

  getLine(lineId: string | null): DocLine | null {
    return (lineId !== null && this.states.get(lineId)?.line) || null;
  }

  getLineIndex(line: DocLine): number {
    return this.getState(line).index;
  }

  getDoneQty(line: DocLine): Quantity {
    return this.getState(line).doneQty;
  }

  /** What is still expected and the ERP takes now, without any tolerance. */
  getRemainingQty(line: DocLine): Quantity {
    const { targetQty, doneQty } = this.getState(line);
    return subtractToZero(targetQty, doneQty);
  }

  /** Whether the line would have no remainder after `addedQty`, which may be negative. */
  isCompleteAfter(line: DocLine, addedQty: Quantity): boolean {
    const { targetQty, doneQty } = this.getState(line);
    return !exceeds(targetQty, plus(doneQty, addedQty));
  }

  getShort(line: DocLine): Short | null {
    return this.getState(line).short;
  }

  getLineCaptures(line: DocLine): readonly Capture[] {
    return this.getState(line).captures;
  }

  /** The line is supported, not reported short, and has a remainder. */
  isOpen(line: DocLine): boolean {
    return this.openLineIds.has(line.id);
  }

  findLinesByItem(itemNo: string): DocLine[] {
    return this.linesByItem.get(itemNo);
  }

  hasItem(itemNo: string): boolean {
    return this.linesByItem.has(itemNo);
  }

  findLinesByBin(binCode: string): DocLine[] {
    return this.linesByBin.get(binCode);
  }

  getEntry(captureId: string): RecordedEntry | null {
    return this.entries.get(captureId) ?? null;
  }

  /** Oldest first. */
  listEntries(): RecordedEntry[] {
    return [...this.entries.values()];
  }

  findEntriesByPallet(palletId: string): RecordedEntry[] {
    return this.entriesByPallet.get(palletId);
  }

  iterateEntriesByLot({ itemNo, variantCode }: DocLine, lotNo: string): Iterable<RecordedEntry> {
    return this.entriesByLot.iterate(toCompositeKey(itemNo, variantCode, lotNo));
  }

  /** What this document's captures have taken from the item's stock. */
  listMovements(itemNo: string): Movement[] {
    return [...(this.movements.get(itemNo)?.values() ?? [])];
  }

  /** The only mutation. Call it once the change is stored. */
  applyChange(change: WorksheetChange): void {
    for (const captureId of change.deleteCaptureIds ?? []) this.deleteCapture(captureId);
    for (const capture of change.putCaptures ?? []) this.putCapture(capture);
    for (const lineId of change.deleteShortLineIds ?? []) this.setShort(lineId, null);
    for (const short of change.putShorts ?? []) this.setShort(short.lineId, short);
  }

  private getState({ id }: DocLine): LineState {
    const state = this.states.get(id);
    if (!state) throw new RangeError(`Line ${id} is not in document ${this.document.id}`);
    return state;
  }

  private putCapture(capture: Capture): void {
    const state = this.states.get(capture.lineId);
    if (!state) return;
    const previous = this.entries.get(capture.id);
    if (previous) {
      this.updateIndexes('delete', previous);
      state.captures[state.captures.lastIndexOf(previous.capture)] = capture;
    } else {
      state.captures.push(capture);
    }
    const entry = { line: state.line, capture };
    this.entries.set(capture.id, entry);
    this.updateIndexes('add', entry);
  }

  private deleteCapture(captureId: string): void {
    const entry = this.entries.get(captureId);
    if (!entry) return;
    const { captures } = this.getState(entry.line);
    captures.splice(captures.lastIndexOf(entry.capture), 1);
    this.entries.delete(captureId);
    this.updateIndexes('delete', entry);
  }

  private setShort(lineId: string, short: Short | null): void {
    const state = this.states.get(lineId);
    if (!state) return;
    state.short = short;
    this.updateOpenLines(state.line);
  }

  private updateIndexes(operation: 'add' | 'delete', entry: RecordedEntry): void {
    const { line, capture } = entry;
    const signedCapture = operation === 'add' ? capture : { ...capture, qty: minus('0', capture.qty) };
    const state = this.getState(line);
    state.doneQty = plus(state.doneQty, signedCapture.qty);
    this.updateOpenLines(line);
    if (capture.palletId) this.entriesByPallet[operation](capture.palletId, entry);
    if (capture.lotNo)
      this.entriesByLot[operation](toCompositeKey(line.itemNo, line.variantCode, capture.lotNo), entry);
    for (const movement of toMovements(this.document.kind, line, signedCapture, false)) {
      this.addMovement(line.itemNo, movement);
    }
  }

  private addMovement(itemNo: string, movement: Movement): void {
    const totals = this.movements.get(itemNo) ?? new Map<string, Movement>();
    const key = toCompositeKey(movement.variantCode, movement.binCode, movement.lotNo, movement.palletId);
    const total = totals.get(key);
    totals.set(key, total ? { ...total, qty: plus(total.qty, movement.qty) } : movement);
    this.movements.set(itemNo, totals);
  }

  private updateOpenLines(line: DocLine): void {
    const { short, targetQty, doneQty } = this.getState(line);
    if (!line.unsupported && !short && exceeds(targetQty, doneQty)) this.openLineIds.add(line.id);
    else this.openLineIds.delete(line.id);
  }
}
