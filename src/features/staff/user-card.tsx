import type { User } from '@dockbeam/core/model/account';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IdentityCard } from '../../components/identity-card';
import { RolePill } from '../../components/role-pill';
import { StatusPill, type StatusLook } from '../../components/status-pill';

const BADGE_STYLES: Record<Exclude<User['badge'], 'none'>, StatusLook> = {
  active: { signal: 'good', icon: 'badge-account-horizontal' },
  locked: { signal: 'bad', icon: 'lock' },
};

export function UserCard({ user, onPress }: { user: User; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <IdentityCard user={user} onPress={onPress}>
      <View className="mt-2 flex-row flex-wrap gap-1">
        {!user.active && <StatusPill signal="bad" icon="account-off" label={t('staff.deactivated')} />}
        <RolePill userRole={user.role} />
        {user.locationCode && <StatusPill signal="quiet" icon="warehouse" label={user.locationCode} />}
        {user.badge !== 'none' && (
          <StatusPill {...BADGE_STYLES[user.badge]} label={t(`staff.badge.states.${user.badge}`)} />
        )}
      </View>
    </IdentityCard>
  );
}
