import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { Notice } from '../../components/notice';
import { useSnackbar } from '../../components/snackbar';
import type { ServerCheck } from '../../lib/handheld/types/handheld';
import { useHandheld } from '../../lib/runtime';
import { useStatus } from '../../lib/status-slice';

/** Anyone can print a set-up code, so the user confirms the host before any credentials can be sent to it. */
export function SwitchServerSheet({ server, onClose }: { server: ServerCheck; onClose: () => void }) {
  const { t } = useTranslation();
  const { session } = useHandheld();
  const showSnackbar = useSnackbar();
  const isSignedIn = useStatus((status) => status.account !== null);

  async function switchServer() {
    await session.switchServer(server.url);
    showSnackbar(t('session.server.switched', { host: server.host }));
    router.dismissTo('/sign-in');
  }

  return (
    <ConfirmSheet
      title={t('session.server.confirmTitle', { host: server.host })}
      message={t('session.server.confirmMessage')}
      confirmLabel={t('session.server.confirm')}
      onConfirm={switchServer}
      onClose={onClose}
    >
      {server.unpostedDocumentCount > 0 && (
        <Notice signal="warning" text={t('session.server.unposted', { count: server.unpostedDocumentCount })} />
      )}
      {isSignedIn && <Notice signal="info" text={t('session.server.signsOut')} />}
    </ConfirmSheet>
  );
}
