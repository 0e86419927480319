import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { FLOW_LOOKS } from '../../components/flow-look';
import { IconSquare } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Notice } from '../../components/notice';
import { StatusPill, type StatusLook } from '../../components/status-pill';
import { Text } from '../../components/text';
import { describeRefusal } from '../../lib/describe-error';
import { formatMoment, joinFacts } from '../../lib/format';
import type { QueueRow, QueueState } from '../../lib/handheld/types/queue';
import type { QueueSheetRequest } from './queue-sheet';
import { useQueueAction } from './use-queue-action';

const STATE_STYLES: Record<QueueState, StatusLook> = {
  queued: { signal: 'quiet', icon: 'clock-outline' },
  sending: { signal: 'info', icon: 'cloud-upload' },
  posted: { signal: 'good', icon: 'check-circle' },
  failed: { signal: 'bad', icon: 'alert-circle' },
  stale: { signal: 'warning', icon: 'file-compare' },
  awaitingApproval: { signal: 'warning', icon: 'shield-account' },
  unposted: { signal: 'warning', icon: 'archive-alert' },
};

interface QueueCardProps {
  row: QueueRow;
  onOpenSheet: (request: QueueSheetRequest) => void;
}

export function QueueCard({ row, onOpenSheet }: QueueCardProps) {
  const { t } = useTranslation();
  const queueAction = useQueueAction(row, onOpenSheet);
  const hasEntries = row.entryCount > 0;
  const stateLabel = !hasEntries && row.state === 'posted' ? t('queue.reported') : t(`queue.states.${row.state}`);

  return (
    <Card testID="queue-row" className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <IconSquare {...FLOW_LOOKS[row.kind]} />
        <View className="flex-1">
          <Text variant="titleLarge">{row.documentNumber}</Text>
          <Text variant="bodySmall" tone="quiet" numberOfLines={2}>
            {joinFacts(t(`flows.${row.kind}`), row.partnerName)}
          </Text>
        </View>
        {hasEntries && (
          <IconButton
            icon="format-list-bulleted"
            label={t('queue.showEntries')}
            onPress={() => onOpenSheet({ type: 'entries', row })}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusPill {...STATE_STYLES[row.state]} label={stateLabel} />
        {row.otherDevice && <StatusPill signal="quiet" icon="cellphone" label={t('queue.otherDevice')} />}
        {row.erpNumbers.length > 0 && (
          <Text variant="label" className="shrink">
            {t('queue.erpNumbers', { numbers: row.erpNumbers.join(', ') })}
          </Text>
        )}
      </View>
      <Text variant="caption" tone="quiet">
        {joinFacts(
          hasEntries ? t('review.entryCount', { count: row.entryCount }) : t('queue.shortageReport'),
          row.authorName,
          formatMoment(row.postedAt ?? row.createdAt),
        )}
      </Text>
      <StateNotice row={row} />
      {queueAction.error && <Notice signal="bad" text={queueAction.error} />}
      {row.actions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {row.actions.map((action) => (
            <Button
              key={action}
              compact
              look={action === 'discard' || action === 'writeOff' ? 'secondary' : 'tinted'}
              label={t(`queue.actions.${action}`)}
              disabled={queueAction.busy}
              onPress={() => queueAction.run(action)}
              className="grow"
            />
          ))}
        </View>
      )}
      {(row.state === 'failed' || row.state === 'unposted') && row.actions.length === 0 && (
        <Text variant="caption" tone="quiet">
          {t(`queue.askSupervisor.${row.state}`)}
        </Text>
      )}
    </Card>
  );
}

function StateNotice({ row }: { row: QueueRow }) {
  const { t } = useTranslation();
  if (row.unpostedReason) {
    const { locationCode } = row;
    return <Notice signal="warning" text={t(`queue.unposted.${row.unpostedReason}`, { locationCode })} />;
  }
  if (row.state === 'stale') return <Notice signal="warning" text={t('errors.staleDocument')} />;
  if (row.state === 'awaitingApproval') return <Notice signal="warning" text={t('errors.approvalRequired')} />;
  if (row.blocked) return <Notice signal="quiet" text={t('queue.blocked')} />;
  if (!row.error || row.state === 'posted') return null;
  const reason = describeRefusal(row.error);
  if (row.state === 'failed') return <Notice signal="bad" text={reason} />;
  return <Notice signal="quiet" text={t('queue.attemptFailed', { attempt: row.attempts, reason })} />;
}
