import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useMemo, useRef } from 'react';
import type { ScanClaim, ScanHandler, ScanPrompt } from './scan';
import { useScanner } from './scan-provider';

export interface ScanOptions extends ScanPrompt, Partial<Pick<ScanClaim, 'layer' | 'fits'>> {
  enabled?: boolean;
}

/** Claims every scan while this screen is focused. The latest claim wins, and a sheet's wins over a screen's. */
export function useScans(handler: ScanHandler, options: ScanOptions = {}) {
  const { enabled = true, layer = 'screen', instruction, feedback, fits } = options;
  const { source, takeKeyboard, refocus } = useScanner();
  const focused = useIsFocused();

  const latest = useRef({ handler, fits });
  useLayoutEffect(() => {
    latest.current = { handler, fits };
  });

  const claim = useMemo<ScanClaim>(
    () => ({
      layer,
      handle: (scan) => latest.current.handler(scan),
      fits: (barcode) => latest.current.fits?.(barcode) ?? false,
    }),
    [layer],
  );

  useLayoutEffect(() => source.setPrompt(claim, { instruction, feedback }), [source, claim, instruction, feedback]);

  useLayoutEffect(() => {
    if (!enabled || !focused) return;
    // Once this commit is done, so that a field with autoFocus comes first.
    queueMicrotask(refocus);
    return source.claim(claim);
  }, [source, claim, enabled, focused, refocus]);

  // A field on a screen that was left would otherwise keep the keyboard, and the next screen's scans with it.
  useLayoutEffect(() => (focused && layer === 'screen' ? takeKeyboard : undefined), [focused, layer, takeKeyboard]);
}
