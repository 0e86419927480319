import type { Barcode, ReadBarcode } from '../barcode/barcode';
import { readBadgeCode, readSetupCode } from '../barcode/own-codes';
import { parseTypedDate, type IsoDate } from '../dates';
import type { DocLine } from '../model/document';
import * as field from '../model/fields';
import { applyBin } from './apply-bin';
import { applyLabel } from './apply-label';
import type { EngineContext } from './context';
import type { Draft } from './draft';
import { readLabel, resolveItem } from './label';
import { refuseInput, type Outcome } from './outcome';
import { describeExpectedInput, getCurrentStep, hasBins, isPastDate } from './steps';
import { findKnownLot } from './stock';

export interface ScanInput {
  barcode: Barcode;
  typed: boolean;
}

const SSCC_DIGITS = /^(00)?\d{18}$/;
/** A control character, or a web address from a QR code. */
const NOT_LOT_TEXT = /[\0-\x1f\x7f]|:\/\//;

/** One plain number in ten passes a check digit by chance, so only these readings are certain to be GS1 data. */
export const isMarkedGs1 = (barcode: Barcode): barcode is ReadBarcode =>
  ['element-string', 'bracketed', 'digital-link', 'marked-gtin'].includes(barcode.reading);

/** Eight digits are a common shape for lots and bins; twelve or more with a valid check digit are a product's code. */
const isLongGtin = ({ reading, text }: Barcode) => reading === 'bare-gtin' && text.length > 8;

export const isBinCode = (context: EngineContext, line: DocLine, code: string) =>
  hasBins(context, line) && (code === line.binCode || context.catalog.getBin(code) !== null);

/** The barcode with its lot read as the operator confirmed: split into lot and date, or as scanned. */
export function resolveLostSeparator({ lostSeparator, ...barcode }: ReadBarcode, split: boolean): ReadBarcode {
  return split ? { ...barcode, fields: { ...barcode.fields, ...lostSeparator } } : barcode;
}

export function applyLot(context: EngineContext, draft: Draft, line: DocLine, text: string, typed: boolean): Outcome {
  const lotNo = field.normaliseCode(text);
  const isOwnCode = readBadgeCode(lotNo) !== null || readSetupCode(lotNo) !== null;
  if (isOwnCode || NOT_LOT_TEXT.test(lotNo) || !field.lotNo.safeParse(lotNo).success)
    return refuseInput({ code: 'invalidLot' });
  return applyLabel(context, draft, line, { lotNo, typed });
}

/** Unlike a label's date, a past date that comes alone fills nothing. */
export function applyExpiry(context: EngineContext, draft: Draft, line: DocLine, expiryDate: IsoDate, typed: boolean) {
  if (!context.isOutbound && isPastDate(context, expiryDate)) return refuseInput({ code: 'expiryPast', expiryDate });
  return applyLabel(context, draft, line, { expiryDate, typed });
}

/** Asks about a lot that seems to contain a date, unless one of the two readings is a lot that is already known. */
function applyGs1Barcode(context: EngineContext, draft: Draft, line: DocLine, barcode: ReadBarcode, typed: boolean) {
  const applyReading = (split: boolean) =>
    applyLabel(context, draft, line, readLabel(context, resolveLostSeparator(barcode, split), typed));
  if (!barcode.lostSeparator) return applyReading(false);

  const scannedLotNo = field.normaliseCode(barcode.fields.lot ?? '');
  const lotNo = field.normaliseCode(barcode.lostSeparator.lot);
  const expiryDate = barcode.lostSeparator.expiry;
  if (findKnownLot(context, line, scannedLotNo)) return applyReading(false);
  const splitOutcome = applyReading(true);
  const isWrongItem = splitOutcome.feedback?.code === 'wrongItem';
  if (isWrongItem || findKnownLot(context, line, lotNo)?.expiryDate === expiryDate) return splitOutcome;
  return {
    ...refuseInput({ code: 'lostSeparator', scannedLotNo, lotNo, expiryDate }),
    pendingScan: { barcode, typed },
  };
}

/** Plain text at the lot step is the lot, unless it is known to be something else. */
function applyCodeAtLotStep(
  context: EngineContext,
  draft: Draft,
  line: DocLine,
  { barcode, typed }: ScanInput,
): Outcome {
  const code = field.normaliseCode(barcode.text);
  if (findKnownLot(context, line, code)) return applyLot(context, draft, line, code, typed);

  if (isBinCode(context, line, code)) {
    const outcome = applyBin(context, draft, line, { binCode: code, typed });
    return outcome.feedback?.code === 'binChanged' ? outcome : refuseInput({ code: 'notALot', scanned: 'bin' });
  }
  const item = resolveItem(context, barcode);
  if (item.matches.some(({ itemNo }) => itemNo === line.itemNo))
    return refuseInput({ code: 'notALot', scanned: 'item' });
  if (item.matches.length > 0 || isLongGtin(barcode)) return applyLabel(context, draft, line, { item, typed });
  if (barcode.fields.sscc) return refuseInput({ code: 'notALot', scanned: 'pallet' });
  if (code === field.normaliseCode(context.worksheet.document.number) || context.catalog.hasDocumentNumber(code)) {
    return refuseInput({ code: 'notALot', scanned: 'document' });
  }
  return applyLot(context, draft, line, code, typed);
}

/** Plain text that is a known bin, item, pallet or lot fills that step. Null for any other text. */
function applyKnownCode(
  context: EngineContext,
  draft: Draft,
  line: DocLine,
  { barcode, typed }: ScanInput,
): Outcome | null {
  const code = field.normaliseCode(barcode.text);
  const item = resolveItem(context, barcode);
  const isItem = item.matches.length > 0;
  if (isBinCode(context, line, code) && (!isItem || getCurrentStep(context, line, draft.entry) === 'bin')) {
    return applyBin(context, draft, line, { binCode: code, typed });
  }
  if (isItem) return applyLabel(context, draft, line, { item, typed });

  const isStockPackage = context.isOutbound && context.catalog.findStockedItems('palletId', code).length > 0;
  if (barcode.fields.sscc || isStockPackage) return applyLabel(context, draft, line, { palletId: code, typed });
  if (findKnownLot(context, line, code)) return applyLot(context, draft, line, code, typed);
  return isLongGtin(barcode) ? applyLabel(context, draft, line, { item, typed }) : null;
}

function refuseUnknownCode(
  context: EngineContext,
  draft: Draft,
  line: DocLine,
  { barcode, typed }: ScanInput,
): Outcome {
  if (line.unsupported) return refuseInput({ code: 'lineUnsupported', reason: line.unsupported });
  const code = field.normaliseCode(barcode.text);
  const step = getCurrentStep(context, line, draft.entry);
  if (SSCC_DIGITS.test(code) && (step === 'pallet' || context.flow.hasPalletStep))
    return refuseInput({ code: 'ssccCheckDigit' });
  if (step === 'bin') return applyBin(context, draft, line, { binCode: code, typed });
  if (step === 'expiry') return refuseInput({ code: 'invalidDate' });
  if (step === 'pallet') return refuseInput({ code: 'ssccLength' });
  if (step === 'quantity' && !context.settings.perUnitScan) return refuseInput({ code: 'stepExpected', step });
  return applyLabel(context, draft, line, { item: resolveItem(context, barcode), typed });
}

export function applyScan(context: EngineContext, draft: Draft, line: DocLine, scan: ScanInput): Outcome {
  const { barcode, typed } = scan;
  const { text } = barcode;
  const step = getCurrentStep(context, line, draft.entry);
  if (barcode.reading === 'refused') {
    const isBadSscc = step === 'pallet' && barcode.refusal === 'check-digit';
    return refuseInput(isBadSscc ? { code: 'ssccCheckDigit' } : { code: 'unreadable', reason: barcode.refusal });
  }
  if (isMarkedGs1(barcode)) return applyGs1Barcode(context, draft, line, barcode, typed);
  if (text.trim() === '') return refuseInput(describeExpectedInput(context, line, draft.entry));
  if (step === 'lot') return applyCodeAtLotStep(context, draft, line, scan);

  const isDateStep = step === 'expiry' && resolveItem(context, barcode).matches.length === 0;
  const expiryDate = isDateStep ? parseTypedDate(text, context.today) : null;
  if (expiryDate) return applyExpiry(context, draft, line, expiryDate, typed);
  return applyKnownCode(context, draft, line, scan) ?? refuseUnknownCode(context, draft, line, scan);
}
