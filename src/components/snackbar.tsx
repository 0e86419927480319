import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useId, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { shadows } from '../theme/tokens';
import { Text } from './text';

const VISIBLE_MS = 3_500;
const FADE_IN_MS = 160;
const SHADOW_STYLE = { boxShadow: shadows.floating };

interface SnackbarState {
  message: { key: number; text: string } | null;
  /** The height of each `SnackbarAnchor` on the focused screen, by its id. */
  anchorHeights: Record<string, number>;
}

const initialState: SnackbarState = { message: null, anchorHeights: {} };

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState,
  reducers: {
    showMessage(state, action: PayloadAction<string>) {
      // A new key remounts the Snackbar, which restarts its timeout.
      state.message = { key: (state.message?.key ?? 0) + 1, text: action.payload };
    },
    hideMessage(state) {
      state.message = null;
    },
    addAnchor(state, { payload }: PayloadAction<{ id: string; height: number }>) {
      state.anchorHeights[payload.id] = payload.height;
    },
    removeAnchor(state, action: PayloadAction<string>) {
      delete state.anchorHeights[action.payload];
    },
  },
  selectors: {
    selectMessage: (state) => state.message,
    selectAnchorHeight: (state) => Math.max(0, ...Object.values(state.anchorHeights)),
  },
});
const { showMessage, hideMessage, addAnchor, removeAnchor } = snackbarSlice.actions;

/** Returns a function that shows a transient confirmation. Errors belong in a `Notice`, which does not time out. */
export function useSnackbar() {
  const dispatch = useDispatch();
  return function showSnackbar(text: string) {
    dispatch(showMessage(text));
  };
}

interface SnackbarAnchorProps {
  children: ReactNode;
  /** The part of the bar's height that is the bottom safe-area inset. */
  bottomInset?: number;
}

/** Wraps a bottom bar. While its screen is focused, the snackbar appears above it. */
export function SnackbarAnchor({ children, bottomInset = 0 }: SnackbarAnchorProps) {
  const dispatch = useDispatch();
  const id = useId();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      dispatch(addAnchor({ id, height: height - bottomInset }));
      return () => void dispatch(removeAnchor(id));
    }, [dispatch, id, height, bottomInset]),
  );
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
}

/** Mounted once, above the screens and below the sheets. */
export function SnackbarHost() {
  const message = useSelector(snackbarSlice.selectors.selectMessage);
  return message && <Snackbar key={message.key} text={message.text} />;
}

/** Touches pass through it, so a message never blocks the next tap. */
function Snackbar({ text }: { text: string }) {
  const dispatch = useDispatch();
  const bottom = useSafeAreaInsets().bottom + useSelector(snackbarSlice.selectors.selectAnchorHeight);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_IN_MS }));
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dispatch(hideMessage()), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, opacity, text]);

  return (
    <View className="pointer-events-none absolute w-full max-w-column self-center px-4 pb-4" style={{ bottom }}>
      <Animated.View style={fadeStyle}>
        <View
          testID="snackbar"
          className="min-h-12 justify-center rounded-button bg-navy px-4 py-2"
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
