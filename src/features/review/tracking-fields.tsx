import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LabeledValue } from '../../components/labeled-value';
import { listTrackingFields, type Tracking } from './describe-tracking';

/** The fields of `tracking` as labelled cells that wrap on a narrow screen. `children` are further cells. */
export function TrackingFields({ tracking, children }: { tracking: Tracking; children?: ReactNode }) {
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-4 gap-y-1">
      {listTrackingFields(tracking).map((field) => (
        <LabeledValue key={field.label} {...field} />
      ))}
      {children}
    </View>
  );
}
