import type { User } from '@dockbeam/core/model/account';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { RolePill } from '../../components/role-pill';
import { StatusPill, type StatusLook } from '../../components/status-pill';
import { Text } from '../../components/text';
import { UserAvatar } from '../../components/user-avatar';

const BADGE_STYLES: Record<Exclude<User['badge'], 'none'>, StatusLook> = {
  active: { signal: 'good', icon: 'badge-account-horizontal' },
  locked: { signal: 'bad', icon: 'lock' },
};

/** With `onPress` it is a list row, in which a long email address is truncated. */
export function UserCard({ user, onPress }: { user: User; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row gap-3 p-3" onPress={onPress}>
      <UserAvatar name={user.name} />
      <View className="flex-1">
        <Text variant="title" numberOfLines={2}>
          {user.name}
        </Text>
        <Text variant="bodySmall" tone="quiet" numberOfLines={onPress ? 1 : undefined}>
          {user.email}
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-1">
          {!user.active && <StatusPill signal="bad" icon="account-off" label={t('staff.deactivated')} />}
          <RolePill userRole={user.role} />
          {user.locationCode && <StatusPill signal="quiet" icon="warehouse" label={user.locationCode} />}
          {user.badge !== 'none' && (
            <StatusPill {...BADGE_STYLES[user.badge]} label={t(`staff.badge.states.${user.badge}`)} />
          )}
        </View>
      </View>
    </Card>
  );
}
