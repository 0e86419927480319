// The words that spreadsheets in the app's languages accept inside a date, a time or a number.
const MONTH_NAMES = [
  'january february march april may june july august september october november december',
  'januar jänner februar märz mrz mai juni juli oktober dezember',
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  'januari februari maart mrt mei augustus',
].flatMap((names) => names.split(' '));
/** An exponent, the letters of an ISO 8601 timestamp, a 12-hour suffix or a currency. */
const NUMBER_AFFIX = /^(e|t|z|am|pm|eur|usd)$/;
/** Excel reads "5 p" as 17:00. */
const SHORT_TIME = /^[\d:]+ [ap]$/;
const BOOLEAN = /^(true|false|wahr|falsch|verdadero|falso|waar|onwaar)$/;
/** Spreadsheets display longer integers in scientific notation. */
const EXACT_INTEGER = /^[1-9]\d{0,10}$/;

const isMonthName = (word: string) => word.length >= 3 && MONTH_NAMES.some((name) => name.startsWith(word));

function isConverted(text: string) {
  if (BOOLEAN.test(text) || SHORT_TIME.test(text)) return true;
  if (!/\d/.test(text) || EXACT_INTEGER.test(text)) return false;
  const words = text.match(/\p{L}+/gu) ?? [];
  return words.every((word) => NUMBER_AFFIX.test(word) || isMonthName(word));
}

/** Prefixes an apostrophe where a spreadsheet would convert `text`: 000123, an SSCC, 1E5, 3-12, MAR27 or TRUE. */
export const preserveText = (text: string | null) => (text && isConverted(text.toLowerCase()) ? `'${text}` : text);
