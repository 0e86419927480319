import { z } from 'zod';
import { changesSchema } from '../model/changes';
import * as field from '../model/fields';
import { postingPayloadSchema } from '../model/posting';
import { credentialsSchema, tokenSchema } from './auth';
import { errorBodySchema } from './errors';
import type { Route } from './route';

const postedSchema = z.object({
  id: field.id,
  state: z.literal('posted'),
  postedAt: field.instant,
  /** The ERP's receipt, shipment or pick numbers. */
  erpNumbers: z.array(z.string()),
  /** The document, stock and pallets at least as new as this posting left them. */
  changes: changesSchema,
});

/** What the server knows of a posting. `posted`, `discarded` and `replaced` are final. */
const postingStatusSchema = z.discriminatedUnion('state', [
  /** Never received, or its outcome in the ERP is not known yet. */
  z.object({ id: field.id, state: z.literal('unknown') }),
  z.object({ id: field.id, state: z.literal('failed'), error: errorBodySchema }),
  postedSchema,
  /** It can never post. Its entries go back to the device that made them. */
  z.object({ id: field.id, state: z.literal('discarded'), byName: z.string() }),
  /** It can never post. Its entries now belong to `deviceId`, which posts them as `replacementId`. */
  z.object({
    id: field.id,
    state: z.literal('replaced'),
    byName: z.string(),
    replacementId: field.id,
    deviceId: field.id,
  }),
]);
export type PostingStatus = z.infer<typeof postingStatusSchema>;

const voidRequestSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('discarded'), connectionId: field.id }),
  z.object({ outcome: z.literal('replaced'), connectionId: field.id, replacementId: field.id, deviceId: field.id }),
]);
export type VoidRequest = z.infer<typeof voidRequestSchema>;

export const postingSummarySchema = postingPayloadSchema
  .pick({
    connectionId: true,
    documentId: true,
    documentNumber: true,
    kind: true,
    locationCode: true,
    partnerName: true,
    deviceId: true,
    createdAt: true,
  })
  .extend({
    id: field.id,
    state: z.enum(['failed', 'posted']),
    authorName: z.string(),
    entryCount: z.int(),
    error: errorBodySchema.nullable(),
    erpNumbers: z.array(z.string()),
    postedAt: field.instant.nullable(),
  });
export type PostingSummary = z.infer<typeof postingSummarySchema>;

const params = z.object({ id: field.id });

export const postingRoutes = {
  post: {
    method: 'POST',
    path: '/postings',
    summary: 'Post to the ERP exactly once',
    access: 'signedIn',
    headers: z.object({ 'idempotency-key': field.id }),
    body: z.object({ payload: postingPayloadSchema, approval: tokenSchema.optional() }),
    response: postedSchema,
  },
  approve: {
    method: 'POST',
    path: '/approvals',
    summary: 'Sign a partial shipment as the signed-in supervisor, or as the one whose credentials are given',
    access: 'signedIn',
    body: z.object({ postingId: field.id, payload: postingPayloadSchema, credentials: credentialsSchema.optional() }),
    response: z.object({ approval: tokenSchema, approverName: z.string() }),
  },
  postingStatuses: {
    method: 'POST',
    path: '/postings/statuses',
    summary: 'What became of these postings, asking the ERP where the outcome is unknown',
    access: 'signedIn',
    body: z.object({ ids: z.array(field.id).max(100) }),
    response: z.object({ statuses: z.array(postingStatusSchema) }),
  },
  reportFailure: {
    method: 'PUT',
    path: '/postings/:id/failure',
    summary: 'Show supervisors a posting that a handheld gave up on, without sending it to the ERP',
    access: 'signedIn',
    params,
    body: z.object({
      payload: postingPayloadSchema,
      approval: tokenSchema.optional(),
      error: z.object({ code: field.code(50), message: field.text(2_000) }),
    }),
    response: postingStatusSchema,
  },
  companyPostings: {
    method: 'GET',
    path: '/postings',
    summary: "Every handheld's failed postings, and the latest posted ones",
    access: 'supervisor',
    response: z.object({ postings: z.array(postingSummarySchema) }),
  },
  posting: {
    method: 'GET',
    path: '/postings/:id',
    summary: "A posting's payload",
    access: 'supervisor',
    params,
    response: z.object({ payload: postingPayloadSchema }),
  },
  retryPosting: {
    method: 'POST',
    path: '/postings/:id/retry',
    summary: 'Send a stored posting again under its own id',
    access: 'supervisor',
    params,
    body: z.object({ approval: tokenSchema.optional() }),
    response: postedSchema,
  },
  voidPosting: {
    method: 'POST',
    path: '/postings/:id/void',
    summary: 'Make sure that a posting can never post, or find it posted. Operators may void only a stale one',
    access: 'signedIn',
    params,
    body: voidRequestSchema,
    response: postingStatusSchema,
  },
} as const satisfies Record<string, Route>;
