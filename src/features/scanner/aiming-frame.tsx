import { View } from 'react-native';
import type { Tone } from '../../lib/scan-input/scan';

const CORNER_CLASSES = [
  '-left-1 -top-1 rounded-tl-input border-l-4 border-t-4',
  '-right-1 -top-1 rounded-tr-input border-r-4 border-t-4',
  '-bottom-1 -left-1 rounded-bl-input border-b-4 border-l-4',
  '-bottom-1 -right-1 rounded-br-input border-b-4 border-r-4',
];
const BORDER_CLASSES = { good: 'border-success', bad: 'border-error', none: 'border-on-primary' };

/** Dims the preview around a centred window. Its corners have the colour of the last scan's result. */
export function AimingFrame({ tone }: { tone?: Tone }) {
  return (
    <View aria-hidden testID="aiming-frame" className="pointer-events-none absolute inset-0">
      <View className="flex-1 bg-navy/70" />
      <View className="z-10 h-[32%] max-h-[340px] flex-row">
        <View className="flex-1 bg-navy/70" />
        <View className="z-10 w-[86%] max-w-[560px] justify-center px-4">
          {CORNER_CLASSES.map((corner) => (
            <View key={corner} className={`absolute h-10 w-10 ${corner} ${BORDER_CLASSES[tone ?? 'none']}`} />
          ))}
          <View className="h-0.5 rounded-full bg-accent" />
        </View>
        <View className="flex-1 bg-navy/70" />
      </View>
      <View className="flex-1 bg-navy/70" />
    </View>
  );
}
