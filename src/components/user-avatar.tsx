import { View } from 'react-native';
import { getInitials } from './initials';
import { Text } from './text';

export function UserAvatar({ name }: { name: string }) {
  return (
    <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-primary-container">
      <Text variant="title" tone="info" className="uppercase" numberOfLines={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
