import { expandUpcE } from '@dockbeam/core/barcode/keys';
import type { BarcodeScanningResult, BarcodeType } from 'expo-camera';

/** What warehouse labels use. Every further type slows the decoder and adds misreads. */
export const CAMERA_BARCODE_TYPES: BarcodeType[] = [
  'code128',
  'datamatrix',
  'qr',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'itf14',
  'code39',
];

/** One barcode in one camera frame. */
export interface Sighting {
  text: string;
  /** From the middle of the view; Infinity where the platform gives no bounds. */
  distance: number;
}

export function toSighting(
  { raw, data, type, bounds }: BarcodeScanningResult,
  view: { width: number; height: number },
): Sighting | null {
  // On Android `data` is a display value that can lack GS, and a missing value arrives as the word "null".
  const text = [raw, data].find((value) => value && value !== 'null');
  if (!text) return null;
  const distance = bounds?.size.width
    ? Math.hypot(
        bounds.origin.x + (bounds.size.width - view.width) / 2,
        bounds.origin.y + (bounds.size.height - view.height) / 2,
      )
    : Infinity;
  // Only its type tells a UPC-E from an EAN-8, so it gets the prefix that a hardware scanner would send.
  return { text: type === 'upc_e' && expandUpcE(text) ? `]E0${text}` : text, distance };
}
