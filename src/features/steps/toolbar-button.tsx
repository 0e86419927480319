import { memo } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  className?: string;
}

/** An icon above a caption, in a 56 dp touch target. */
export const ToolbarButton = memo(function ToolbarButton({ icon, label, onPress, className = '' }: ToolbarButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`min-h-14 min-w-14 items-center justify-center rounded-input px-1 active:bg-primary-container ${className}`}
    >
      <Icon name={icon} color="on-primary-container" />
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
});
