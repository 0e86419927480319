import { useCallback, useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { AppState, Keyboard, Platform, StyleSheet, TextInput, View, type NativeSyntheticEvent } from 'react-native';
import type { ScanSource } from '../scan-source';
import { focusedField } from './focused-field';
import { WedgeReader, type Key } from './wedge-reader';

/** A field that is removed while it has focus sends no event, so focus is also checked on a beat. */
const FOCUS_CHECK_MS = 250;
const CLEAR_LAG_MS = Platform.OS === 'web' ? 0 : 120;

export interface WedgeInputHandle {
  /** Takes the keyboard from a visible field, closing the soft keyboard. */
  forceFocus(): void;
  /** Takes the keyboard unless a visible field has it. */
  restoreFocus(): void;
}

interface Props {
  source: ScanSource;
  label: string;
  ref: Ref<WedgeInputHandle>;
  children: ReactNode;
}

/**
 * The one hidden input that hardware scanners type into. It has the focus whenever no visible text field does, so that
 * a scanner's Enter or Space never reaches a button.
 */
export function WedgeInput({ source, label, ref, children }: Props) {
  const [input, setInput] = useState<TextInput | null>(null);
  const reader = useRef<WedgeReader>(null);
  /** Someone is walking the controls with Tab, and is left to it until they tap, press or scan. */
  const tabbing = useRef(false);

  const restoreFocus = useCallback(() => {
    if (!tabbing.current && !focusedField()) input?.focus();
  }, [input]);

  const forceFocus = useCallback(() => {
    tabbing.current = false;
    // Moving the focus alone would leave the soft keyboard open.
    if (!input?.isFocused()) Keyboard.dismiss();
    input?.focus();
  }, [input]);

  useImperativeHandle(ref, () => ({ forceFocus, restoreFocus }), [forceFocus, restoreFocus]);

  useEffect(() => {
    const started = new WedgeReader({
      onScan: (text, origin) => source.pushScan(text, origin),
      clearField: () => input?.clear(),
      clearLagMs: CLEAR_LAG_MS,
    });
    reader.current = started;
    return () => started.stop();
  }, [source, input]);

  useEffect(() => {
    restoreFocus();
    const beat = setInterval(restoreFocus, FOCUS_CHECK_MS);
    const subscriptions = [
      AppState.addEventListener('change', restoreFocus),
      Keyboard.addListener('keyboardDidHide', restoreFocus),
    ];
    return () => {
      clearInterval(beat);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }, [restoreFocus]);

  const onScannerKey = (event: NativeSyntheticEvent<Key>) => {
    if (!reader.current?.pressed(event.nativeEvent)) return;
    tabbing.current = false;
    event.preventDefault();
  };

  // React Native has these two events, and its TypeScript definitions do not.
  const keyWatch = {
    onKeyDownCapture: ({ nativeEvent: { key } }: NativeSyntheticEvent<Key>) => {
      if (key === 'Tab') tabbing.current = true;
      else if (/^\S$/.test(key)) tabbing.current = false;
      restoreFocus();
    },
    onKeyUpCapture: ({ nativeEvent: { key } }: NativeSyntheticEvent<Key>) => {
      if (key === 'Enter' || key === ' ') tabbing.current = false;
    },
  };

  return (
    <View
      style={styles.app}
      tabIndex={-1}
      onFocus={restoreFocus}
      onBlur={() => setTimeout(restoreFocus)}
      onPointerDown={() => (tabbing.current = false)}
      {...keyWatch}
    >
      <TextInput
        ref={setInput}
        testID="scan-input"
        aria-label={label}
        style={styles.hidden}
        // A single-line field drops the line breaks of a scan that arrives as one string.
        multiline
        submitBehavior="submit"
        showSoftInputOnFocus={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        caretHidden
        contextMenuHidden
        onChangeText={(text) => reader.current?.changed(text)}
        onSubmitEditing={(event) => reader.current?.submitted(event.nativeEvent.text)}
        onKeyPress={onScannerKey}
        onBlur={() => reader.current?.blurred()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  // An input with no size, or with `display: none`, cannot take the focus.
  hidden: { position: 'absolute', width: '100%', height: 1, fontSize: 1, opacity: 0, pointerEvents: 'none' },
});
