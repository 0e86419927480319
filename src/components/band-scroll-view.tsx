import { useState } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Scrolls a screen that starts with a `GradientBand`, and keeps scrolled content from showing behind the status bar. */
export function BandScrollView(props: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>) {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        {...props}
      />
      {isScrolled && <View className="absolute left-0 right-0 top-0 bg-navy" style={{ height: insets.top }} />}
    </>
  );
}
