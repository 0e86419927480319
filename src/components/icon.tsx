import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { View } from 'react-native';
import { colors, hues, type ColorRole, type Hue } from '../theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Hidden from screen readers: a word or a label always stands with it. */
export const Icon = memo(function Icon({ name, size = 24, color = 'on-surface-variant' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
});

/** A coloured icon on a pastel square. */
export function IconSquare({ name, hue = 'blue', size = 44 }: { name: IconName; hue?: Hue; size?: number }) {
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 3, backgroundColor: hues[hue].pastel }}
    >
      <MaterialCommunityIcons aria-hidden name={name} size={Math.round(size * 0.55)} color={hues[hue].strong} />
    </View>
  );
}
