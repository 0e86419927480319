const ZERO = '0'.charCodeAt(0);
const GTIN_SHAPE = /^(\d{8}|\d{12,14})$/;
const SSCC_SHAPE = /^\d{18}$/;

/** GS1's mod-10 digit for a key that does not have it yet. */
function checkDigit(digits: string): string {
  let total = 0;
  for (let index = digits.length - 1, weight = 3; index >= 0; index--, weight = 4 - weight) {
    total += (digits.charCodeAt(index) - ZERO) * weight;
  }
  return String((10 - (total % 10)) % 10);
}

export const withCheckDigit = (digits: string) => digits + checkDigit(digits);
export const hasGoodCheckDigit = (key: string) => key.endsWith(checkDigit(key.slice(0, -1)));

export const isSscc = (text: string) => SSCC_SHAPE.test(text) && hasGoodCheckDigit(text);

/** A GTIN of 8, 12, 13 or 14 digits in the 14-digit form in which GTINs are compared, or null for any other text. */
export const toGtin14 = (text: string) =>
  GTIN_SHAPE.test(text) && hasGoodCheckDigit(text) ? text.padStart(14, '0') : null;

/** Puts back the zeros that a UPC-E symbol leaves out. Gives the 14-digit GTIN, or null if the text is no UPC-E. */
export function expandUpcE(text: string): string | null {
  if (!/^0\d{7}$/.test(text)) return null;
  const pattern = text.charAt(6);
  const check = text.charAt(7);
  if (pattern <= '2') return toGtin14(`${text.slice(0, 3)}${pattern}0000${text.slice(3, 6)}${check}`);
  if (pattern === '3') return toGtin14(`${text.slice(0, 4)}00000${text.slice(4, 6)}${check}`);
  if (pattern === '4') return toGtin14(`${text.slice(0, 5)}00000${text.charAt(5)}${check}`);
  return toGtin14(`${text.slice(0, 6)}0000${pattern}${check}`);
}

/** How many SSCCs a GS1 company prefix can issue, over all ten extension digits. */
export const ssccCapacity = (companyPrefix: string) => 10 ** (17 - companyPrefix.length);

/** The company's SSCC number `serial`, from 0. The serial's highest digit is the extension digit. */
export function makeSscc(companyPrefix: string, serial: number): string {
  if (!/^\d{4,12}$/.test(companyPrefix)) throw new RangeError('A GS1 company prefix has 4 to 12 digits');
  if (!Number.isInteger(serial) || serial < 0 || serial >= ssccCapacity(companyPrefix)) {
    throw new RangeError('The serial number does not fit in an SSCC with this company prefix');
  }
  const digits = String(serial).padStart(17 - companyPrefix.length, '0');
  return withCheckDigit(digits.charAt(0) + companyPrefix + digits.slice(1));
}
