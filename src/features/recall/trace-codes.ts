import { reportRoutes } from '@dockbeam/core/api/reports';
import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { isSscc } from '@dockbeam/core/barcode/keys';
import { readBadgeCode } from '@dockbeam/core/barcode/own-codes';
import { normaliseCode } from '@dockbeam/core/model/fields';

export interface TraceCodes {
  /** The lot or pallet number to trace. */
  code: string;
  /** Set if the label also has an SSCC, which the user can trace instead of the lot. */
  palletId?: string;
}

function toTraceCodes(text: string, palletId?: string): TraceCodes | null {
  const code = normaliseCode(text);
  return reportRoutes.trace.body.safeParse({ code }).success ? { code, palletId } : null;
}

/** Prefers the lot to the SSCC, because a recall concerns every pallet of the lot. */
export function getScannedCodes({ reading, text, fields }: Barcode): TraceCodes | null {
  if (fields.lot) return toTraceCodes(fields.lot, fields.sscc);
  if (fields.sscc) return toTraceCodes(fields.sscc);
  // One numeric lot in ten has a valid GTIN check digit by chance.
  const isPlainText = reading === 'plain' || reading === 'bare-gtin';
  return isPlainText && !readBadgeCode(text) ? toTraceCodes(text) : null;
}

/** Typed text is literal unless it is a label's printed form: "(10) L1", or an SSCC in groups. */
export function getTypedCodes(barcode: Barcode): TraceCodes | null {
  const digits = barcode.raw.replace(/\s/g, '').replace(/^\(?00\)?(?=\d{18}$)/, '');
  if (isSscc(digits)) return toTraceCodes(digits);
  return barcode.reading === 'bracketed' ? getScannedCodes(barcode) : toTraceCodes(barcode.raw);
}
