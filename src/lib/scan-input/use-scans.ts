import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useMemo, useRef } from 'react';
import type { ScanConsumer, ScanHandler, ScanPrompt } from './scan';
import { useScanner } from './scan-provider';

export interface ScanOptions extends ScanPrompt, Partial<Pick<ScanConsumer, 'layer' | 'isExpected'>> {
  enabled?: boolean;
}

/** Receives every scan while this screen is focused. The latest consumer has priority, and a sheet over a screen. */
export function useScans(handler: ScanHandler, options: ScanOptions = {}) {
  const { enabled = true, layer = 'screen', instruction, detail, feedback, isExpected } = options;
  const { source, forceFocus, restoreFocus } = useScanner();
  const isFocused = useIsFocused();

  const callbacks = useRef({ handler, isExpected });
  useLayoutEffect(() => {
    callbacks.current = { handler, isExpected };
  });

  const consumer = useMemo<ScanConsumer>(
    () => ({
      layer,
      handleScan: (scan) => callbacks.current.handler(scan),
      isExpected: (barcode) => callbacks.current.isExpected?.(barcode) ?? false,
    }),
    [layer],
  );

  useLayoutEffect(
    () => source.setPrompt(consumer, { instruction, detail, feedback }),
    [source, consumer, instruction, detail, feedback],
  );

  useLayoutEffect(() => {
    if (!enabled || !isFocused) return;
    // Deferred until after this commit, so that a field with autoFocus has priority.
    queueMicrotask(restoreFocus);
    return source.addConsumer(consumer);
  }, [source, consumer, enabled, isFocused, restoreFocus]);

  useLayoutEffect(() => {
    if (!isFocused || layer !== 'screen') return;
    // On leaving the screen: one of its fields would otherwise keep the focus and receive the next screen's scans.
    return forceFocus;
  }, [isFocused, layer, forceFocus]);
}
