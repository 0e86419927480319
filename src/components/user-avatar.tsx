import { View } from 'react-native';
import { Text } from './text';

function getInitials(name: string) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Array.from splits by code point, so a surrogate pair stays intact.
  return words.map((word) => Array.from(word)[0]).join('');
}

export function UserAvatar({ name }: { name: string }) {
  return (
    <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-primary-container">
      <Text variant="title" tone="info" className="uppercase" numberOfLines={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
