import { z } from 'zod';
import { documentKindSchema } from '../model/document';
import * as field from '../model/fields';
import { shortReasonSchema } from '../model/posting';
import type { Route } from './route';

/** A posted entry with its document, partner and user fields. */
export const movementSchema = z.object({
  id: field.id,
  kind: documentKindSchema,
  postingDate: field.isoDate,
  documentNumber: z.string(),
  sourceNo: z.string(),
  erpNumbers: z.array(z.string()),
  partnerName: z.string(),
  locationCode: z.string(),
  itemNo: z.string(),
  itemName: z.string(),
  lotNo: z.string().nullable(),
  expiryDate: field.isoDate.nullable(),
  palletId: z.string().nullable(),
  qty: field.quantity,
  uom: z.string(),
  userName: z.string(),
});
export type Movement = z.infer<typeof movementSchema>;

/** `depth` counts the production orders between the traced lot and this movement's lot. */
const traceStepSchema = movementSchema.extend({ depth: z.int() });
export type TraceStep = z.infer<typeof traceStepSchema>;

const posted = movementSchema.pick({ kind: true, postingDate: true, documentNumber: true, userName: true });

export const reportRoutes = {
  trace: {
    method: 'POST',
    path: '/trace',
    summary: 'Follow a lot or pallet forwards to customers and backwards to vendors',
    access: 'supervisor',
    /** `code` is tried as a lot and as a pallet. `itemNo` tells apart items that share a lot number. */
    body: z.object({ code: field.code(100), itemNo: field.itemNo.optional() }),
    response: z.object({
      /** Every movement of the lot, or of the pallet and the lots on it. */
      own: z.array(traceStepSchema),
      /** The lots made from it, and where those went. */
      forward: z.array(traceStepSchema),
      /** The lots that it was made from, and where those came from. */
      backward: z.array(traceStepSchema),
      truncated: z.boolean(),
    }),
  },
  activity: {
    method: 'GET',
    path: '/activity',
    summary: 'Postings per flow and day, with short picks, typed entries and approvals',
    access: 'supervisor',
    query: z.object({ from: field.isoDate, to: field.isoDate }),
    response: z.object({
      counts: z.array(z.object({ date: field.isoDate, kind: documentKindSchema, postings: z.int() })),
      shorts: z.array(
        posted.extend({
          itemNo: z.string(),
          itemName: z.string(),
          missingQty: field.quantity,
          uom: z.string(),
          reason: shortReasonSchema,
        }),
      ),
      typed: z.array(movementSchema),
      approvals: z.array(posted.extend({ approverName: z.string() })),
      /** A list was cut to its newest rows. */
      truncated: z.boolean(),
    }),
  },
} as const satisfies Record<string, Route>;
