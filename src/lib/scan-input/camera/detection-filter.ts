import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { setIdleTimeout } from '../idle-timeout';
import type { Detection } from './detection';

/** Android reports one barcode per frame, so several frames are needed to list the barcodes in view. */
const COLLECTION_WINDOW_MS = 280;
/** expo-camera repeats a motionless barcode only every 500 to 600 ms, so this tolerates one missed repeat. */
const OUT_OF_VIEW_TIMEOUT_MS = 1_400;

interface VisibleCode {
  barcode: Barcode;
  distance: number;
  state: 'new' | 'skipped' | 'emitted';
  cancelExpiry?(): void;
}

interface DetectionFilterOptions {
  parseText(text: string): Barcode;
  isExpected(barcode: Barcode): boolean;
  onScan(text: string): void;
}

const countFields = (code: VisibleCode) => Object.keys(code.barcode.fields).length;

/** Whether `code` has GS1 fields and none of `labelCodes` has any of the same ones. */
const complementsLabel = (code: VisibleCode, labelCodes: VisibleCode[]) =>
  countFields(code) > 0 &&
  Object.keys(code.barcode.fields).every((name) => labelCodes.every(({ barcode }) => !(name in barcode.fields)));

/** Reduces the camera's stream of detections to scans: the targeted barcode, once each time that it enters the view. */
export class DetectionFilter {
  private readonly visibleCodes = new Map<string, VisibleCode>();
  private readonly candidates = new Set<VisibleCode>();
  private cancelSelection: (() => void) | null = null;

  constructor(private readonly options: DetectionFilterOptions) {}

  addDetection({ text, distance }: Detection) {
    const code = this.visibleCodes.get(text) ?? { barcode: this.options.parseText(text), distance, state: 'new' };
    this.visibleCodes.set(text, code);
    code.distance = distance;
    code.cancelExpiry?.();
    code.cancelExpiry = setIdleTimeout(OUT_OF_VIEW_TIMEOUT_MS, () => this.visibleCodes.delete(text));
    if (code.state === 'emitted') return;
    this.candidates.add(code);
    this.cancelSelection ??= setIdleTimeout(COLLECTION_WINDOW_MS, () => this.emitTarget());
  }

  reset() {
    this.cancelSelection?.();
    this.cancelSelection = null;
    this.visibleCodes.forEach((code) => code.cancelExpiry?.());
    this.visibleCodes.clear();
    this.candidates.clear();
  }

  private emitTarget() {
    const candidates = [...this.candidates].sort((a, b) => a.distance - b.distance);
    this.candidates.clear();
    this.cancelSelection = null;

    const target = this.findTarget(candidates);
    candidates.forEach((code) => (code.state = 'skipped'));
    if (!target) return;

    // A pack with both an EAN and a DataMatrix is one pack: only the barcode with the most fields is emitted.
    const { gtin } = target.barcode.fields;
    const packCodes = candidates.filter((code) => code === target || (gtin && code.barcode.fields.gtin === gtin));
    packCodes.forEach((code) => (code.state = 'emitted'));
    const selectedCode = packCodes.reduce((a, b) => (countFields(b) > countFields(a) ? b : a), target);
    this.options.onScan(selectedCode.barcode.raw);
  }

  /** While an emitted barcode is in view, a skipped one is a target only as an expected part of the same label. */
  private findTarget(candidates: VisibleCode[]) {
    const emittedCodes = [...this.visibleCodes.values()].filter((code) => code.state === 'emitted');
    const isAimedAt = (code: VisibleCode) => code.state === 'new' || emittedCodes.length === 0;
    const expectedCode = candidates.find(
      (code) => (isAimedAt(code) || complementsLabel(code, emittedCodes)) && this.options.isExpected(code.barcode),
    );
    return expectedCode ?? candidates.find(isAimedAt);
  }
}
