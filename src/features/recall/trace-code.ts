import { reportRoutes } from '@dockbeam/core/api/reports';
import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { isSscc } from '@dockbeam/core/barcode/keys';
import { readBadgeCode } from '@dockbeam/core/barcode/own-codes';
import { normaliseCode } from '@dockbeam/core/model/fields';

function validateCode(text: string) {
  const code = normaliseCode(text);
  return reportRoutes.trace.body.safeParse({ code }).success ? code : null;
}

/** Prefers the lot to the SSCC, because a recall concerns every pallet of the lot. */
export function getScannedCode({ reading, text, fields }: Barcode): string | null {
  const gs1Code = fields.lot ?? fields.sscc;
  if (gs1Code) return validateCode(gs1Code);
  // One numeric lot in ten has a valid GTIN check digit by chance.
  const isPlainText = reading === 'plain' || reading === 'bare-gtin';
  return isPlainText && !readBadgeCode(text) ? validateCode(text) : null;
}

/** Typed text is literal unless it is a label's printed form: "(10) L1", or an SSCC in groups. */
export function getTypedCode(barcode: Barcode): string | null {
  const digits = barcode.raw.replace(/\s/g, '').replace(/^\(?00\)?(?=\d{18}$)/, '');
  if (isSscc(digits)) return validateCode(digits);
  return barcode.reading === 'bracketed' ? getScannedCode(barcode) : validateCode(barcode.raw);
}
