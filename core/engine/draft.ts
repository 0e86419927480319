import { z } from 'zod';
import { docLineSchema } from '../model/document';
import * as field from '../model/fields';
import { STEPS } from './input';

const entrySchema = z.object({
  /** The bin that the user selected. Where no bin scan is required, the line's bin applies without being selected. */
  binCode: field.binCode.nullable(),
  /** The unit of the scanned item code. Null until the item step is done. */
  unit: docLineSchema.pick({ uom: true, qtyPerUom: true }).nullable(),
  lotNo: field.lotNo.nullable(),
  expiryDate: field.isoDate.nullable(),
  palletId: field.palletId.nullable(),
  /** The label's count, in `unit`. */
  count: field.positiveQuantity.nullable(),
  /** The label's net weight. */
  weight: z.object({ qty: field.positiveQuantity, unit: z.enum(['kg', 'lb']) }).nullable(),
  typedSteps: z.array(z.enum(STEPS)),
  /** Required until it has a value again, even if the step is optional. */
  reopenedStep: z.enum(STEPS).nullable(),
  /** Per-unit mode: a scanned unit is counted as soon as the other steps are done. */
  isUnitPending: z.boolean(),
  /** Per-unit mode: every value is kept from the last counted unit, so discarding them loses no scan. */
  isCarriedOver: z.boolean(),
});

/** The entry in progress. */
export type Entry = z.infer<typeof entrySchema>;
export type Unit = NonNullable<Entry['unit']>;

const lastEntrySchema = z.object({
  /** What the last recording added to each capture, which Undo subtracts. */
  parts: z.array(z.object({ captureId: z.string(), qty: field.positiveQuantity })),
  quantitySource: z.enum(['user', 'count', 'weight', 'unitScan', 'wholePallet']),
  /** Nothing else was entered since, so the next barcode may still belong to the same label. */
  isAmendable: z.boolean(),
});
export type LastEntry = z.infer<typeof lastEntrySchema>;
export type QuantitySource = LastEntry['quantitySource'];

/** Drafts are stored, so a change of shape needs a new `version` and a migration. */
const draftSchema = z.object({
  version: z.literal(1),
  /** The line in focus, with the goods that it had when it got the focus. */
  focus: docLineSchema.pick({ id: true, itemNo: true, variantCode: true, uom: true, qtyPerUom: true }).nullable(),
  entry: entrySchema,
  lastEntry: lastEntrySchema.nullable(),
  skippedLineIds: z.array(field.lineId),
});

/** The engine's state besides the captures. */
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_ENTRY: Entry = {
  binCode: null,
  unit: null,
  lotNo: null,
  expiryDate: null,
  palletId: null,
  count: null,
  weight: null,
  typedSteps: [],
  reopenedStep: null,
  isUnitPending: false,
  isCarriedOver: false,
};

const EMPTY_DRAFT: Draft = { version: 1, focus: null, entry: EMPTY_ENTRY, lastEntry: null, skippedLineIds: [] };

export const parseDraft = (stored: unknown): Draft => draftSchema.safeParse(stored).data ?? EMPTY_DRAFT;

/** Whether discarding the entry would lose an accepted value other than the bin. */
export const isPartialEntry = ({ isCarriedOver, unit, lotNo, expiryDate, palletId, count, weight }: Entry) =>
  !isCarriedOver && (unit ?? lotNo ?? expiryDate ?? palletId ?? count ?? weight) !== null;

/** An empty entry that keeps the selected bin. */
export const resetEntry = ({ binCode, typedSteps }: Entry): Entry => ({
  ...EMPTY_ENTRY,
  binCode,
  typedSteps: typedSteps.filter((step) => step === 'bin'),
});

/** Replaces the entry in progress. Later barcodes then no longer amend the last entry. */
export const setEntry = (draft: Draft, entry: Entry): Draft => ({
  ...draft,
  entry,
  lastEntry: draft.lastEntry && { ...draft.lastEntry, isAmendable: false },
});
