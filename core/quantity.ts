import Big from 'big.js';

/** An exact decimal of at most five places, written without trailing zeros, so equal values are equal strings. */
export type Quantity = string;

export const QUANTITY_PLACES = 5;

/** Rounds to five places, as Business Central does. */
export const toQuantity = (value: Big.BigSource): Quantity => new Big(value).round(QUANTITY_PLACES).toFixed();

export const plus = (a: Quantity, b: Quantity) => toQuantity(new Big(a).plus(b));
export const minus = (a: Quantity, b: Quantity) => toQuantity(new Big(a).minus(b));
export const times = (a: Quantity, b: Big.BigSource) => toQuantity(new Big(a).times(b));
export const dividedBy = (a: Quantity, b: Big.BigSource) => toQuantity(new Big(a).div(b));
export const exceeds = (a: Quantity, b: Quantity) => new Big(a).gt(b);
export const isPositive = (quantity: Quantity) => exceeds(quantity, '0');
export const sum = (quantities: readonly Quantity[]) => quantities.reduce(plus, '0');

export const least = (first: Quantity, ...others: Quantity[]) =>
  others.reduce((a, b) => (exceeds(a, b) ? b : a), first);

export const greatest = (first: Quantity, ...others: Quantity[]) =>
  others.reduce((a, b) => (exceeds(b, a) ? b : a), first);
