import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { TextInputProps } from 'react-native';
import { useScanner } from './scan-provider';
import { FieldScanDetector } from './wedge/field-scan-detector';
import { isSeparatorChord } from './wedge/wedge-reader';

interface FieldProps extends Pick<TextInputProps, 'value' | 'onChangeText' | 'onSubmitEditing'> {
  /** Also treats any text that arrived at scanner speed as a scan. Not for sign-in: password managers type as fast. */
  plainCodes?: boolean;
}

/**
 * Props for a visible text field, which receives a scanner's keys while it is focused. With these props, a label that
 * is scanned into the field is removed from it and handled as a scan, and its Enter submits nothing.
 */
export function useScanSafeField({ value = '', onChangeText, onSubmitEditing, plainCodes = false }: FieldProps) {
  const { source, forceFocus, restoreFocus } = useScanner();
  const detector = useRef<FieldScanDetector>(null);

  const redirectScan = useEffectEvent((scanText: string, typedText: string) => {
    onChangeText?.(typedText);
    forceFocus();
    source.pushScan(scanText, 'wedge');
  });

  useLayoutEffect(() => {
    const newDetector = new FieldScanDetector({
      parseText: source.parseText,
      onScan: (scanText, typedText) => redirectScan(scanText, typedText),
    });
    detector.current = newDetector;
    return () => {
      newDetector.endBurst();
      queueMicrotask(restoreFocus);
    };
  }, [source, restoreFocus]);

  return {
    value,
    onChangeText(text) {
      detector.current?.handleChange(text, value);
      onChangeText?.(text);
    },
    onKeyPress({ nativeEvent }) {
      if (isSeparatorChord(nativeEvent)) detector.current?.handleSeparatorChord();
    },
    onSubmitEditing(event) {
      const wasScan = detector.current?.handleSubmit(plainCodes);
      if (!wasScan) onSubmitEditing?.(event);
    },
  } satisfies TextInputProps;
}
