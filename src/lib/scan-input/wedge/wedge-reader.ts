import { GS } from '@dockbeam/core/barcode/barcode';
import type { ScanOrigin } from '../scan';
import { FieldTail, type FieldTailOptions } from './field-tail';
import { Framer } from './framer';

export interface Key {
  key: string;
  ctrlKey?: boolean;
}

/** GS has no key of its own, so scanners send the chord that a terminal would. */
export const isSeparatorChord = ({ key, ctrlKey }: Key) => ctrlKey === true && key === ']';

/** Turns the events of the hidden input into scans. */
export class WedgeReader {
  private readonly tail: FieldTail;
  private readonly framer: Framer;

  constructor(options: FieldTailOptions & { onScan(text: string, origin: ScanOrigin): void }) {
    this.tail = new FieldTail(options);
    this.framer = new Framer((text, origin) => {
      this.tail.clearWhenIdle();
      options.onScan(text, origin);
    });
  }

  changed(text: string) {
    const added = this.tail.changed(text);
    if (added === null) this.framer.backspace();
    else this.framer.add(added);
  }

  submitted(text: string) {
    this.framer.add(this.tail.submitted(text));
    this.framer.end();
  }

  /** Takes the keys that put nothing in the field. Returns whether the key was a scanner's, and so is used up. */
  pressed(key: Key): boolean {
    if (isSeparatorChord(key)) this.framer.add(GS);
    else if (key.key === 'Enter' || (key.key === 'Tab' && this.framer.isActive)) this.framer.end();
    else return false;
    return true;
  }

  blurred() {
    this.framer.interrupt();
  }

  stop() {
    this.framer.stop();
    this.tail.stop();
  }
}
