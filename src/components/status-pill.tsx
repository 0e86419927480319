import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { SIGNALS, type Signal } from './signal';
import { Text } from './text';

export interface StatusLook {
  signal: Signal;
  icon: IconName;
}

/** A status is always colour, icon and word together, so none of the three is optional. */
export function StatusPill({ signal, icon, label }: StatusLook & { label: string }) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-card px-2 py-1 ${SIGNALS[signal].ground}`}
    >
      <Icon name={icon} size={14} color={SIGNALS[signal].ink} />
      <Text variant="caption" tone={signal} className="shrink">
        {label}
      </Text>
    </View>
  );
}
