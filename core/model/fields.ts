import { z } from 'zod';

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const STORABLE = /^[^\0\ud800-\udfff]*$/u;

export const text = (maxLength: number) => z.string().max(maxLength).regex(STORABLE, 'Holds an unreadable character');

/** A Business Central Code value. The lengths used with it are the ERP's own. */
export const code = (maxLength: number) => text(maxLength).min(1);

/** Business Central trims and upper-cases Code fields, so codes are compared in this form. */
export const normaliseCode = (value: string) => value.trim().toUpperCase();

export const id = z.uuid().toLowerCase();
export const quantity = z.string().regex(/^-?(0|[1-9]\d{0,14})(\.\d{0,4}[1-9])?$/, 'Not a decimal of at most 5 places');
export const positiveQuantity = quantity.regex(/^(?!-|0$)/, 'Must be more than 0');
export const isoDate = z.iso.date();
export const instant = z.iso.datetime();
export const sscc = z.string().regex(/^\d{18}$/);
export const locationCode = code(10);
export const binCode = code(20);
export const itemNo = code(20);
export const lotNo = code(50);
/** An SSCC when scanned by us; Business Central's Package No. may hold any code. */
export const palletId = code(50);
/** Empty for an item without variants. */
export const variantCode = text(10);
export const unitCode = text(10);
/** Opaque, made by the ERP. Names the kind and the location too, since one order can span several. */
export const documentId = code(100);
export const lineId = code(100);
