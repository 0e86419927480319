import { z } from 'zod';
import { workDocumentSchema } from './document';
import * as field from './fields';
import { itemSchema, itemStockSchema, locationLayoutSchema, palletRecordSchema } from './inventory';

/** A copy replaces a stored one only if its version is higher. A null value means closed or gone. */
const versioned = <Value extends z.ZodType>(value: Value) =>
  z.array(z.object({ key: z.string(), version: z.int(), value: value.nullable() }));

export interface Versioned<Value> {
  key: string;
  version: number;
  value: Value | null;
}

/** The one form in which ERP data reaches a handheld: from a refresh, a look-up or a posting's reply. */
export const changesSchema = z.object({
  connectionId: field.id,
  locationCode: field.locationCode,
  /** Keyed by document id. */
  documents: versioned(workDocumentSchema),
  /** Keyed by item number. */
  items: versioned(itemSchema),
  /** Keyed by item number. */
  stock: versioned(itemStockSchema),
  /** Keyed by pallet id. */
  pallets: versioned(palletRecordSchema),
  /** Keyed by location code. */
  layouts: versioned(locationLayoutSchema),
});
export type Changes = z.infer<typeof changesSchema>;

export const RECORD_TYPES = ['layouts', 'items', 'stock', 'pallets', 'documents'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];
