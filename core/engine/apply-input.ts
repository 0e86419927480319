import type { DocLine } from '../model/document';
import { enterQuantity } from './advance';
import { applyLot, applyScan } from './apply-scan';
import { applyText } from './apply-text';
import type { EngineContext } from './context';
import { changeLastQuantity, changeLot, deleteCapture, reopenSteps, undoLastEntry } from './corrections';
import { resetEntry, setEntry, type Draft } from './draft';
import { getFocusedLine } from './focus';
import type { EngineInput } from './input';
import { cancelShort, goToLine, reportShort, skipLine } from './navigation';
import { acceptChange, refuseInput, type Outcome } from './outcome';
import { describeExpectedInput } from './steps';
import { getSuggestedQty } from './suggestion';

function acceptSuggestion(context: EngineContext, draft: Draft, line: DocLine): Outcome {
  const qty = getSuggestedQty(context, line, draft.entry);
  return qty
    ? enterQuantity(context, draft, line, qty)
    : refuseInput(describeExpectedInput(context, line, draft.entry));
}

/** A lot chosen from the list replaces the entry's, where a scanned one would contradict it. */
const selectLot = (context: EngineContext, draft: Draft, line: DocLine, lotNo: string) =>
  applyLot(context, setEntry(draft, { ...draft.entry, lotNo: null, expiryDate: null }), line, lotNo, true);

/**
 * The step engine: a pure function from one input to what must be stored and what to tell the user. `draft` must have
 * passed `reconcileDraft` for the context's document.
 */
export function applyInput(context: EngineContext, draft: Draft, input: EngineInput): Outcome {
  const line = getFocusedLine(context, draft);
  if (!line) return refuseInput({ code: 'notApplicable' });

  switch (input.type) {
    case 'scan':
      return applyScan(context, draft, line, { barcode: input.barcode, typed: input.typed ?? false });
    case 'undo':
      return undoLastEntry(context, draft);
    case 'changeLastQuantity':
      return changeLastQuantity(context, draft);
    case 'deleteCapture':
      return deleteCapture(context, draft, input.captureId);
    case 'goToLine':
      return goToLine(context, draft, input.lineId);
    case 'skipLine':
      return skipLine(context, draft, line);
    case 'cancelShort':
      return cancelShort(context, draft, input.lineId);
  }

  // The remaining inputs work on the line in focus.
  if (line.unsupported) return refuseInput({ code: 'lineUnsupported', reason: line.unsupported });
  switch (input.type) {
    case 'enterText':
      return applyText(context, draft, line, input.text);
    case 'acceptSuggestion':
      return acceptSuggestion(context, draft, line);
    case 'selectLot':
      return selectLot(context, draft, line, input.lotNo);
    case 'reopenStep':
      // Outbound, the expiry date came with the lot.
      return reopenSteps(draft, input.step === 'lot' && context.isOutbound ? ['lot', 'expiry'] : [input.step]);
    case 'changeLot':
      return changeLot(context, draft);
    case 'clearEntry':
      return acceptChange({ draft: setEntry(draft, resetEntry(draft.entry)) });
    case 'reportShort':
      return reportShort(context, draft, line, input.reason);
  }
}
