import { View } from 'react-native';
import { colors, hues, type Hue } from '../theme/tokens';

/** `share` runs from 0 to 1. A full bar turns green. */
export function ProgressBar({ share, label, hue = 'blue' }: { share: number; label: string; hue?: Hue }) {
  const percent = Math.min(100, Math.round(share * 100));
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
        style={{ width: `${percent}%`, backgroundColor: share >= 1 ? colors.success : hues[hue].strong }}
      />
    </View>
  );
}
