import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { colors, gradients, radii, shadows } from '../theme/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const LOOKS = {
  primary: { box: 'bg-primary', tone: 'inverse', ink: 'on-primary' },
  secondary: { box: 'border border-outline-variant bg-surface', tone: 'plain', ink: 'on-surface' },
  tinted: { box: 'bg-primary-container', tone: 'info', ink: 'on-primary-container' },
  danger: { box: 'bg-on-error-container', tone: 'inverse', ink: 'on-primary' },
  link: { box: '', tone: 'info', ink: 'on-primary-container' },
} as const;

const GLOW = { boxShadow: shadows.glow };
const GRADIENT_FILL = [StyleSheet.absoluteFill, { borderRadius: radii.button }];

interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** 48 high instead of 56, for a button inside a card. */
  compact?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  busy,
  disabled,
  compact,
  className = '',
}: ButtonProps) {
  const { box, tone, ink } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={look === 'primary' && !disabled ? GLOW : undefined}
      className={`flex-row items-center justify-center gap-2 rounded-button px-3 py-1 active:opacity-70 ${box} ${
        compact ? 'min-h-12' : 'min-h-14'
      } ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {look === 'primary' && (
        <LinearGradient colors={gradients.action} start={[0, 0]} end={[1, 0]} style={GRADIENT_FILL} />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={22} color={ink} />
      )}
      <Text variant="title" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
