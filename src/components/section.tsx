import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title && (
        <Text role="heading" variant="overline" tone="quiet" className="px-1">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
