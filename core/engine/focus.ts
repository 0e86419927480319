import type { DocLine } from '../model/document';
import { hasSameGoods } from '../rules/stale-lines';
import { checkBinChoice } from './checks/bin';
import type { EngineContext } from './context';
import { EMPTY_ENTRY, isPartialEntry, resetEntry, type Draft } from './draft';
import type { Feedback } from './feedback';

export const getFocusedLine = ({ worksheet }: EngineContext, { focus }: Draft) => worksheet.getLine(focus?.id ?? null);

/** The first open line after `line`, wrapping round. It is never `line` itself or one of `excludedLines`. */
export function findNextOpenLine(
  { worksheet }: EngineContext,
  line: DocLine | null,
  excludedLines: readonly DocLine[] = [],
): DocLine | null {
  const { lines } = worksheet;
  const startIndex = line ? worksheet.getLineIndex(line) + 1 : 0;
  for (let offset = 0; offset < lines.length; offset++) {
    const candidate = lines[(startIndex + offset) % lines.length];
    if (candidate && candidate !== line && worksheet.isOpen(candidate) && !excludedLines.includes(candidate)) {
      return candidate;
    }
  }
  return null;
}

/** Starts an empty entry on `line`. The bin stays selected on Receive, on the same line, and where `line` has it too. */
export function focusLine({ flow }: EngineContext, draft: Draft, line: DocLine): Draft {
  const { id, itemNo, variantCode, uom, qtyPerUom } = line;
  const keepsBin = flow.acceptsAnyBin || draft.focus?.id === id || line.binCode === draft.entry.binCode;
  return {
    ...draft,
    focus: { id, itemNo, variantCode, uom, qtyPerUom },
    entry: keepsBin ? resetEntry(draft.entry) : EMPTY_ENTRY,
  };
}

function dropMissingLastEntry({ worksheet }: EngineContext, draft: Draft): Draft {
  const isMissing = draft.lastEntry?.parts.some(({ captureId }) => !worksheet.getEntry(captureId));
  return isMissing ? { ...draft, lastEntry: null } : draft;
}

/** Makes a stored draft valid for the document and the settings as they are now. */
export function reconcileDraft(context: EngineContext, stored: Draft): { draft: Draft; feedback: Feedback | null } {
  const { worksheet, settings } = context;
  const draft = dropMissingLastEntry(context, stored);
  const { focus, entry } = draft;
  const line = getFocusedLine(context, draft);

  if (!focus || !line || !hasSameGoods(focus, line) || (line.unsupported && isPartialEntry(entry))) {
    const firstLine = findNextOpenLine(context, null) ?? worksheet.lines[0];
    const unfocused = { ...draft, focus: null, entry: resetEntry(entry) };
    return {
      draft: firstLine ? focusLine(context, unfocused, firstLine) : unfocused,
      feedback:
        focus && isPartialEntry(entry) ? { severity: 'warning', code: 'lineChanged', itemNo: focus.itemNo } : null,
    };
  }

  const nextLine = worksheet.isOpen(line) || isPartialEntry(entry) ? null : findNextOpenLine(context, line);
  if (nextLine) return { draft: focusLine(context, draft, nextLine), feedback: null };

  const isCountOver = entry.isCarriedOver && (!settings.perUnitScan || worksheet.getDoneQty(line) === '0');
  const binCode = entry.binCode && !checkBinChoice(context, line, entry.binCode) ? entry.binCode : null;
  return { draft: { ...draft, entry: { ...(isCountOver ? resetEntry(entry) : entry), binCode } }, feedback: null };
}
