/** A calendar day as YYYY-MM-DD. Kept as text because `Date` shifts days between time zones; compares with `<`. */
export type IsoDate = string;

export const DAY_MS = 86_400_000;
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The day that an instant falls on, on this device's calendar. */
export const localDate = (instant: Date): IsoDate =>
  `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;

export const addDays = (date: IsoDate, days: number): IsoDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const isLeapYear = (year: number) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

/** 0 for a month that does not exist. */
const daysInMonth = (year: number, month: number) =>
  month === 2 && isLeapYear(year) ? 29 : (MONTH_LENGTHS[month - 1] ?? 0);

const calendarDate = (year: number, month: number, day: number): IsoDate | null =>
  day >= 1 && day <= daysInMonth(year, month) ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : null;

/** Reads GS1's YYMMDD: the year is the one from 49 years back to 50 ahead, and day 00 is the month's last day. */
export function fromYymmdd(text: string, today: IsoDate): IsoDate | null {
  if (!/^\d{6}$/.test(text)) return null;
  const digits = Number(text);
  const latestYear = Number(today.slice(0, 4)) + 50;
  const year = latestYear - ((latestYear - Math.floor(digits / 10_000)) % 100);
  const month = Math.floor(digits / 100) % 100;
  return calendarDate(year, month, digits % 100 || daysInMonth(year, month));
}

export const toYymmdd = (date: IsoDate) => date.slice(2).replaceAll('-', '');

/**
 * Reads a date typed as YYMMDD or as ISO (2027-03-09, 20270309, 2027/3/9). Anything else gives null: 09/03/27 is a
 * different day in different countries.
 */
export function parseTypedDate(typed: string, today: IsoDate): IsoDate | null {
  const text = typed.trim();
  const iso = /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(text) ?? /^([1-9]\d{3})[-./ ](\d\d?)[-./ ](\d\d?)$/.exec(text);
  return iso ? calendarDate(Number(iso[1]), Number(iso[2]), Number(iso[3])) : fromYymmdd(text, today);
}
