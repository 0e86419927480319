import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeRefusal } from '../lib/describe-error';
import { useStatus } from '../lib/status-slice';
import { useDelayedFlag } from '../lib/use-delayed-flag';
import { Icon, type IconName } from './icon';
import { Text } from './text';

// An online posting is queued for one round trip; without this delay the strip would flash on every Post.
const QUEUED_DELAY_MS = 2_000;

function useConnectionMessage(): { icon: IconName; text: string } | null {
  const { t } = useTranslation();
  const isOnline = useStatus((status) => status.online);
  const queuedCount = useStatus((status) => status.queuedCount);
  const fault = useStatus((status) => status.sync.fault);
  const progress = useStatus((status) => status.sync.progress);
  const isQueueDelayed = useDelayedFlag(queuedCount > 0, QUEUED_DELAY_MS);

  if (queuedCount > 0 && (!isOnline || isQueueDelayed)) {
    return { icon: 'cloud-off-outline', text: t('shell.offlineWaiting', { count: queuedCount }) };
  }
  if (!isOnline) return { icon: 'cloud-off-outline', text: t('shell.offlineSaved') };
  if (fault) return { icon: 'cloud-alert', text: t('shell.erpFault', { reason: describeRefusal(fault) }) };
  if (progress) {
    const percent = Math.round((progress.done / progress.total) * 100);
    return { icon: 'cloud-download-outline', text: t('shell.loadingDocuments', { percent }) };
  }
  return null;
}

/** Shows queued postings, offline state, sync faults and sync progress. Renders nothing when there are none. */
export function ConnectionStrip({ className = '' }: { className?: string }) {
  const message = useConnectionMessage();
  if (!message) return null;
  return (
    <View
      role="status"
      className={`flex-row items-center justify-center gap-2 bg-surface-container px-4 py-2 ${className}`}
    >
      <Icon name={message.icon} size={18} />
      <Text variant="caption" tone="quiet" className="shrink">
        {message.text}
      </Text>
    </View>
  );
}
