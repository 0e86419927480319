import { z } from 'zod';
import { LIMITS } from '../limits';
import { docLineSchema, documentKindSchema } from './document';
import * as field from './fields';

/** One recorded entry. Its codes are normalised, and `qty` is in the line's unit. */
export const captureSchema = z.object({
  id: field.id,
  lineId: field.lineId,
  binCode: field.binCode.nullable(),
  lotNo: field.lotNo.nullable(),
  expiryDate: field.isoDate.nullable(),
  palletId: field.palletId.nullable(),
  qty: field.positiveQuantity,
  scannedAt: field.instant,
  /** The day of the scan on the device's calendar, which expiry dates are judged by. */
  scanDate: field.isoDate,
  userId: field.id,
  deviceId: field.id,
  /** A bin, item, lot, expiry or pallet was typed or picked rather than scanned. */
  typed: z.boolean(),
  /** Counted up by unit scans, so its pallet label may appear in other entries too. */
  perUnit: z.boolean(),
  /** Where one label covered several lines: the id of the entry that holds its first part. */
  splitFrom: field.id.nullable(),
});
export type Capture = z.infer<typeof captureSchema>;

export const shortReasonSchema = z.enum(['notFound', 'notEnough', 'damaged', 'expired', 'other']);
export type ShortReason = z.infer<typeof shortReasonSchema>;

/** A line that the user closed below its expected quantity. */
export const shortSchema = z.object({ lineId: field.lineId, reason: shortReasonSchema, userId: field.id });
export type Short = z.infer<typeof shortSchema>;

/** Frozen when Post is pressed. Queues outlive upgrades, so a change of shape takes a new `version`. */
export const postingPayloadSchema = z.object({
  version: z.literal(1),
  connectionId: field.id,
  documentId: field.documentId,
  documentNumber: field.code(20),
  kind: documentKindSchema,
  locationCode: field.locationCode,
  partnerName: field.text(100),
  authorId: field.id,
  deviceId: field.id,
  createdAt: field.instant,
  /** The day of Post on the device's calendar. */
  postingDate: field.isoDate,
  /** The lines that have entries or shorts, as the user saw them. */
  lines: z.array(docLineSchema).min(1).max(LIMITS.entriesPerPosting),
  /** Empty in a shortage report, which books nothing. */
  entries: z.array(captureSchema).max(LIMITS.entriesPerPosting),
  shorts: z.array(shortSchema).max(LIMITS.entriesPerPosting),
});
export type PostingPayload = z.infer<typeof postingPayloadSchema>;
