import Big from 'big.js';

/** An exact decimal of at most five places, written without trailing zeros, so equal values are equal strings. */
export type Quantity = string;

export const QUANTITY_PLACES = 5;

/** Rounds to five places, as Business Central does. */
export const toQuantity = (value: Big.BigSource): Quantity => new Big(value).round(QUANTITY_PLACES).toFixed();

export const plus = (a: Quantity, b: Quantity) => toQuantity(new Big(a).plus(b));
export const minus = (a: Quantity, b: Quantity) => toQuantity(new Big(a).minus(b));
export const times = (a: Quantity, b: Big.BigSource) => toQuantity(new Big(a).times(b));
export const exceeds = (a: Quantity, b: Quantity) => new Big(a).gt(b);
export const isPositive = (quantity: Quantity) => exceeds(quantity, '0');
export const sum = (quantities: readonly Quantity[]) => quantities.reduce(plus, '0');

export const least = (first: Quantity, ...others: Quantity[]) =>
  others.reduce((a, b) => (exceeds(a, b) ? b : a), first);

export const greatest = (first: Quantity, ...others: Quantity[]) =>
  others.reduce((a, b) => (exceeds(b, a) ? b : a), first);

/** `a - b`, or 0 where `b` is greater. */
export const subtractToZero = (a: Quantity, b: Quantity) => greatest(minus(a, b), '0');

export const isMultipleOf = (quantity: Quantity, precision: Quantity) => new Big(quantity).mod(precision).eq(0);

export const roundToMultiple = (quantity: Quantity, precision: Quantity) =>
  toQuantity(new Big(quantity).div(precision).round().times(precision));

export const floorToMultiple = (value: Big.BigSource, precision: Quantity) =>
  toQuantity(new Big(value).minus(new Big(value).mod(precision)));

/** Adds `percent` per cent, rounded down so that the result never exceeds the exact value. */
export const addPercentage = (quantity: Quantity, percent: number): Quantity =>
  new Big(quantity).times(new Big(percent).plus(100)).div(100).round(QUANTITY_PLACES, Big.roundDown).toFixed();

const TYPED_QUANTITY = /^-?(\d{1,12}([.,]\d{0,5}0*)?|[.,]\d{1,5}0*)$/;

/** Parses a typed decimal with a point or a comma. Returns null for other text, or more than five decimal places. */
export function parseTypedQuantity(typed: string): Quantity | null {
  const text = typed.trim();
  return TYPED_QUANTITY.test(text) ? toQuantity(text.replace(',', '.')) : null;
}
