import type { IsoDate } from '@dockbeam/core/dates';
import type { Quantity } from '@dockbeam/core/quantity';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { currentLanguage, LANGUAGES } from './i18n';

// Making a formatter costs far more than using one, and every scan uses these.
const formatsOf = weakMapMemoize((locale: string) => ({
  decimalMark: new Intl.NumberFormat(locale).format(0.5).charAt(1),
  date: new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' }),
  day: new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', timeZone: 'UTC' }),
  moment: new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' }),
}));
const formats = () => formatsOf(LANGUAGES[currentLanguage()].locale);

export const decimalMark = () => formats().decimalMark;

/** Without thousands marks, which one colleague on a shared handheld would read as another's decimals. */
export const formatQuantity = (quantity: Quantity) => quantity.replace('.', decimalMark());

export const formatAmount = (quantity: Quantity, uom: string) => `${formatQuantity(quantity)} ${uom}`;

/** "…00006". The pallets of one delivery differ only in their last digits. */
export const abbreviatePalletId = (palletId: string) => palletId.replace(/^\d{13}(?=\d{5}$)/, '…');

/** "31 Dec 2026" */
export const formatDate = (date: IsoDate) => formats().date.format(Date.parse(date));

/** "31 Dec" */
export const formatDay = (date: IsoDate) => formats().day.format(Date.parse(date));

/** "31 Dec, 14:05" in the device's time zone. */
export const formatMoment = (instant: string) => formats().moment.format(Date.parse(instant));

/** Joins the facts that are present into one line. */
export const joinFacts = (...facts: (string | null | undefined | false)[]) => facts.filter(Boolean).join(' · ');
