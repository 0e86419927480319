import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { afterQuiet } from '../after-quiet';
import type { Sighting } from './sighting';

/** Android reports one barcode a frame, so it takes a few frames to learn what is in view. */
const COLLECT_MS = 280;
/** expo-camera repeats a still barcode only every 0.5 to 0.6 s, so this outlasts one missed repeat. */
const OUT_OF_VIEW_MS = 1_400;

interface InView {
  barcode: Barcode;
  distance: number;
  state: 'new' | 'passedOver' | 'counted';
  cancelLeaving(): void;
}

export interface ViewfinderOptions {
  parse(text: string): Barcode;
  fits(barcode: Barcode): boolean;
  onScan(text: string): void;
}

const fieldCount = (code: InView) => Object.keys(code.barcode.fields).length;

/** Turns the camera's stream of sightings into scans: the barcode that is aimed at, once for each time it is shown. */
export class Viewfinder {
  private readonly inView = new Map<string, InView>();
  private readonly collected = new Set<InView>();
  private cancelChoosing: (() => void) | null = null;

  constructor(private readonly options: ViewfinderOptions) {}

  see({ text, distance }: Sighting) {
    const code = this.inView.get(text) ?? this.enter(text);
    code.distance = distance;
    code.cancelLeaving();
    code.cancelLeaving = afterQuiet(OUT_OF_VIEW_MS, () => this.inView.delete(text));
    if (code.state === 'counted') return;
    this.collected.add(code);
    this.cancelChoosing ??= afterQuiet(COLLECT_MS, () => this.choose());
  }

  stop() {
    this.cancelChoosing?.();
    this.inView.forEach((code) => code.cancelLeaving());
  }

  private enter(text: string) {
    const code: InView = { barcode: this.options.parse(text), distance: Infinity, state: 'new', cancelLeaving() {} };
    this.inView.set(text, code);
    return code;
  }

  private choose() {
    const seen = [...this.collected].sort((a, b) => a.distance - b.distance || 0);
    this.collected.clear();
    this.cancelChoosing = null;

    // A neighbour of a counted barcode is taken only if it is wanted, or once the camera has moved on to it.
    const holding = [...this.inView.values()].some((code) => code.state === 'counted');
    const aimed =
      seen.find((code) => this.options.fits(code.barcode)) ?? seen.find((code) => code.state === 'new' || !holding);
    seen.forEach((code) => (code.state = 'passedOver'));
    if (!aimed) return;

    // A pack with both an EAN and a DataMatrix is one pack, and the barcode that says most speaks for it.
    const { gtin } = aimed.barcode.fields;
    const samePack = seen.filter((code) => code === aimed || (gtin && code.barcode.fields.gtin === gtin));
    samePack.forEach((code) => (code.state = 'counted'));
    const fullest = samePack.reduce((best, code) => (fieldCount(code) > fieldCount(best) ? code : best), aimed);
    this.options.onScan(fullest.barcode.raw);
  }
}
