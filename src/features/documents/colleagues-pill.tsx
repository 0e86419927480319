import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components/status-pill';
import { useStatus } from '../../lib/status-slice';

/** Names the users who have this document open on other handhelds. Renders nothing when there are none. */
export function ColleaguesPill({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const names = useStatus((status) => status.colleagues[documentId]?.join(', '));
  if (!names) return null;
  return <StatusPill signal="warning" icon="account-multiple" label={t('documents.colleagues', { names })} />;
}
