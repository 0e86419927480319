import { expandUpcE } from '@dockbeam/core/barcode/keys';
import type { BarcodeScanningResult, BarcodeType } from 'expo-camera';

/** The symbologies of warehouse labels. Each additional type slows the decoder and adds misreads. */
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
export interface Detection {
  text: string;
  /** From the centre of the view; the largest number where the platform reports no bounds. */
  distance: number;
}

/** A GS1 date followed by a lot, count or weight: the barcode of a pallet label that has no key of its own. */
const DATE_THEN_ATTRIBUTE = /^(1[1357]\d\d(0[1-9]|1[0-2])([0-2]\d|3[01]))+(10|37|3[12]0\d)./;

/** The prefix that a hardware scanner would send, for the two cases that the parser would misread without one. */
function inferAimPrefix(text: string, type: string, isAndroidRawValue: boolean): string {
  // Only `type` distinguishes UPC-E from EAN-8.
  if (type === 'upc_e' && expandUpcE(text)) return ']E0';
  // Android marks GS1-128 itself. iOS does not, and the lot step would take the whole text as a lot.
  return type === 'code128' && !isAndroidRawValue && DATE_THEN_ATTRIBUTE.test(text) ? ']C1' : '';
}

export function toDetection(
  { raw, data, type, bounds }: BarcodeScanningResult,
  viewSize: { width: number; height: number },
): Detection | null {
  // On Android `data` is a display value that can lack GS, and a missing value arrives as the string "null".
  const text = [raw, data].find((value) => value && value !== 'null');
  if (!text) return null;
  const distance = bounds?.size.width
    ? Math.hypot(
        bounds.origin.x + (bounds.size.width - viewSize.width) / 2,
        bounds.origin.y + (bounds.size.height - viewSize.height) / 2,
      )
    : Number.MAX_VALUE;
  return { text: inferAimPrefix(text, type, text === raw) + text, distance };
}
