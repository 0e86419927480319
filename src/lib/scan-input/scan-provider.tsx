import { localDate } from '@dockbeam/core/dates';
import { createContext, use, useEffect, useMemo, useRef, type ReactNode } from 'react';
import type { DeviceServices } from '../services';
import { ScanSource } from './scan-source';
import { useTones } from './use-tones';
import { WedgeInput, type WedgeInputHandle } from './wedge/wedge-input';

export interface Scanner extends WedgeInputHandle, Pick<ScanSource, 'openCamera' | 'closeCamera' | 'playTone'> {
  source: ScanSource;
}

const ScannerContext = createContext<Scanner | null>(null);

/** Stable for the life of the app, so using it never causes a render. */
export function useScanner(): Scanner {
  const scanner = use(ScannerContext);
  if (!scanner) throw new Error('useScanner needs a ScanProvider above it');
  return scanner;
}

interface Props {
  services: Pick<DeviceServices, 'clock' | 'crashes'>;
  /** The character that this device's scanner sends in place of GS. */
  separator: string | null;
  /** What a screen reader calls the hidden input. */
  inputLabel: string;
  children: ReactNode;
}

/** Goes around the whole app, Paper's portal host included. */
export function ScanProvider({ services: { clock, crashes }, separator, inputLabel, children }: Props) {
  const playTone = useTones();
  const wedge = useRef<WedgeInputHandle>(null);

  const scanner = useMemo<Scanner>(() => {
    const source = new ScanSource({
      playTone,
      today: () => localDate(clock.now()),
      onError: (error) => crashes.reportCrash(error instanceof Error ? error : new Error('A scan handler failed')),
    });
    return {
      source,
      playTone,
      openCamera: source.openCamera,
      closeCamera: source.closeCamera,
      takeKeyboard: () => wedge.current?.takeKeyboard(),
      refocus: () => wedge.current?.refocus(),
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
