import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './icon';

const LOOKS = {
  sunken: { disc: 'bg-surface-container', ink: 'on-surface' },
  tinted: { disc: 'bg-primary-container', ink: 'on-primary-container' },
  bare: { disc: '', ink: 'on-surface-variant' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  /** A 56 target instead of 48, for gloves. */
  large?: boolean;
}

/** The target is larger than the disc that it draws. */
export function IconButton({ icon, label, onPress, look = 'sunken', large }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`items-center justify-center active:opacity-60 ${large ? 'h-14 w-14' : 'h-12 w-12'}`}
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${LOOKS[look].disc}`}>
        <Icon name={icon} color={LOOKS[look].ink} />
      </View>
    </Pressable>
  );
}
