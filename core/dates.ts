/** A calendar day as YYYY-MM-DD. Kept as text because `Date` shifts days between time zones; compares with `<`. */
export type IsoDate = string;

const DAY_MS = 86_400_000;
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The day that an instant falls on, on this device's calendar. */
export const localDate = (instant: Date): IsoDate =>
  `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;

export const addDays = (date: IsoDate, days: number): IsoDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
