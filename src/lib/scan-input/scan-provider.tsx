import { localDate } from '@dockbeam/core/dates';
import { createContext, use, useEffect, useMemo, useRef, type ReactNode } from 'react';
import type { DeviceServices } from '../services';
import type { Tone } from './scan';
import { ScanSource } from './scan-source';
import { useTones } from './use-tones';
import { WedgeInput, type WedgeInputHandle } from './wedge/wedge-input';

interface Scanner extends WedgeInputHandle, Pick<ScanSource, 'openCamera' | 'closeCamera'> {
  source: ScanSource;
  playTone(tone: Tone): void;
}

const ScannerContext = createContext<Scanner | null>(null);

/** The value is stable for the life of the app, so using it never causes a render. */
export function useScanner(): Scanner {
  const scanner = use(ScannerContext);
  if (!scanner) throw new Error('useScanner must be called inside a ScanProvider');
  return scanner;
}

interface ScanProviderProps {
  services: Pick<DeviceServices, 'clock' | 'crashes'>;
  /** The character that this device's scanner sends instead of GS. */
  separator: string | null;
  /** The accessibility label of the hidden input. */
  inputLabel: string;
  children: ReactNode;
}

/** Wraps the whole app, Paper's portal host included. */
export function ScanProvider({ services: { clock, crashes }, separator, inputLabel, children }: ScanProviderProps) {
  const playTone = useTones();
  const wedge = useRef<WedgeInputHandle>(null);

  const scanner = useMemo<Scanner>(() => {
    const source = new ScanSource({
      playTone,
      getToday: () => localDate(clock.now()),
      onError: (error) => crashes.reportCrash(error instanceof Error ? error : new Error('A scan handler failed')),
    });
    return {
      source,
      playTone,
      openCamera: source.openCamera,
      closeCamera: source.closeCamera,
      forceFocus: () => wedge.current?.forceFocus(),
      restoreFocus: () => wedge.current?.restoreFocus(),
      clearTypedText: () => wedge.current?.clearTypedText(),
    };
  }, [playTone, clock, crashes]);

  useEffect(() => scanner.source.setSeparator(separator), [scanner, separator]);

  return (
    <ScannerContext value={scanner}>
      <WedgeInput ref={wedge} source={scanner.source} label={inputLabel}>
        {children}
      </WedgeInput>
    </ScannerContext>
  );
}
