import { View } from 'react-native';
import { Text, type TextTone } from './text';

export function LabeledValue({ label, value, tone }: { label: string; value: string; tone?: TextTone }) {
  return (
    <View className="max-w-full">
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <Text variant="label" tone={tone}>
        {value}
      </Text>
    </View>
  );
}
