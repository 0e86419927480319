import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, KeyboardAvoidingView, Platform, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScanner } from '../lib/scan-input/scan-provider';
import { IconButton } from './icon-button';
import { Text } from './text';

const SLIDE_IN = { from: 160, duration: 160 };
const DRAG_TO_CLOSE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  actions?: ReactNode;
  /** Takes the full height and leaves scrolling to the list inside. */
  holdsList?: boolean;
}

/**
 * A bottom sheet, shown while it is mounted. It is drawn in the app's own window, because a native modal would take
 * the focus from the hardware scanner's input.
 */
export function Sheet(props: SheetProps) {
  const { forceFocus } = useScanner();
  // A focused field behind the sheet would keep the soft keyboard open. The sheet's own `autoFocus` runs after this.
  useLayoutEffect(forceFocus, [forceFocus]);

  // A scan can open another screen, which the portal would keep covering.
  const isFocused = useIsFocused();
  const closeSheet = useEffectEvent(props.onClose);
  useEffect(() => {
    if (!isFocused) closeSheet();
  }, [isFocused]);

  return (
    <Portal>
      <SheetSurface {...props} />
    </Portal>
  );
}

function SheetSurface({ title, onClose, children, actions, holdsList }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_IN.from);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_IN.duration })), [offset]);
  useAndroidBack(onClose);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(12)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > DRAG_TO_CLOSE ? onClose() : offset.set(withTiming(0))));

  return (
    <KeyboardAvoidingView behavior="padding" className="absolute inset-0 justify-end">
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} className="absolute inset-0 bg-navy/40" />
      <Animated.View style={[{ flexShrink: 1, flexGrow: holdsList ? 1 : 0, marginTop: insets.top + 16 }, slide]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-column shrink grow self-center rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="pl-5 pr-3 pt-2">
              <View className="h-1 w-12 self-center rounded-full bg-outline-variant" />
              <View className="min-h-14 flex-row items-center gap-2 py-1">
                <Text role="heading" variant="headline" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {holdsList ? (
            <View className="flex-1">{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName={`gap-3 px-5 ${actions ? 'pb-2' : 'pb-4'}`}
            >
              {children}
            </ScrollView>
          )}
          {actions && <View className="gap-2 px-5 pb-4 pt-2">{actions}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** While mounted, Android's back button calls this instead of leaving the screen. */
export function useAndroidBack(onBack: () => void) {
  // The latest subscription has priority, so a sheet that subscribed again on render would overtake one above it.
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
