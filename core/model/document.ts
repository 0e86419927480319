import { z } from 'zod';
import * as field from './fields';

export const DOCUMENT_KINDS = ['receive', 'prodPick', 'consumption', 'output', 'ship'] as const;
export const documentKindSchema = z.enum(DOCUMENT_KINDS);
export type DocumentKind = z.infer<typeof documentKindSchema>;

/** Why a line cannot be worked on a handheld. Such a line is shown with its reason, never hidden. */
export const unsupportedReasonSchema = z.enum([
  'serialTracked',
  'itemBlocked',
  'locationSetup',
  'needsWarehouseDocument',
  'needsWarehousePick',
  'operationClosed',
  'unsupportedSource',
]);
export type UnsupportedReason = z.infer<typeof unsupportedReasonSchema>;

export const docLineSchema = z.object({
  /** Unique within its document, and stable across partial postings. */
  id: field.lineId,
  lineNo: z.int32(),
  /** The purchase, sales or production order behind the line. A warehouse document can hold several. */
  sourceNo: field.code(20),
  /** That order's vendor, customer or produced item. */
  partnerName: field.text(100),
  itemNo: field.itemNo,
  itemName: field.text(100),
  variantCode: field.variantCode,
  binCode: field.binCode.nullable(),
  /** Where a production pick puts the goods down. */
  toBinCode: field.binCode.nullable(),
  uom: field.unitCode,
  /** Base units in one `uom`. Stock is in base units; the other quantities here are in `uom`. */
  qtyPerUom: field.positiveQuantity,
  /** The ERP takes only multiples of this. */
  qtyPrecision: field.positiveQuantity,
  /** What is outstanding in the ERP. */
  expectedQty: field.quantity,
  /** The most that the ERP takes now (over-receipt code, quantity picked), or null where it sets no cap. */
  maxQty: field.quantity.nullable(),
  lotTracked: z.boolean(),
  expiryTracked: z.boolean(),
  /** The ERP tracks this item by Package No., and then needs one in every flow. */
  palletTracked: z.boolean(),
  /** Lots that the ERP has already put on the line. Another lot fits only in the quantity that they leave. */
  assignedLots: z.array(z.object({ lotNo: field.lotNo, qty: field.quantity })),
  unsupported: unsupportedReasonSchema.nullable(),
});
export type DocLine = z.infer<typeof docLineSchema>;

/** Open work as the ERP has it. Status and done quantities are each handheld's own. */
export const workDocumentSchema = z.object({
  id: field.documentId,
  kind: documentKindSchema,
  number: field.code(20),
  partnerName: field.text(100),
  dueDate: field.isoDate.nullable(),
  locationCode: field.locationCode,
  /** The ERP's Shipping Advice is Complete: it refuses a partial shipment whoever confirms it. */
  shipComplete: z.boolean(),
  lines: z.array(docLineSchema),
});
export type WorkDocument = z.infer<typeof workDocumentSchema>;
