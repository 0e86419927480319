import type { Movement } from '@dockbeam/core/api/reports';
import { View } from 'react-native';
import { formatDate, joinFacts } from '../lib/format';
import { Card } from './card';
import { FLOW_LOOKS } from './flow-look';
import { IconSquare } from './icon';
import { Text } from './text';

interface ReportCardProps {
  posting: Pick<Movement, 'kind' | 'documentNumber' | 'postingDate' | 'userName'>;
  title: string;
  subtitle: string;
  details?: string;
}

/** One row of a report, with the document, date and user of its posting as the footer. */
export function ReportCard({ posting, title, subtitle, details }: ReportCardProps) {
  return (
    <Card testID="report-card" className="flex-row gap-3 p-3">
      <IconSquare {...FLOW_LOOKS[posting.kind]} size={40} />
      <View className="flex-1 gap-0.5">
        <Text variant="title">{title}</Text>
        <Text variant="label">{subtitle}</Text>
        {details ? (
          <Text variant="bodySmall" tone="quiet">
            {details}
          </Text>
        ) : null}
        <Text variant="caption" tone="quiet" className="mt-1">
          {joinFacts(posting.documentNumber, formatDate(posting.postingDate), posting.userName)}
        </Text>
      </View>
    </Card>
  );
}
