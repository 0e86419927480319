import type { Capture } from '@dockbeam/core/model/posting';
import { formatDate, joinFacts } from '../../lib/format';
import { i18n } from '../../lib/i18n';

export type Tracking = Partial<Pick<Capture, 'binCode' | 'lotNo' | 'expiryDate' | 'palletId'>>;

export interface TrackingField {
  label: string;
  value: string;
}

export const formatTrackingField = ({ label, value }: TrackingField) => `${label} ${value}`;

/** Returns the label and formatted value of each field of `tracking` that is set. */
export function listTrackingFields({ binCode, lotNo, expiryDate, palletId }: Tracking) {
  const fields: TrackingField[] = [];
  if (binCode) fields.push({ label: i18n.t('steps.names.bin'), value: binCode });
  if (lotNo) fields.push({ label: i18n.t('steps.names.lot'), value: lotNo });
  if (expiryDate) fields.push({ label: i18n.t('steps.names.expiry'), value: formatDate(expiryDate) });
  if (palletId) fields.push({ label: i18n.t('steps.names.pallet'), value: palletId });
  return fields;
}

/** Formats `tracking` as one line, for example "Bin A-01 · Lot L1 · Expiry 31 Dec 2026". */
export function describeTracking(tracking: Tracking) {
  return joinFacts(...listTrackingFields(tracking).map(formatTrackingField));
}
