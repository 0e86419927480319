import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScrolled } from './use-is-scrolled';

/** Scrolls a screen that starts with a `GradientBand`, and keeps scrolled content from showing behind the status bar. */
export function BandScrollView(props: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>) {
  const insets = useSafeAreaInsets();
  const { isScrolled, scrollProps } = useIsScrolled();
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps} {...props} />
      {isScrolled && <View className="absolute left-0 right-0 top-0 bg-navy" style={{ height: insets.top }} />}
    </>
  );
}
