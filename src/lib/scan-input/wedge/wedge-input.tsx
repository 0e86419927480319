import { useCallback, useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { AppState, Keyboard, Platform, StyleSheet, TextInput, View, type NativeSyntheticEvent } from 'react-native';
import type { ScanSource } from '../scan-source';
import { WedgeReader, type Key } from './wedge-reader';

/** A field that unmounts while focused sends no event, so focus is also polled. */
const FOCUS_POLL_INTERVAL_MS = 250;
const CLEAR_LATENCY_MS = Platform.OS === 'web' ? 0 : 120;

/** React Native for Web has this call only under its deprecated name. */
const getFocusedInput = (): unknown =>
  Platform.OS === 'web' ? TextInput.State.currentlyFocusedField() : TextInput.State.currentlyFocusedInput();

export interface WedgeInputHandle {
  /** Focuses the hidden input even if a visible field is focused, and closes the soft keyboard. */
  forceFocus(): void;
  /** Focuses the hidden input unless a visible field is focused. */
  restoreFocus(): void;
  /** Discards the text of `useTypedText`, for a screen that has used it without waiting for Enter. */
  clearTypedText(): void;
}

interface WedgeInputProps {
  source: ScanSource;
  label: string;
  ref: Ref<WedgeInputHandle>;
  children: ReactNode;
}

/**
 * The one hidden input that hardware scanners type into. It is focused whenever no visible text field is, so that a
 * scanner's Enter or Space never reaches a button.
 */
export function WedgeInput({ source, label, ref, children }: WedgeInputProps) {
  const [input, setInput] = useState<TextInput | null>(null);
  const reader = useRef<WedgeReader>(null);
  /** True while a keyboard user moves between controls with Tab, until the next tap, activation or scan. */
  const isTabNavigating = useRef(false);

  const restoreFocus = useCallback(() => {
    if (!isTabNavigating.current && !getFocusedInput()) input?.focus();
  }, [input]);

  const forceFocus = useCallback(() => {
    isTabNavigating.current = false;
    // Moving the focus alone would leave the soft keyboard open.
    if (!input?.isFocused()) Keyboard.dismiss();
    input?.focus();
  }, [input]);

  useImperativeHandle(
    ref,
    () => ({ forceFocus, restoreFocus, clearTypedText: () => reader.current?.clearTypedText() }),
    [forceFocus, restoreFocus],
  );

  useEffect(() => {
    const newReader = new WedgeReader({
      onScan: (text, origin) => source.pushScan(text, origin),
      onTypedTextChange: (text) => source.setTypedText(text),
      clearInput: () => input?.clear(),
      clearLatencyMs: CLEAR_LATENCY_MS,
    });
    reader.current = newReader;
    return () => newReader.dispose();
  }, [source, input]);

  useEffect(() => {
    restoreFocus();
    const pollTimer = setInterval(restoreFocus, FOCUS_POLL_INTERVAL_MS);
    const subscriptions = [
      AppState.addEventListener('change', restoreFocus),
      Keyboard.addListener('keyboardDidHide', restoreFocus),
    ];
    return () => {
      clearInterval(pollTimer);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }, [restoreFocus]);

  const handleKeyPress = (event: NativeSyntheticEvent<Key>) => {
    if (!reader.current?.handleKeyPress(event.nativeEvent)) return;
    isTabNavigating.current = false;
    event.preventDefault();
  };

  // Spread as an object because React Native has these two events and its TypeScript definitions do not.
  const keyHandlers = {
    onKeyDownCapture: ({ nativeEvent: { key } }: NativeSyntheticEvent<Key>) => {
      // A scanner's Tab suffix must not start keyboard navigation.
      if (key === 'Tab') isTabNavigating.current = !reader.current?.isReceiving();
      else if (/^\S$/.test(key)) isTabNavigating.current = false;
      restoreFocus();
    },
    onKeyUpCapture: ({ nativeEvent: { key } }: NativeSyntheticEvent<Key>) => {
      if (key === 'Enter' || key === ' ') isTabNavigating.current = false;
    },
  };

  return (
    <View
      style={styles.app}
      tabIndex={-1}
      onFocus={restoreFocus}
      onBlur={() => setTimeout(restoreFocus)}
      onPointerDown={() => (isTabNavigating.current = false)}
      {...keyHandlers}
    >
      <TextInput
        ref={setInput}
        testID="scan-input"
        aria-label={label}
        style={styles.hidden}
        // A single-line input drops the line breaks of a scan that arrives as one string.
        multiline
        submitBehavior="submit"
        // React Native records a focus() call as successful even if the view was not in a window yet.
        autoFocus
        showSoftInputOnFocus={false}
        disableKeyboardShortcuts
        // Turns off iOS's smart punctuation, which rewrites quotes and double hyphens.
        keyboardType="ascii-capable"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        caretHidden
        contextMenuHidden
        onChangeText={(text) => reader.current?.handleChange(text)}
        onSubmitEditing={(event) => reader.current?.handleSubmit(event.nativeEvent.text)}
        onKeyPress={handleKeyPress}
        onBlur={() => reader.current?.handleBlur()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  // An input needs a size to be focused. `pointerEvents: 'none'` would disable its interaction on iOS.
  hidden: { position: 'absolute', width: '100%', height: 1, fontSize: 1, opacity: 0 },
});
