import { useSyncExternalStore } from 'react';
import { useScanner } from './scan-provider';

/** What a person has typed on hardware keys. Enter clears it and delivers it as a scan with origin `keyboard`. */
export function useTypedText(): string {
  const { source } = useScanner();
  return useSyncExternalStore(source.addListener, source.getTypedText);
}
