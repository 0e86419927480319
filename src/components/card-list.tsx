import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 32 };

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  renderItem: (item: Item) => ReactElement;
}

/** A virtualised list with the page's margins and maximum width. */
export function CardList<Item>({ renderItem, ...listProps }: CardListProps<Item>) {
  return (
    <View className="w-full max-w-column flex-1 self-center">
      <FlashList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        // FlashList would otherwise scroll to keep the old first row in view, hiding rows inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <View className="pb-2">{renderItem(item)}</View>}
        {...listProps}
      />
    </View>
  );
}
