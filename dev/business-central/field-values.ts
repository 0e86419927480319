/** Business Central's value rules. They are independent of core's, so that the stand-in exposes mistakes there. */

const DECIMAL_SCALE = 100_000;

export const DEFAULT_QTY_PRECISION = 0.00001;
export const EMPTY_DATE = '0001-01-01';

export const roundDecimal = (value: number) => Math.round(value * DECIMAL_SCALE) / DECIMAL_SCALE;

export const sumQuantities = (rows: { qty: number }[]) => roundDecimal(rows.reduce((sum, row) => sum + row.qty, 0));

export const isMultipleOf = (value: number, precision: number) =>
  Math.round(value * DECIMAL_SCALE) % Math.round(precision * DECIMAL_SCALE) === 0;

export function roundDown(value: number, precision: number): number {
  const scaledValue = Math.round(value * DECIMAL_SCALE);
  return (scaledValue - (scaledValue % Math.round(precision * DECIMAL_SCALE))) / DECIMAL_SCALE;
}

export const addPercent = (value: number, percent: number) => roundDecimal((value * (100 + percent)) / 100);

/** The conversion that happens when text is assigned to a Code field. */
export const toCode = (text = '') => text.trim().toUpperCase();
