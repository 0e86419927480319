import type { ColorRole } from '../theme/tokens';
import type { IconName } from './icon';

/** How each kind of news looks. The names are also `Text` tones. */
export const SIGNALS = {
  quiet: { ground: 'bg-surface-container', ink: 'on-surface-variant', icon: 'information-outline' },
  info: { ground: 'bg-primary-container', ink: 'on-primary-container', icon: 'information' },
  good: { ground: 'bg-success-container', ink: 'on-success-container', icon: 'check-circle' },
  warning: { ground: 'bg-warning-container', ink: 'on-warning-container', icon: 'alert' },
  bad: { ground: 'bg-error-container', ink: 'on-error-container', icon: 'alert-circle' },
} as const satisfies Record<string, { ground: string; ink: ColorRole; icon: IconName }>;

export type Signal = keyof typeof SIGNALS;
