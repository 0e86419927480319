import { StatusPill } from '../../components/status-pill';
import { i18n } from '../../lib/i18n';
import { useStatus } from '../../lib/status-slice';

/** Names the users who have this document open on other handhelds. Renders nothing when there are none. */
export function ColleaguesPill({ documentId }: { documentId: string }) {
  const names = useStatus((status) => status.colleagues[documentId]?.join(', '));
  if (!names) return null;
  return <StatusPill signal="warning" icon="account-multiple" label={i18n.t('documents.colleagues', { names })} />;
}
