import type { IsoDate } from '@dockbeam/core/dates';
import { createSampleStock } from '../../sample/stock';
import { createGs1Label, createPlainLabel, type LabelGroup } from './sample-label';

/** The item, bin, lot and SSCC of the first pallet in the sample stock. */
export function listLookupLabels(today: IsoDate): LabelGroup {
  const pallet = createSampleStock(today).find(({ palletId }) => palletId);
  const { itemNo = '', binCode = '', lotNo = '', palletId = '' } = pallet ?? {};
  return {
    title: 'Look-up from Tasks',
    labels: [
      createPlainLabel(`Item ${itemNo}`, 'Its stock, earliest expiry first', itemNo),
      createPlainLabel(`Bin ${binCode}`, 'What the bin holds', binCode),
      createPlainLabel(`Lot ${lotNo}`, 'Where the lot is', lotNo),
      createGs1Label('Pallet', palletId, ['00', palletId]),
    ],
  };
}
