import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { shadows } from '../theme/tokens';
import { Text } from './text';

const VISIBLE_MS = 3_500;
const FADE_IN_MS = 160;
const SHADOW_STYLE = { boxShadow: shadows.floating };

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState: null as { key: number; text: string } | null,
  reducers: {
    // A new key remounts the Snackbar, which restarts its timeout.
    showMessage: (message, action: PayloadAction<string>) => ({ key: (message?.key ?? 0) + 1, text: action.payload }),
    hideMessage: () => null,
  },
});

/** Returns a function that shows a transient confirmation. Errors belong in a `Notice`, which does not time out. */
export function useSnackbar() {
  const dispatch = useDispatch();
  return function showSnackbar(text: string) {
    dispatch(snackbarSlice.actions.showMessage(text));
  };
}

/** Mounted once, above the screens and below the sheets. */
export function SnackbarHost() {
  const message = useSelector(snackbarSlice.selectSlice);
  return message && <Snackbar key={message.key} text={message.text} />;
}

/** Covers the header, because the bottom of a screen holds its main actions. Touches pass through it. */
function Snackbar({ text }: { text: string }) {
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_IN_MS }));
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dispatch(snackbarSlice.actions.hideMessage()), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, opacity, text]);

  return (
    <View className="pointer-events-none absolute w-full max-w-column self-center px-2 pt-1" style={{ top }}>
      <Animated.View style={fadeStyle}>
        <View
          className="min-h-12 justify-center rounded-button border border-on-primary/40 bg-navy px-4 py-1"
          style={SHADOW_STYLE}
        >
          <Text variant="label" tone="inverse">
            {text}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
