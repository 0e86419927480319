import type { IsoDate } from '../dates';
import type { DocLine } from '../model/document';
import { getMandatoryBin, isExpiryRequired, isLotRequired, isPalletRequired } from '../rules/flows';
import type { EngineContext } from './context';
import type { Entry } from './draft';
import type { Refusal } from './feedback';
import { STEPS, type Step } from './input';

export const hasBins = ({ catalog }: EngineContext, line: DocLine) =>
  catalog.getLayout()?.hasBins ?? line.binCode !== null;

export const isPastDate = ({ today }: EngineContext, date: IsoDate | null | undefined) => !!date && date < today;

export function isStepRequired(context: EngineContext, line: DocLine, entry: Entry, step: Step): boolean {
  const { kind, settings } = context;
  const isReopened = entry.reopenedStep === step;
  switch (step) {
    case 'bin':
      // The ERP needs a bin, so a line without one asks for it even where bin scanning is off.
      return hasBins(context, line) && (isReopened || settings.requireBin || line.binCode === null);
    case 'lot':
      return isReopened || isLotRequired(line, settings);
    case 'expiry':
      return isReopened || isExpiryRequired(line, settings);
    case 'pallet':
      return isReopened || isPalletRequired(kind, line, settings);
    case 'item':
    case 'quantity':
      return true;
  }
}

/** The quantity step never has a value, because entering it records the entry. */
export function getStepValue(line: DocLine, entry: Entry, step: Step): string | null {
  const values = {
    bin: entry.binCode,
    item: entry.unit && line.itemNo,
    lot: entry.lotNo,
    expiry: entry.expiryDate,
    pallet: entry.palletId,
    quantity: null,
  };
  return values[step];
}

/** The first required step without a value. A past expiry date must be corrected before anything else. */
export function getCurrentStep(context: EngineContext, line: DocLine, entry: Entry): Step {
  if (!context.isOutbound && isPastDate(context, entry.expiryDate)) return 'expiry';
  const isOpen = (step: Step) => getStepValue(line, entry, step) === null && isStepRequired(context, line, entry, step);
  return STEPS.find(isOpen) ?? 'quantity';
}

/** The bin that the entry will be recorded in, or null while any bin is still possible. */
export function getEntryBin(context: EngineContext, line: DocLine, entry: Entry): string | null {
  if (!hasBins(context, line)) return null;
  if (entry.binCode) return entry.binCode;
  return isStepRequired(context, line, entry, 'bin')
    ? getMandatoryBin(context.kind, line, context.settings)
    : line.binCode;
}

/** The refusal for an input that adds nothing. */
export function describeExpectedInput(context: EngineContext, line: DocLine, entry: Entry): Refusal {
  const step = getCurrentStep(context, line, entry);
  return step === 'quantity' && context.settings.perUnitScan
    ? { code: 'unitScanExpected' }
    : { code: 'stepExpected', step };
}

/** Notes which of the steps' values were typed, and closes a reopened one among them. */
export const markStepsFilled = (entry: Entry, steps: Step[], typed: boolean): Entry => ({
  ...entry,
  typedSteps: [...entry.typedSteps.filter((step) => !steps.includes(step)), ...(typed ? steps : [])],
  reopenedStep: steps.some((step) => step === entry.reopenedStep) ? null : entry.reopenedStep,
});
