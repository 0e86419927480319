import type { CompanySettings } from '../model/account';
import type { DocLine, DocumentKind } from '../model/document';

/** Everything that differs between the five flows. */
export interface Flow {
  /** Inbound flows create stock and take a label's quantity; outbound flows are checked against stock. */
  direction: 'inbound' | 'outbound';
  /** Any bin of the location is accepted, and it stays selected from line to line. */
  acceptsAnyBin: boolean;
  hasPalletStep: boolean;
  /** Pallets are created here: SSCCs can be issued, and no other document of this flow may reuse one. */
  createsPallets: boolean;
  /** One scan of a pallet that the ERP tracks records its whole content. */
  movesWholePallets: boolean;
  /** The `binScanAcceptsQty` setting applies. */
  isPick: boolean;
  suggestion: 'remainder' | 'previousPallet' | 'available';
  toleranceSetting: 'overReceiptPct' | 'productionTolerancePct' | null;
}

const DEFAULTS = {
  acceptsAnyBin: false,
  hasPalletStep: false,
  createsPallets: false,
  movesWholePallets: false,
  isPick: false,
  toleranceSetting: null,
};
const INBOUND = { ...DEFAULTS, direction: 'inbound' } as const;
const OUTBOUND = { ...DEFAULTS, direction: 'outbound', suggestion: 'available' } as const;

export const FLOWS: Record<DocumentKind, Flow> = {
  receive: { ...INBOUND, acceptsAnyBin: true, suggestion: 'remainder', toleranceSetting: 'overReceiptPct' },
  prodPick: { ...OUTBOUND, isPick: true },
  consumption: { ...OUTBOUND, toleranceSetting: 'productionTolerancePct' },
  output: {
    ...INBOUND,
    hasPalletStep: true,
    createsPallets: true,
    suggestion: 'previousPallet',
    toleranceSetting: 'productionTolerancePct',
  },
  ship: { ...OUTBOUND, hasPalletStep: true, movesWholePallets: true, isPick: true },
};

export const isOutbound = (kind: DocumentKind) => FLOWS[kind].direction === 'outbound';

export const isLotRequired = (line: DocLine, settings: CompanySettings) => line.lotTracked || settings.requireLot;

export const isExpiryRequired = (line: DocLine, settings: CompanySettings) =>
  line.expiryTracked || settings.requireExpiry;

export const isPalletRequired = (kind: DocumentKind, line: DocLine, settings: CompanySettings) =>
  line.palletTracked || (FLOWS[kind].hasPalletStep && !settings.palletOptional);

/** The only bin that the line accepts, or null where the operator may choose. */
export const getMandatoryBin = (kind: DocumentKind, line: DocLine, settings: CompanySettings) =>
  FLOWS[kind].acceptsAnyBin || (isOutbound(kind) && settings.allowOtherBin) ? null : line.binCode;
