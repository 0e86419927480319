import { GS } from '@dockbeam/core/barcode/barcode';
import { toElementString, type Element } from '@dockbeam/core/barcode/elements';
import type { Scan } from '../../lib/scan-input/scan';
import { STAND_IN_SEPARATORS } from '../../lib/scan-input/scan-source';

const GTIN = '09521234543213';
/** Both letter cases, and the letters and punctuation that differ between keyboard layouts. */
const LOT = 'Zy-a/Q_1';
const EXPIRY = '281231';

/** The lot precedes the date, so the barcode needs a separator. */
export const TEST_ELEMENTS: Element[] = [
  ['01', GTIN],
  ['10', LOT],
  ['17', EXPIRY],
];
export const TEST_TEXT = toElementString(TEST_ELEMENTS);

const DIGITS_BEFORE_LOT = `01${GTIN}10`;
const DIGITS_AFTER_LOT = `17${EXPIRY}`;

type ScannerProblem =
  | { code: 'keyboardLayout' | 'capsLock' | 'lostSeparator' | 'wrongSeparator' }
  | { code: 'missingCharacters' | 'extraCharacters' | 'noPrefix' }
  | { code: 'standInNotSet'; separator: string };

/** Equal for two strings that differ only by a one-to-one substitution of characters. */
const getRepetitionPattern = (text: string) => [...text].map((character) => text.indexOf(character)).join();

/** On AZERTY even the digits arrive as other characters, so the test barcode is recognised by their pattern. */
function hasSubstitutedDigits(received: string) {
  const expectedPattern = getRepetitionPattern(DIGITS_BEFORE_LOT);
  return [...received].some(
    (_, index) => getRepetitionPattern(received.slice(index, index + DIGITS_BEFORE_LOT.length)) === expectedPattern,
  );
}

function checkLot(lot: string): ScannerProblem[] {
  if (lot.length < LOT.length) return [{ code: 'missingCharacters' }];
  const problems: ScannerProblem[] = [];
  if (lot.toUpperCase() !== LOT.toUpperCase()) problems.push({ code: 'keyboardLayout' });
  // LOT starts with an upper-case letter followed by a lower-case one.
  if (/^([a-z]|.[A-Z])/.test(lot)) problems.push({ code: 'capsLock' });
  return problems;
}

function checkSeparator(separator: string, acceptedSeparators: (string | null)[]): ScannerProblem[] {
  if (acceptedSeparators.includes(separator)) return [];
  if (separator === '') return [{ code: 'lostSeparator' }];
  const isStandIn = STAND_IN_SEPARATORS.some((standIn) => standIn === separator);
  return [isStandIn ? { code: 'standInNotSet', separator } : { code: 'wrongSeparator' }];
}

/** Compares a scan with the test barcode. Returns null for a scan of any other barcode. */
export function diagnoseScan(
  { received, origin }: Pick<Scan, 'received' | 'origin'>,
  standInSeparator: string | null,
): ScannerProblem[] | null {
  const startIndex = received.indexOf(DIGITS_BEFORE_LOT);
  if (startIndex < 0) return hasSubstitutedDigits(received) ? [{ code: 'keyboardLayout' }] : null;

  const prefix = received.slice(0, startIndex);
  const [middle = '', suffix] = received.slice(startIndex + DIGITS_BEFORE_LOT.length).split(DIGITS_AFTER_LOT);
  if (suffix === undefined) return [{ code: 'missingCharacters' }];

  const separator = middle.endsWith(GS) ? GS : middle.slice(LOT.length);
  const lot = middle.slice(0, middle.length - separator.length);
  const problems = [...checkSeparator(separator, [GS, standInSeparator]), ...checkLot(lot)];

  // A wrong layout also changes the bracket of an AIM prefix, and is already reported.
  const isGs1Marker = /^.[a-z]\d$/i.test(prefix) || prefix === separator;
  if (suffix !== '' || (prefix !== '' && !isGs1Marker)) problems.push({ code: 'extraCharacters' });
  if (prefix === '' && origin !== 'camera') problems.push({ code: 'noPrefix' });
  return problems;
}
