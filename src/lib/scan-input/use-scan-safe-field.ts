import { useLayoutEffect, useMemo } from 'react';
import type { TextInputProps } from 'react-native';
import { useScanner } from './scan-provider';
import { FieldWatch } from './wedge/field-watch';
import { isSeparatorChord } from './wedge/wedge-reader';

interface FieldProps extends Pick<TextInputProps, 'value' | 'onChangeText' | 'onSubmitEditing'> {
  /** Also takes any text that came at machine speed for a scan. Not for sign-in: password managers type as fast. */
  plainCodes?: boolean;
}

/**
 * Props for a visible text field. Any field keeps the keyboard while it is focused; with these, a label that is scanned
 * into it is taken out again and handled as a scan, and its Enter submits nothing.
 */
export function useScanSafeField({ value = '', onChangeText, onSubmitEditing, plainCodes = false }: FieldProps) {
  const { source, forceFocus, restoreFocus } = useScanner();
  const watch = useMemo(() => new FieldWatch(source.parseText), [source]);

  useLayoutEffect(() => () => queueMicrotask(restoreFocus), [restoreFocus]);

  return {
    value,
    onChangeText(text) {
      watch.changed(text, value);
      onChangeText?.(text);
    },
    onKeyPress({ nativeEvent }) {
      if (isSeparatorChord(nativeEvent)) watch.separatorPressed();
    },
    onSubmitEditing(event) {
      const found = watch.takeScan({ plainCodes });
      if (!found) return onSubmitEditing?.(event);
      onChangeText?.(found.typed);
      forceFocus();
      source.pushScan(found.scan, 'wedge');
    },
  } satisfies TextInputProps;
}
