import type { DocLine } from '../model/document';
import type { ShortReason } from '../model/posting';
import { exceeds } from '../quantity';
import type { EngineContext } from './context';
import { focusReopenedLine } from './corrections';
import { setEntry, type Draft } from './draft';
import { findNextOpenLine, focusLine } from './focus';
import { acceptChange, refuseInput, type Outcome } from './outcome';

function moveFocusToLine(context: EngineContext, draft: Draft, line: DocLine): Draft {
  const moved = focusLine(context, draft, line);
  return setEntry(moved, moved.entry);
}

export function goToLine(context: EngineContext, draft: Draft, lineId: string): Outcome {
  const line = context.worksheet.getLine(lineId);
  if (!line) return refuseInput({ code: 'notApplicable' });
  return acceptChange({ draft: draft.focus?.id === lineId ? draft : moveFocusToLine(context, draft, line) });
}

/** The line stays open, so the focus returns to it after the others. */
export function skipLine(context: EngineContext, draft: Draft, line: DocLine): Outcome {
  const nextLine = findNextOpenLine(context, line);
  if (!nextLine) return refuseInput({ code: 'noOtherOpenLine' });
  const skippedLineIds = [...new Set([...draft.skippedLineIds, line.id])];
  return acceptChange({ draft: { ...moveFocusToLine(context, draft, nextLine), skippedLineIds } });
}

export function reportShort(context: EngineContext, draft: Draft, line: DocLine, reason: ShortReason): Outcome {
  if (!exceeds(line.expectedQty, context.worksheet.getDoneQty(line))) return refuseInput({ code: 'notApplicable' });
  return acceptChange({
    draft: moveFocusToLine(context, draft, findNextOpenLine(context, line) ?? line),
    putShorts: [{ lineId: line.id, reason, userId: context.user.id }],
  });
}

export function cancelShort(context: EngineContext, draft: Draft, lineId: string): Outcome {
  const line = context.worksheet.getLine(lineId);
  if (!line || !context.worksheet.getShort(line)) return refuseInput({ code: 'notApplicable' });
  return acceptChange({ draft: focusReopenedLine(context, draft, line), deleteShortLineIds: [lineId] });
}
