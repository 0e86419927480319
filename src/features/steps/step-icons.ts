import type { Step } from '@dockbeam/core/engine/input';
import type { IconName } from '../../components/icon';

export const STEP_ICONS: Record<Step, IconName> = {
  bin: 'map-marker',
  item: 'barcode',
  lot: 'tag',
  expiry: 'calendar',
  pallet: 'shipping-pallet',
  quantity: 'counter',
};
