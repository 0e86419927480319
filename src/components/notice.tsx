import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { SIGNALS, type Signal } from './signal';
import { Text } from './text';

/** A message in a tinted box. */
export function Notice({ signal, text, icon }: { signal: Signal; text: string; icon?: IconName }) {
  const look = SIGNALS[signal];
  return (
    <View
      role={signal === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row gap-2 rounded-input p-3 ${look.ground}`}
    >
      <Icon name={icon ?? look.icon} size={20} color={look.ink} />
      <Text variant="label" tone={signal} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
