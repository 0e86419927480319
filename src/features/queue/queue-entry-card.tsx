import { View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { formatAmount, joinFacts } from '../../lib/format';
import type { QueueEntry } from '../../lib/handheld/types/queue';
import { describeTracking } from '../review/describe-tracking';

export function QueueEntryCard({ entry: { capture, line } }: { entry: QueueEntry }) {
  return (
    <Card className="gap-1 p-3">
      <View className="flex-row gap-3">
        <Text variant="label" className="flex-1">
          {joinFacts(line.itemNo, line.itemName)}
        </Text>
        <Text variant="title">{formatAmount(capture.qty, line.uom)}</Text>
      </View>
      <Text variant="bodySmall" tone="quiet">
        {describeTracking(capture)}
      </Text>
    </Card>
  );
}
