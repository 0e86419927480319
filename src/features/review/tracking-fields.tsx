import { View } from 'react-native';
import { LabeledValue } from '../../components/labeled-value';
import { listTrackingFields, type Tracking } from './describe-tracking';

/** The fields of `tracking` as labelled cells that wrap on a narrow screen. */
export function TrackingFields({ tracking }: { tracking: Tracking }) {
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-4 gap-y-1">
      {listTrackingFields(tracking).map((field) => (
        <LabeledValue key={field.label} {...field} />
      ))}
    </View>
  );
}
