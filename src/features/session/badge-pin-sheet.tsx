import type { Credentials } from '@dockbeam/core/api/auth';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/snackbar';
import { Text } from '../../components/text';
import { useHandheld } from '../../lib/runtime';
import { useStatus } from '../../lib/status-slice';
import { PinSheet } from './pin-sheet';

/** Signs in the owner of `badge` (from `readBadgeCode`), replacing the current user only if the PIN is correct. */
export function BadgePinSheet({ badge, onClose }: { badge: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { session } = useHandheld();
  const showSnackbar = useSnackbar();
  const currentUserName = useStatus((status) => status.account?.user.name);

  async function signIn(credentials: Credentials) {
    const { user } = await session.signIn(credentials);
    showSnackbar(t('session.pin.signedIn', { name: user.name }));
    onClose();
  }

  return (
    <PinSheet title={t('session.pin.title')} initialBadge={badge} onSubmit={signIn} onClose={onClose}>
      {currentUserName !== undefined && (
        <Text variant="bodySmall" tone="quiet">
          {t('session.pin.takeOver', { name: currentUserName })}
        </Text>
      )}
    </PinSheet>
  );
}
