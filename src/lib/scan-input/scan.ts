import type { Barcode } from '@dockbeam/core/barcode/barcode';

/** `keyboard` is a value that a person typed on hardware keys and ended with Enter. */
export type ScanOrigin = 'wedge' | 'camera' | 'keyboard';

export interface Scan {
  barcode: Barcode;
  origin: ScanOrigin;
  /** The text before any stand-in separator was replaced by GS. */
  received: string;
}

export type Tone = 'good' | 'bad';

/** The next scan waits until this settles. The returned tone is played then; a rejection plays the bad one. */
export type ScanHandler = (scan: Scan) => Tone | void | Promise<Tone | void>;

/** What the camera overlay shows for the screen that it covers. */
export interface ScanPrompt {
  instruction?: string;
  /** What the instruction applies to, such as the item, its bin and its count. */
  detail?: string;
  feedback?: { tone: Tone; text: string } | null;
}

export interface ScanConsumer {
  handleScan: ScanHandler;
  /** A sheet has priority over any screen. */
  layer: 'screen' | 'sheet';
  /** Whether `barcode` has data for the current step. The camera prefers such a barcode among several in view. */
  isExpected(barcode: Barcode): boolean;
}
