import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { StatusPill, type StatusLook } from '../../components/status-pill';
import { Text } from '../../components/text';
import { formatDate, joinFacts } from '../../lib/format';
import type { DocumentSummary } from '../../lib/handheld/types/documents';
import { i18n } from '../../lib/i18n';
import { useToday } from '../../lib/use-today';
import { ColleaguesPill } from './colleagues-pill';
import { DocumentProgress } from './document-progress';
import { openDocument } from './open-document';

const STATUS_STYLES: Record<DocumentSummary['status'] | 'needsAttention', StatusLook> = {
  open: { signal: 'quiet', icon: 'circle-outline' },
  inProgress: { signal: 'info', icon: 'progress-clock' },
  captured: { signal: 'info', icon: 'cloud-upload' },
  needsAttention: { signal: 'bad', icon: 'alert-circle' },
};

interface DocumentCardProps {
  document: DocumentSummary;
  /** For lists that mix document kinds. */
  showKind?: boolean;
}

export const DocumentCard = memo(function DocumentCard({ document, showKind }: DocumentCardProps) {
  const status = document.needsAttention ? 'needsAttention' : document.status;
  return (
    <Card className="gap-1 p-4" onPress={() => openDocument(document.id)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="titleLarge" className="shrink">
          {document.number}
        </Text>
        <StatusPill {...STATUS_STYLES[status]} label={i18n.t(`documents.status.${status}`)} />
      </View>
      <Text variant="bodySmall" numberOfLines={2}>
        {joinFacts(showKind && i18n.t(`flows.${document.kind}`), document.partnerName)}
      </Text>
      {document.dueDate && <DueDate dueDate={document.dueDate} />}
      <ColleaguesPill documentId={document.id} />
      <DocumentProgress document={document} />
    </Card>
  );
});

function DueDate({ dueDate }: { dueDate: string }) {
  const today = useToday();
  const isOverdue = dueDate < today;
  const upcomingKey = dueDate === today ? 'documents.dueToday' : 'documents.dueOn';
  return (
    <View className="flex-row items-center gap-1">
      <Icon
        name={isOverdue ? 'calendar-alert' : 'calendar-blank-outline'}
        size={16}
        color={isOverdue ? 'on-error-container' : 'on-surface-variant'}
      />
      <Text variant="caption" tone={isOverdue ? 'bad' : 'quiet'} className="flex-1">
        {i18n.t(isOverdue ? 'documents.overdue' : upcomingKey, { date: formatDate(dueDate) })}
      </Text>
    </View>
  );
}
