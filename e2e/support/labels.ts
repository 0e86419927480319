import { toElementString, type Element } from '@dockbeam/core/barcode/elements';
import { toYymmdd, type IsoDate } from '@dockbeam/core/dates';

interface LabelFields {
  sscc?: string;
  gtin?: string;
  expiryDate?: IsoDate;
  count?: number;
  lotNo?: string;
}

/** Returns a GS1-128 label as a scanner sends it. With `count`, the GTIN is encoded as AI 02, as on a pallet. */
export function buildLabel({ sscc, gtin, expiryDate, count, lotNo }: LabelFields) {
  const elements: Element[] = [];
  if (sscc) elements.push(['00', sscc]);
  if (gtin) elements.push([count ? '02' : '01', gtin]);
  if (expiryDate) elements.push(['17', toYymmdd(expiryDate)]);
  if (count) elements.push(['37', String(count)]);
  if (lotNo) elements.push(['10', lotNo]);
  return `]C1${toElementString(elements)}`;
}
