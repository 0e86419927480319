import { z } from 'zod';
import { LIMITS } from '../limits';
import { typedLocationSchema } from '../model/account';
import { changesSchema } from '../model/changes';
import { documentKindSchema } from '../model/document';
import * as field from '../model/fields';
import { captureSchema } from '../model/posting';
import { accountSchema } from './auth';
import type { Route } from './route';

/** Left out, it is the user's location, else the company's default. */
const location = typedLocationSchema.optional();
const scanned = field.code(LIMITS.scanLength);

const postedEntrySchema = captureSchema.extend({ userName: z.string(), postedAt: field.instant });
export type PostedEntry = z.infer<typeof postedEntrySchema>;

const colleagueSchema = z.object({ documentId: field.documentId, userName: z.string() });
export type Colleague = z.infer<typeof colleagueSchema>;

export const documentRoutes = {
  documents: {
    method: 'GET',
    path: '/documents',
    summary: 'Open documents with all that they need offline; with `since`, only what changed',
    access: 'signedIn',
    query: z.object({
      /** Leaves out documents of other kinds, so its cursor serves that kind only. */
      kind: documentKindSchema.optional(),
      location,
      since: z.coerce.number().int().min(0).optional(),
      /** Pull-to-refresh: read the ERP now rather than serve the snapshot. */
      fresh: z.literal('true').optional(),
      /** Follows a response with `more`. It is served from the snapshot, whatever its age. */
      continuation: z.literal('true').optional(),
    }),
    response: changesSchema.extend({
      /** The `since` of the next call, which follows at once while `more` is true. */
      cursor: z.int(),
      more: z.boolean(),
      /**
       * Every record that still exists has at least this version. Once `more` is false, drop the stored ones below it.
       * It rises when the server forgets closed records or its database is restored.
       */
      floor: z.int(),
      /** Records still to come, for a progress bar. */
      remaining: z.int(),
      /** How long ago the ERP was read. An age rather than a time, since device clocks drift. */
      ageMs: z.int(),
      /** Why the ERP could not be read, when this is the last good snapshot. */
      erpFault: z.string().nullable(),
      account: accountSchema,
    }),
  },
  document: {
    method: 'GET',
    path: '/documents/:id',
    summary: 'One document read from the ERP now (null once closed), and what Dockbeam has posted on it',
    access: 'signedIn',
    params: z.object({ id: field.documentId }),
    query: z.object({ location }),
    response: changesSchema.extend({ postedEntries: z.array(postedEntrySchema) }),
  },
  resolveItem: {
    method: 'GET',
    path: '/items/resolve',
    summary: 'The items that an item number, GTIN or cross-reference names',
    access: 'signedIn',
    query: z.object({ code: scanned, location }),
    response: changesSchema,
  },
  lotStock: {
    method: 'GET',
    path: '/stock/lot',
    summary: "A lot's available quantity in a bin, in base units, with the item's whole stock",
    access: 'signedIn',
    query: z.object({
      item: scanned,
      bin: scanned.optional(),
      lot: scanned.optional(),
      variant: field.variantCode.optional(),
      location,
    }),
    response: changesSchema.extend({ availableQty: field.quantity }),
  },
  presence: {
    method: 'PUT',
    path: '/presence',
    summary: 'Say which documents this device is working on, and learn the same of the others',
    access: 'signedIn',
    body: z.object({
      deviceId: field.id,
      location: field.locationCode,
      documentIds: z.array(field.documentId).max(200),
    }),
    response: z.object({ colleagues: z.array(colleagueSchema) }),
  },
  reserveSsccs: {
    method: 'POST',
    path: '/pallets/reserve',
    summary: 'Reserve SSCCs that no other device will get, to issue offline',
    access: 'signedIn',
    body: z.object({ count: z.int().min(1).max(200) }),
    response: z.object({ gs1Prefix: z.string(), ssccs: z.array(field.sscc) }),
  },
} as const satisfies Record<string, Route>;
