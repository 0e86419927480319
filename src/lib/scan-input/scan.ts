import type { Barcode } from '@dockbeam/core/barcode/barcode';

/** `keyboard` is a value typed by hand on hardware keys and ended with Enter. */
export type ScanOrigin = 'wedge' | 'camera' | 'keyboard';

export interface Scan {
  barcode: Barcode;
  origin: ScanOrigin;
  /** The text before any stand-in separator was turned into GS. */
  received: string;
}

export type Tone = 'good' | 'bad';

/** The next scan waits until this settles. The tone that it gives is played then; a failure plays the bad one. */
export type ScanHandler = (scan: Scan) => Tone | void | Promise<Tone | void>;

/** What the camera overlay shows in place of the screen that it covers. */
export interface ScanPrompt {
  instruction?: string;
  feedback?: { tone: Tone; text: string } | null;
}

export interface ScanClaim {
  handle: ScanHandler;
  /** A sheet takes scans ahead of any screen. */
  layer: 'screen' | 'sheet';
  /** Whether this is the kind of barcode that is wanted now. The camera prefers it among several in view. */
  fits(barcode: Barcode): boolean;
}
