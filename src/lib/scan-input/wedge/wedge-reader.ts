import { GS } from '@dockbeam/core/barcode/barcode';
import { InputDiff, type InputDiffOptions } from './input-diff';
import { ScanFramer, type ScanFramerOptions } from './scan-framer';

export interface Key {
  key: string;
  ctrlKey?: boolean;
}

/** GS has no key, so scanners send its terminal control sequence, Ctrl+]. */
export const isSeparatorChord = ({ key, ctrlKey }: Key) => ctrlKey === true && key === ']';

/** Converts the events of the hidden input to scans. */
export class WedgeReader {
  private readonly diff: InputDiff;
  private readonly framer: ScanFramer;

  constructor(options: InputDiffOptions & ScanFramerOptions) {
    this.diff = new InputDiff(options);
    this.framer = new ScanFramer({
      onTypedTextChange: options.onTypedTextChange,
      onScan: (text, origin) => {
        this.diff.scheduleClear();
        options.onScan(text, origin);
      },
    });
  }

  handleChange(text: string) {
    const addedText = this.diff.readChange(text);
    if (addedText === null) this.framer.deleteLastCharacter();
    else this.framer.addText(addedText);
  }

  handleSubmit(text: string) {
    this.framer.addText(this.diff.readSubmit(text));
    this.framer.endFrame();
  }

  /** Handles the keys that insert no text. Returns whether it consumed `key`. */
  handleKeyPress(key: Key): boolean {
    if (isSeparatorChord(key)) this.framer.addText(GS);
    else if (key.key === 'Enter' || (key.key === 'Tab' && this.isReceiving())) this.framer.endFrame();
    else return false;
    return true;
  }

  isReceiving() {
    return this.framer.isReceiving();
  }

  handleBlur() {
    this.framer.handleBlur();
  }

  clearTypedText() {
    this.framer.clearTypedText();
  }

  dispose() {
    this.framer.reset();
    this.diff.dispose();
  }
}
