import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { useState } from 'react';
import type { ScanHandler } from './scan-input/scan';
import { useScanner } from './scan-input/scan-provider';
import { useScans, type ScanOptions } from './scan-input/use-scans';

interface DecodedScanOptions<Value> extends Pick<ScanOptions, 'layer' | 'instruction' | 'enabled'> {
  /** Returns null for a barcode that the caller cannot use. */
  decodeBarcode: (barcode: Barcode) => Value | null;
  onDecode: (value: Value) => void;
  /** Returned as `scanError` from a rejected scan until the next accepted one. */
  errorMessage: string;
}

/** `useScans` for a screen that needs one value: an accepted scan closes the camera, any other reports an error. */
export function useDecodedScans<Value>({
  decodeBarcode,
  onDecode,
  errorMessage,
  ...options
}: DecodedScanOptions<Value>) {
  const { closeCamera } = useScanner();
  const [feedback, setFeedback] = useState<{ tone: 'bad'; text: string } | null>(null);

  const handleScan: ScanHandler = ({ barcode }) => {
    const value = decodeBarcode(barcode);
    if (value === null) {
      setFeedback({ tone: 'bad', text: errorMessage });
      return 'bad';
    }
    setFeedback(null);
    closeCamera();
    onDecode(value);
    return 'good';
  };
  useScans(handleScan, { ...options, feedback, isExpected: (barcode) => decodeBarcode(barcode) !== null });

  return { scanError: feedback?.text, clearScanError: () => setFeedback(null) };
}
