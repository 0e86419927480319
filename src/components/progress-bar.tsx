import { View } from 'react-native';
import { colors, hues, type Hue } from '../theme/tokens';

/** `progress` is a ratio from 0 to 1. A full bar turns green. */
export function ProgressBar({ progress, label, hue = 'blue' }: { progress: number; label: string; hue?: Hue }) {
  const percent = Math.min(100, Math.round(progress * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 rounded-full bg-surface-container"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: progress >= 1 ? colors.success : hues[hue].strong }}
      />
    </View>
  );
}
