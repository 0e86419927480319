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
  // Only `type` distinguishes UPC-E from EAN-8, so UPC-E gets the AIM prefix that a hardware scanner would send.
  return { text: type === 'upc_e' && expandUpcE(text) ? `]E0${text}` : text, distance };
}
