import { fromYymmdd, type IsoDate } from '../dates';
import { LIMITS } from '../limits';
import {
  GS,
  type Barcode,
  type BarcodeFields,
  type BarcodeRefusal,
  type ReadBarcode,
  type Reading,
  type Symbology,
} from './barcode';
import { splitBracketed, splitDigitalLink, splitElementString, type Element } from './elements';
import { readFields } from './fields';
import { expandUpcE, hasGoodCheckDigit, isSscc, toGtin14 } from './keys';

const AIM_PREFIX = /^\][A-Za-z]\d/;
const LEADING_KEY = /^(?:00\d{18}|0[12]\d{14})/;

const GS1_SYMBOLOGIES = new Map<string, Symbology>([
  [']C1', 'gs1-128'],
  [']d2', 'gs1-datamatrix'],
  [']Q3', 'gs1-qr'],
  [']e0', 'gs1-databar'],
]);

const SYMBOLOGY_BY_LETTER = new Map<string, Symbology>([
  ['A', 'code-39'],
  ['C', 'code-128'],
  ['E', 'ean-upc'],
  ['I', 'itf'],
  ['Q', 'qr'],
  ['d', 'datamatrix'],
]);

/** Separates a scan from what the scanner adds: an AIM prefix such as `]C1` before it, and Enter or Tab after it. */
function unwrapScan(raw: string): { aimPrefix: string; text: string } {
  let end = raw.length;
  while (end > 0 && '\r\n\t'.includes(raw.charAt(end - 1))) end--;
  const start = AIM_PREFIX.test(raw) ? 3 : 0;
  return { aimPrefix: raw.slice(0, start), text: raw.slice(start, end) };
}

/** Parses a scan or a typed code. Never throws, whatever `raw` is. `today` determines the century of dates. */
export function parseBarcode(raw: string, today: IsoDate): Barcode {
  const { aimPrefix, text } = unwrapScan(raw);
  const symbology = GS1_SYMBOLOGIES.get(aimPrefix) ?? SYMBOLOGY_BY_LETTER.get(aimPrefix.charAt(1)) ?? 'unknown';
  const [reading, fields] = classifyScan(aimPrefix, text, today);
  if (typeof fields === 'string') return { raw, text, symbology, reading: 'refused', fields: {}, refusal: fields };

  const barcode: ReadBarcode = { raw, text, symbology, reading, fields };
  const lostSeparator = reading === 'element-string' && findLostSeparator(text, fields, today);
  return lostSeparator ? { ...barcode, lostSeparator } : barcode;
}

/** The first rule that matches wins, so that an item number such as 1000 is never taken for lot 00. */
function classifyScan(aimPrefix: string, text: string, today: IsoDate): [Reading, BarcodeFields | BarcodeRefusal] {
  if (text.length > LIMITS.scanLength) return ['plain', 'too-long'];
  if (GS1_SYMBOLOGIES.has(aimPrefix) || text.startsWith(GS)) {
    return ['element-string', readFields(splitElementString(text), today)];
  }

  if (aimPrefix === ']E0') return ['marked-gtin', readMarkedGtin(expandUpcE(text)?.slice(1) ?? text, 12, 13)];
  if (aimPrefix === ']E4') return ['marked-gtin', readMarkedGtin(text, 8, 8)];
  if (aimPrefix === ']I1' && /^\d{14}$/.test(text)) return ['marked-gtin', readMarkedGtin(text, 14, 14)];

  const bracketed = splitBracketed(text);
  if (bracketed) return ['bracketed', readFields(bracketed, today)];
  const link = splitDigitalLink(text);
  if (link) return ['digital-link', readFields(link.map(padShortGtin), today)];

  const gtin = toGtin14(text) ?? expandUpcE(text);
  if (gtin) return ['bare-gtin', { gtin }];
  if (isSscc(text)) return ['bare-sscc', { sscc: text }];
  if (startsWithKey(text) || text.includes(GS)) return ['element-string', readFields(splitElementString(text), today)];
  return ['plain', {}];
}

function readMarkedGtin(text: string, minLength: number, maxLength: number): BarcodeFields | BarcodeRefusal {
  if (text.length < minLength) return 'truncated';
  if (text.length > maxLength) return 'too-long';
  if (/\D/.test(text)) return 'bad-character';
  const gtin = toGtin14(text);
  return gtin ? { gtin } : 'check-digit';
}

/** Early versions of Digital Link allowed GTINs of 8, 12 and 13 digits, and such labels are still in use. */
const padShortGtin = ([ai, value]: Element): Element => [ai, (ai === '01' && toGtin14(value)) || value];

function startsWithKey(text: string): boolean {
  const element = LEADING_KEY.exec(text)?.[0];
  return element !== undefined && hasGoodCheckDigit(element.slice(2));
}

function findLostSeparator(text: string, { lot, expiry, bestBefore }: BarcodeFields, today: IsoDate) {
  if (!lot || expiry || bestBefore || text.slice(1, -1).includes(GS)) return null;
  for (let index = 1; index + 8 <= lot.length; index++) {
    const looksLikeDateAi = lot.startsWith('17', index) || lot.startsWith('15', index);
    const date = looksLikeDateAi && fromYymmdd(lot.slice(index + 2, index + 8), today);
    if (date) return { lot: lot.slice(0, index), expiry: date };
  }
  return null;
}
