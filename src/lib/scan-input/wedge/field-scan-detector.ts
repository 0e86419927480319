import { GS, type Barcode } from '@dockbeam/core/barcode/barcode';
import { readBadgeCode, readSetupCode } from '@dockbeam/core/barcode/own-codes';
import { setIdleTimeout } from '../idle-timeout';
import { MAX_SCANNER_KEY_INTERVAL_MS, MIN_BURST_LENGTH } from './scan-framer';

/** Longer than a pause inside a scan, and shorter than the time between a typed key and a trigger pull. */
const BURST_TIMEOUT_MS = 400;

/** Formats that people do not type. Bare numbers and the bracketed form are excluded, because people copy those. */
const isScannerFormat = ({ text, symbology, reading }: Barcode) =>
  symbology !== 'unknown' ||
  text.includes(GS) ||
  reading === 'element-string' ||
  reading === 'digital-link' ||
  readBadgeCode(text) !== null ||
  readSetupCode(text) !== null;

interface FieldScanDetectorOptions {
  parseText(text: string): Barcode;
  /** `typedText` is the field's text without the scan. */
  onScan(scanText: string, typedText: string): void;
}

/** Tracks the text of a visible field, to detect a scan that was appended to what the user typed. */
export class FieldScanDetector {
  private text = '';
  private textBeforeBurst = '';
  private changedAt = -Infinity;
  /** Fast changes minus slow ones. */
  private speedScore = 0;
  /** Where GS arrived as a chord, which inserts nothing in the field. */
  private separatorIndexes: number[] = [];
  private cancelTimer?: () => void;

  constructor(private readonly options: FieldScanDetectorOptions) {}

  handleChange(text: string, previousText: string) {
    const intervalMs = performance.now() - this.changedAt;
    if (this.cancelTimer) this.speedScore += intervalMs <= MAX_SCANNER_KEY_INTERVAL_MS ? 1 : -1;
    else this.startBurst(previousText);
    if (!text.startsWith(this.textBeforeBurst)) this.startBurst('');
    this.text = text;
    this.changedAt = performance.now();
    this.cancelTimer?.();
    this.cancelTimer = setIdleTimeout(BURST_TIMEOUT_MS, () => this.handleTimeout());
  }

  handleSeparatorChord() {
    this.separatorIndexes.push(this.text.length);
  }

  /** Returns whether this Enter ended a scan. With `acceptsAnyFormat`, scanner speed alone identifies one. */
  handleSubmit(acceptsAnyFormat: boolean): boolean {
    if (!this.cancelTimer) return false;
    this.endBurst();
    const isScan = (acceptsAnyFormat && this.speedScore >= MIN_BURST_LENGTH) || this.hasScannerFormat();
    if (isScan) this.emitScan();
    return isScan;
  }

  endBurst() {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
  }

  /** A scanner with a Tab suffix or no suffix never submits. */
  private handleTimeout() {
    this.endBurst();
    if (this.speedScore > 0 && this.hasScannerFormat()) this.emitScan();
  }

  private startBurst(textBeforeBurst: string) {
    this.textBeforeBurst = textBeforeBurst;
    this.separatorIndexes = [];
    this.speedScore = 1;
  }

  private getBurstText() {
    const starts = [this.textBeforeBurst.length, ...this.separatorIndexes];
    return starts
      .map((start, index) => this.text.slice(start, starts[index + 1]))
      .join(GS)
      .trim();
  }

  private hasScannerFormat() {
    return isScannerFormat(this.options.parseText(this.getBurstText()));
  }

  private emitScan() {
    this.options.onScan(this.getBurstText(), this.textBeforeBurst);
  }
}
