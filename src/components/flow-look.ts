import type { DocumentKind } from '@dockbeam/core/model/document';
import type { Hue } from '../theme/tokens';
import type { IconName } from './icon';

/** A flow keeps its icon and hue on every screen. Spread into `IconSquare`. */
export const FLOW_LOOKS: Record<DocumentKind, { name: IconName; hue: Hue }> = {
  receive: { name: 'tray-arrow-down', hue: 'blue' },
  prodPick: { name: 'dolly', hue: 'violet' },
  consumption: { name: 'bowl-mix', hue: 'amber' },
  output: { name: 'package-variant-closed', hue: 'teal' },
  ship: { name: 'truck-delivery', hue: 'brick' },
};
