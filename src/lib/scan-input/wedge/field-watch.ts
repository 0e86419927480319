import { GS, type Barcode } from '@dockbeam/core/barcode/barcode';
import { readBadgeCode, readSetupCode } from '@dockbeam/core/barcode/own-codes';
import { MACHINE_GAP_MS, SHORTEST_BURST } from './framer';

/** Longer than any pause inside a scan, and shorter than reaching for the trigger. */
const PAUSE_MS = 400;

/** Nobody types these by hand. Bare numbers and the bracketed form are left out, because people do copy those. */
const isMachineMade = ({ raw, text, reading }: Barcode) =>
  raw !== text ||
  text.includes(GS) ||
  reading === 'element-string' ||
  reading === 'digital-link' ||
  readBadgeCode(text) !== null ||
  readSetupCode(text) !== null;

/** Follows the text of a visible field, to find a scan that landed behind what the user had typed. */
export class FieldWatch {
  private text = '';
  private beforeBurst = '';
  private changedAt = -Infinity;
  private quickKeys = 0;
  /** Where GS came as a chord, which puts nothing in the field. */
  private separators: number[] = [];

  constructor(private readonly parse: (text: string) => Barcode) {}

  changed(text: string, previous: string) {
    const gap = performance.now() - this.changedAt;
    if (gap > PAUSE_MS) this.startBurst(previous);
    else this.quickKeys += gap <= MACHINE_GAP_MS ? 1 : -1;
    if (!text.startsWith(this.beforeBurst)) this.startBurst('');
    this.text = text;
    this.changedAt = performance.now();
  }

  separatorPressed() {
    this.separators.push(this.text.length);
  }

  /** On Enter: the scan that ended the text and what stood before it, or null if it is all the user's own. */
  takeScan({ plainCodes }: { plainCodes: boolean }): { scan: string; typed: string } | null {
    const { text, beforeBurst: typed } = this;
    const cuts = [typed.length, ...this.separators];
    const scan = cuts.map((cut, index) => text.slice(cut, cuts[index + 1])).join(GS);
    const isQuickCode = plainCodes && this.quickKeys >= SHORTEST_BURST;
    this.changedAt = -Infinity;
    this.startBurst(text);
    return isQuickCode || isMachineMade(this.parse(scan)) ? { scan, typed } : null;
  }

  private startBurst(before: string) {
    this.beforeBurst = before;
    this.separators = [];
    this.quickKeys = 1;
  }
}
