import { useTranslation } from 'react-i18next';
import { useStatus } from '../lib/status-slice';
import { Notice } from './notice';

/** For forms that need the server. Renders nothing while online. */
export function OfflineNotice({ text }: { text?: string }) {
  const { t } = useTranslation();
  const isOnline = useStatus((status) => status.online);
  return isOnline ? null : <Notice signal="quiet" icon="cloud-off-outline" text={text ?? t('forms.offline')} />;
}
