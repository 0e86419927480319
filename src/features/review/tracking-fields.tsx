import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/text';
import type { TrackingField } from './describe-tracking';

/** Labelled values in columns. A narrow screen wraps between fields, so that no code or date is split. */
export function TrackingFields({ fields, children }: { fields: TrackingField[]; children?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {fields.map(({ label, value }) => (
        <Text key={label} variant="bodySmall" tone="quiet" className="min-w-24 max-w-full">
          {label} <Text variant="label">{value}</Text>
        </Text>
      ))}
      {children}
    </View>
  );
}
