import type { DocLine, DocumentKind } from '../model/document';
import type { PalletRecord } from '../model/inventory';
import type { Capture } from '../model/posting';
import { FLOWS, isOutbound } from './flows';

export type PalletUse = PalletRecord['uses'][number];

/** What identifies a label on one pallet. */
export type PalletLabel = Pick<PalletUse, 'documentId' | 'kind' | 'itemNo' | 'variantCode' | 'lotNo' | 'perUnit'>;

/** `sameLabel`: this document already has the label. `otherOutput`: another Output document has the pallet. */
type PalletConflictReason = 'sameLabel' | 'otherOutput';

interface PalletConflict extends Pick<PalletUse, 'documentNumber' | 'userName'> {
  palletId: string;
  reason: PalletConflictReason;
}

/** Production takes from one pallet repeatedly. Where the ERP tracks the pallet, its stock prevents double booking. */
export const allowsRepeatedLabel = (kind: DocumentKind, line: DocLine) =>
  line.palletTracked && isOutbound(kind) && !FLOWS[kind].hasPalletStep;

export const toPalletLabel = (
  { documentId, kind }: Pick<PalletLabel, 'documentId' | 'kind'>,
  { itemNo, variantCode }: DocLine,
  { lotNo, perUnit }: Pick<Capture, 'lotNo' | 'perUnit'>,
): PalletLabel => ({ documentId, kind, itemNo, variantCode, lotNo, perUnit });

/** Compares two labels of one pallet. A missing lot equals any lot, because an optional lot may be left unscanned. */
export function compareLabels(line: DocLine, label: PalletLabel, earlier: PalletLabel): PalletConflictReason | null {
  if (earlier.documentId !== label.documentId) {
    return FLOWS[label.kind].createsPallets && earlier.kind === label.kind ? 'otherOutput' : null;
  }
  if (label.perUnit || earlier.perUnit || allowsRepeatedLabel(label.kind, line)) return null;
  const isSameLot = label.lotNo === null || earlier.lotNo === null || label.lotNo === earlier.lotNo;
  return isSameLot && label.itemNo === earlier.itemNo && label.variantCode === earlier.variantCode ? 'sameLabel' : null;
}

/** At most one conflict per pallet. `posting` may be a payload; the records must not include its own uses. */
export function findPalletConflicts(
  posting: { documentId: string; kind: DocumentKind; lines: readonly DocLine[]; entries: readonly Capture[] },
  getPallet: (palletId: string) => PalletRecord | null | undefined,
): PalletConflict[] {
  const lines = new Map(posting.lines.map((line) => [line.id, line]));
  const conflicts = new Map<string, PalletConflict>();
  for (const entry of posting.entries) {
    const { palletId } = entry;
    const line = lines.get(entry.lineId);
    if (!palletId || !line) continue;
    for (const use of getPallet(palletId)?.uses ?? []) {
      const reason = compareLabels(line, toPalletLabel(posting, line, entry), use);
      const { documentNumber, userName } = use;
      if (reason) conflicts.set(palletId, { palletId, reason, documentNumber, userName });
    }
  }
  return [...conflicts.values()];
}
