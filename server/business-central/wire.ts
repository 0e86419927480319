/**
 * The contract with our extension, at `api/dockbeam/warehouse/v1.0/companies({id})/{entity set}`.
 * A schema's input is what travels, and its output is our model.
 *
 * Rows are flat. A document, an item or an item's stock is one row that holds it as JSON text, so a page break never
 * tears a document, a location is read in one request, and a posting's result repeats the same JSON.
 */
import { documentKindSchema, unsupportedReasonSchema } from '@dockbeam/core/model/document';
import { toQuantity } from '@dockbeam/core/quantity';
import { z } from 'zod';

export const API_ROUTE = 'api/dockbeam/warehouse/v1.0';

/** Rises when the server starts to need something that older extensions lack. */
export const CONTRACT_VERSION = 1;

export const EMPTY_DATE = '0001-01-01';

/** The extension starts an error's text with one of these, and a space, where the server must tell it apart. */
export const REFUSAL_MARKS = {
  stale: '[dockbeam:stale]',
  partialNotApproved: '[dockbeam:partialNotApproved]',
  idReused: '[dockbeam:idReused]',
} as const;

/** `{route}-{the header's SystemId}-{the location's SystemId}`, each GUID as 32 lower-case hex digits. */
export const DOCUMENT_ID = /^[A-Za-z]{1,30}-[0-9a-f]{32}-[0-9a-f]{32}$/;

const text = z.string();
const convertBlankToNull = <Value extends string>(value: Value | '') => (value === '' ? null : value);
const optionalCode = text.transform(convertBlankToNull);
const date = z.iso.date().transform((value) => (value === EMPTY_DATE ? null : value));
const toExactQuantity = (value: number) => (Number.isSafeInteger(value) ? String(value) : toQuantity(value));
const quantity = z.number().transform(toExactQuantity);
const positiveQuantity = z.number().min(0.00001).transform(toExactQuantity);

// JSON inside a row's `recordJson` or `result`. The fields mean what they do in core/model.

const lineJson = z.object({
  id: text,
  lineNo: z.int32(),
  sourceNo: text,
  partnerName: text,
  itemNo: text,
  itemName: text,
  variantCode: text,
  binCode: optionalCode,
  toBinCode: optionalCode,
  uom: text,
  qtyPerUom: positiveQuantity,
  /** 0.00001 where Business Central has 0. */
  qtyPrecision: positiveQuantity,
  expectedQty: quantity,
  /** -1 where the ERP sets no cap. */
  maxQty: z.number().transform((value) => (value < 0 ? null : toExactQuantity(value))),
  lotTracked: z.boolean(),
  expiryTracked: z.boolean(),
  palletTracked: z.boolean(),
  /** In the line's unit. */
  assignedLots: z.array(z.object({ lotNo: text, qty: quantity })),
  unsupported: z.enum(['', ...unsupportedReasonSchema.options]).transform(convertBlankToNull),
});

/** Holds only lines with something outstanding, and does not exist without one. */
export const documentJson = z.object({
  id: text.regex(DOCUMENT_ID),
  kind: documentKindSchema,
  number: text,
  partnerName: text,
  dueDate: date,
  locationCode: text,
  shipComplete: z.boolean(),
  lines: z.array(lineJson),
});

export const itemJson = z.object({
  itemNo: text,
  name: text,
  baseUom: text,
  units: z.array(
    z.object({
      uom: text,
      qtyPerUom: positiveQuantity,
      /** From the unit's International Standard Code: KGM, GRM, TNE, LBR. */
      weight: z.enum(['', 'kg', 'g', 't', 'lb']).transform(convertBlankToNull),
    }),
  ),
  /** `uom` is the base unit for the GTIN and for a reference without a unit. */
  codes: z.array(z.object({ code: text, variantCode: text, uom: text })),
});

const stockRow = {
  variantCode: text,
  lotNo: optionalCode,
  palletId: optionalCode,
  blocked: z.boolean(),
  qty: quantity,
};

export const stockJson = z.object({
  itemNo: text,
  bins: z.array(z.object({ ...stockRow, binCode: text })),
  lots: z.array(z.object({ ...stockRow, expiryDate: date })),
});

export const locationJson = z.object({
  code: text,
  name: text,
  hasBins: z.boolean(),
  unsupportedKinds: z.array(documentKindSchema),
});

export const binJson = z.object({ code: text, inboundBlocked: z.boolean(), outboundBlocked: z.boolean() });

/** A posting's `payload`. It has only lines with entries, and no two entries of a line differ in quantity alone. */
export const payloadJson = z.object({
  documentId: text,
  postingDate: z.iso.date(),
  partialApproved: z.boolean(),
  productionTolerancePct: z.number(),
  lines: z.array(
    z.object({
      id: text,
      // As the user saw them. A difference, a missing line or a closed document is refused as stale.
      itemNo: text,
      variantCode: text,
      uom: text,
      qtyPerUom: z.number(),
      expectedQty: z.number(),
      entries: z.array(
        z.object({
          /** Blank leaves the line's own bin. */
          binCode: text,
          // Blank, or the empty date, unless the line tracks it.
          lotNo: text,
          expiryDate: z.iso.date(),
          palletId: text,
          /** In the line's unit. */
          qty: z.number().positive(),
        }),
      ),
    }),
  ),
});

/** A posted posting's `result`. The numbers are stored; the rest is read anew for every reply. */
export const resultJson = z.object({
  erpNumbers: z.array(text),
  /** Left out once nothing on the document is open. */
  document: documentJson.optional(),
  /** One for each posted item, at the document's location. */
  stock: z.array(stockJson),
});

// Rows.

/** `recordKey` is the location code, bin code, document id or item number; `recordJson` is that type's JSON. */
export const recordRow = z.object({
  recordType: z.enum(['location', 'bin', 'document', 'item', 'stock']),
  recordKey: text,
  recordJson: text,
});
export type RecordRow = z.infer<typeof recordRow>;

export const setupRow = z.object({
  contractVersion: z.int(),
  extensionVersion: text,
  /** The tables that the application may not read or post to, joined by commas. */
  missingPermissions: text,
  /** False where a location needs warehouse receipts or shipments whose posting policy swallows errors. */
  postingPolicyOk: z.boolean(),
  /** Some over-receipt code allows more than 0% without approval. */
  hasOverReceiptCode: z.boolean(),
});
export type SetupRow = z.infer<typeof setupRow>;

export const OPERATOR_LENGTH = 250;

/** The body of a POST. `state` is the one asked for; a void has a blank hash and payload. */
export const postingRequest = z.object({
  id: z.guid(),
  state: z.enum(['posted', 'voided']),
  payloadHash: text.max(64),
  operator: text.max(OPERATOR_LENGTH),
  payload: text,
});
export type PostingRequest = z.infer<typeof postingRequest>;

/**
 * `state` is that of whichever request claimed the id first. Only a post that meets a posted id with another hash is
 * refused. `payload` comes back blank, and `result` is blank when voided.
 */
export const postingRow = postingRequest.extend({ result: text });
export type PostingRow = z.infer<typeof postingRow>;

/** Each set's row, and the fields that a GET must give with `eq`. A row also carries those fields, as they were given. */
export const ENTITY_SETS = {
  /** One row. */
  setups: { row: setupRow, filters: [] },
  /** A `location` record for each location that is not in transit. */
  locations: { row: recordRow, filters: [] },
  /** The location, its bins, its open documents, and item and stock for all on them or in stock. Unknown: no rows. */
  locationRecords: { row: recordRow, filters: ['locationCode'] },
  /** One `document` record, or none. */
  documents: { row: recordRow, filters: ['documentId'] },
  /** An `item` record for each match by number, barcode reference, or GTIN padded to 14 digits. */
  items: { row: recordRow, filters: ['scannedCode'] },
  /** One `stock` record, with empty lists for an unknown item or location. */
  stocks: { row: recordRow, filters: ['locationCode', 'itemNo'] },
  /** The only set that takes a POST. */
  postings: { row: postingRow, filters: ['id'] },
} as const;
export type EntitySet = keyof typeof ENTITY_SETS;

/** The length of each text field that is filtered on. A longer value is an error in Business Central, not a miss. */
export const FILTER_LENGTHS = { locationCode: 10, documentId: 100, scannedCode: 50, itemNo: 20 } as const;
