import { fromYymmdd, type IsoDate } from '../dates';
import type { Quantity } from '../quantity';
import type { BarcodeFields, BarcodeRefusal } from './barcode';
import type { Element } from './elements';
import { IDENTIFIERS, type Part, type PartType } from './identifiers';
import { hasGoodCheckDigit } from './keys';

const DIGITS = /^\d+$/;
const CHARACTERS: Record<PartType, RegExp> = {
  N: DIGITS,
  K: DIGITS,
  D: DIGITS,
  M: DIGITS,
  X: /^[!"%-?A-Z_a-z]+$/,
  Y: /^[#\-/\dA-Z]+$/,
  Z: /^[\w-]+={0,2}$/,
};

/** Whether AI 10 can hold `lotNo`. An ERP also allows longer lots, spaces and other characters. */
export const isGs1Lot = (lotNo: string) => lotNo.length <= 20 && CHARACTERS.X.test(lotNo);

function validatePart({ type, minLength }: Part, text: string, today: IsoDate): BarcodeRefusal | null {
  if (text.length < minLength) return 'truncated';
  if (!CHARACTERS[type].test(text)) return 'bad-character';
  if (type === 'K' && !hasGoodCheckDigit(text)) return 'check-digit';
  if (type === 'D' && text.endsWith('00')) return 'bad-date';
  if ((type === 'D' || type === 'M') && !fromYymmdd(text, today)) return 'bad-date';
  return null;
}

const isAiPrefix = (text: string) => [...IDENTIFIERS.keys()].some((ai) => ai.startsWith(text));

function validateElement(ai: string, value: string, today: IsoDate): BarcodeRefusal | null {
  const identifier = IDENTIFIERS.get(ai);
  if (!identifier) return value === '' && isAiPrefix(ai) ? 'truncated' : 'unknown-ai';
  if (value.length > identifier.maxLength) return 'too-long';
  let start = 0;
  for (const part of identifier.parts) {
    if (part.optional && start >= value.length) break;
    const refusal = validatePart(part, value.slice(start, start + part.maxLength), today);
    if (refusal) return refusal;
    start += part.maxLength;
  }
  return null;
}

/** The last digit of `ai` is the number of decimals. Six digits round-trip through a float with no exponent. */
const toWeight = (ai: string, digits: string): Quantity => String(Number(`${digits}e-${ai.charAt(3)}`));

const FIELD_BY_AI = new Map<string, keyof BarcodeFields>([
  ['00', 'sscc'],
  ['01', 'gtin'],
  ['02', 'contentGtin'],
  ['10', 'lot'],
  ['21', 'serial'],
  ['17', 'expiry'],
  ['15', 'bestBefore'],
  ['30', 'count'],
  ['37', 'count'],
  ...[0, 1, 2, 3, 4, 5].flatMap((decimals) => [
    [`310${decimals}`, 'netWeightKg'] as const,
    [`320${decimals}`, 'netWeightLb'] as const,
  ]),
]);

function decodeFieldValue(field: keyof BarcodeFields, ai: string, value: string, today: IsoDate) {
  if (field === 'expiry' || field === 'bestBefore') return fromYymmdd(value, today) ?? undefined;
  if (field === 'netWeightKg' || field === 'netWeightLb') return toWeight(ai, value);
  return field === 'count' ? String(Number(value)) : value;
}

/** Checks every element, and keeps those that a warehouse uses. One bad element refuses them all. */
export function readFields(elements: readonly Element[], today: IsoDate): BarcodeFields | BarcodeRefusal {
  if (elements.length === 0) return 'truncated';
  const fields: BarcodeFields = {};
  const seen = new Map<string, string>();
  for (const [ai, value] of elements) {
    const refusal = validateElement(ai, value, today);
    if (refusal) return refusal;
    if ((seen.get(ai) ?? value) !== value) return 'conflicting-ai';
    seen.set(ai, value);

    const field = FIELD_BY_AI.get(ai);
    // A pallet may carry both counts: 37 is its cases, and 30 the pieces inside them.
    if (!field || (ai === '30' && seen.has('37'))) continue;
    const decoded = decodeFieldValue(field, ai, value, today);
    if (field !== 'count' && (fields[field] ?? decoded) !== decoded) return 'conflicting-ai';
    fields[field] = decoded;
  }
  return fields;
}
