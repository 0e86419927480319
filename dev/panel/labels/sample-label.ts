import { toElementString, type Element } from '@dockbeam/core/barcode/elements';
import type { BarcodeSymbol } from '../../../src/lib/barcode-svg';

export interface SampleLabel extends BarcodeSymbol {
  title: string;
  note: string;
  /** The app is expected to refuse or question it. */
  isBad?: boolean;
  /** What a misconfigured scanner sends for this label. */
  faultyOutput?: string;
}

export interface LabelGroup {
  title: string;
  labels: SampleLabel[];
}

const AIM_PREFIXES = { 'code-128': ']C0', 'gs1-128': ']C1', 'gs1-datamatrix': ']d2', qr: ']Q1' };

export const getScannerOutput = ({ symbology, text, faultyOutput }: SampleLabel) =>
  faultyOutput ?? AIM_PREFIXES[symbology] + text;

export function createPlainLabel(title: string, note: string, text: string): SampleLabel {
  return { title, note, text, symbology: 'code-128' };
}

/** Several fields make a GS1-128 too wide for a card, so they are drawn as a DataMatrix. */
export function createGs1Label(title: string, note: string, ...elements: Element[]): SampleLabel {
  return {
    title,
    note,
    text: toElementString(elements),
    symbology: elements.length > 1 ? 'gs1-datamatrix' : 'gs1-128',
  };
}

export const markAsBad = (label: SampleLabel): SampleLabel => ({ ...label, isBad: true });
