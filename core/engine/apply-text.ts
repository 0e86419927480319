import { parseBarcode } from '../barcode/parse';
import { parseTypedDate } from '../dates';
import type { DocLine } from '../model/document';
import { normaliseCode } from '../model/fields';
import { parseTypedQuantity } from '../quantity';
import { enterQuantity } from './advance';
import { applyExpiry, applyLot, applyScan, isBinCode, isMarkedGs1, type ScanInput } from './apply-scan';
import type { EngineContext } from './context';
import type { Draft } from './draft';
import { resolveItem } from './label';
import { refuseInput, type Outcome } from './outcome';
import { getCurrentStep } from './steps';
import { canTypeQuantity } from './suggestion';

/** No real quantity has as many digits as the shortest GTIN. */
const BARCODE_DIGITS = /^\d{8,}$/;
/** An SSCC or GTIN as it is printed under a barcode, in groups. */
const GROUPED_DIGITS = /^(\(\d\d\))?[\d ]{12,}$/;

function applyQuantityText(context: EngineContext, draft: Draft, line: DocLine, scan: ScanInput): Outcome {
  const { text, reading } = scan.barcode;
  if (reading !== 'plain' || BARCODE_DIGITS.test(text)) return applyScan(context, draft, line, scan);

  const canType = canTypeQuantity(context, line, draft.entry);
  const qty = canType ? parseTypedQuantity(text) : null;
  if (qty !== null) return enterQuantity(context, draft, line, qty);
  const isCode = resolveItem(context, scan.barcode).matches.length > 0 || isBinCode(context, line, normaliseCode(text));
  if (isCode) return applyScan(context, draft, line, scan);
  return refuseInput({ code: canType ? 'invalidQuantity' : 'unitScanExpected' });
}

/** Typed text is the current step's value, and passes the same checks as a scan. */
export function applyText(context: EngineContext, draft: Draft, line: DocLine, typedText: string): Outcome {
  const step = getCurrentStep(context, line, draft.entry);
  const text = typedText.trim();
  const isGrouped = (step === 'item' || step === 'pallet') && GROUPED_DIGITS.test(text);
  const barcode = parseBarcode(isGrouped ? text.replaceAll(' ', '') : text, context.today);
  const scan = { barcode, typed: true };
  if (text === '' || barcode.reading === 'refused' || isMarkedGs1(barcode))
    return applyScan(context, draft, line, scan);

  // A typed lot is deliberate, so it may equal an order number, which many producers use as their lot.
  if (step === 'lot') return applyLot(context, draft, line, text, true);
  if (step === 'quantity') return applyQuantityText(context, draft, line, scan);
  const expiryDate = step === 'expiry' ? parseTypedDate(text, context.today) : null;
  return expiryDate ? applyExpiry(context, draft, line, expiryDate, true) : applyScan(context, draft, line, scan);
}
