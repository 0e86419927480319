import type { User } from '@dockbeam/core/model/account';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Text } from './text';
import { UserAvatar } from './user-avatar';

interface IdentityCardProps {
  user: Pick<User, 'name' | 'email'>;
  /** Makes the card a list row, in which a long email address is truncated. */
  onPress?: () => void;
  children?: ReactNode;
}

export function IdentityCard({ user, onPress, children }: IdentityCardProps) {
  return (
    <Card className="flex-row gap-3 p-3" onPress={onPress}>
      <UserAvatar name={user.name} />
      <View className="flex-1 justify-center">
        <Text variant="title" numberOfLines={2}>
          {user.name}
        </Text>
        <Text variant="bodySmall" tone="quiet" numberOfLines={onPress ? 1 : undefined}>
          {user.email}
        </Text>
        {children}
      </View>
    </Card>
  );
}
