import { z } from 'zod';
import { documentKindSchema } from './document';
import * as field from './fields';

export const itemSchema = z.object({
  itemNo: field.itemNo,
  name: field.text(100),
  baseUom: field.unitCode,
  units: z.array(
    z.object({
      uom: field.unitCode,
      qtyPerUom: field.positiveQuantity,
      /** Set where the unit is a weight, so that a label's net weight can fill the quantity. */
      weight: z.enum(['kg', 'g', 't', 'lb']).nullable(),
    }),
  ),
  /** The item's GTIN and its barcode references, as the ERP stores them. Each counts one of its unit. */
  codes: z.array(z.object({ code: field.code(50), variantCode: field.variantCode, uom: field.unitCode })),
});
export type Item = z.infer<typeof itemSchema>;

const stockRow = {
  variantCode: field.variantCode,
  lotNo: field.lotNo.nullable(),
  palletId: field.palletId.nullable(),
  blocked: z.boolean(),
  /** In base units. */
  qty: field.quantity,
};

/**
 * One item's stock at one location, as the ERP's two ledgers have it. A bin row names a lot or pallet only where the
 * warehouse tracks them, so what a bin holds of a lot is the lesser of the matching bin rows and lot rows.
 */
export const itemStockSchema = z.object({
  itemNo: field.itemNo,
  /** Empty where the location has no bins. `blocked` is the bin content's outbound block. */
  bins: z.array(z.object({ ...stockRow, binCode: field.binCode })),
  /** `blocked` is the lot's. A row of quantity 0 tells of a lot that the ERP knows from another location. */
  lots: z.array(z.object({ ...stockRow, expiryDate: field.isoDate.nullable() })),
});
export type ItemStock = z.infer<typeof itemStockSchema>;

export const locationSchema = z.object({
  code: field.locationCode,
  name: field.text(100),
  hasBins: z.boolean(),
  /** Flows that this location's set-up keeps us from posting. */
  unsupportedKinds: z.array(documentKindSchema),
});
export type Location = z.infer<typeof locationSchema>;

export const locationLayoutSchema = locationSchema.extend({
  bins: z.array(z.object({ code: field.binCode, inboundBlocked: z.boolean(), outboundBlocked: z.boolean() })),
});
export type LocationLayout = z.infer<typeof locationLayoutSchema>;

/** What postings through Dockbeam have done with a pallet, oldest first. The ERP may know none of it. */
export const palletRecordSchema = z.object({
  palletId: field.palletId,
  uses: z.array(
    z.object({
      documentId: field.documentId,
      documentNumber: field.code(20),
      kind: documentKindSchema,
      itemNo: field.itemNo,
      variantCode: field.variantCode,
      lotNo: field.lotNo.nullable(),
      expiryDate: field.isoDate.nullable(),
      qty: field.quantity,
      uom: field.unitCode,
      perUnit: z.boolean(),
      userName: z.string(),
    }),
  ),
});
export type PalletRecord = z.infer<typeof palletRecordSchema>;
