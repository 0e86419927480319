import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAMERA_BARCODE_TYPES, toDetection } from '../../lib/scan-input/camera/detection';
import { DetectionFilter } from '../../lib/scan-input/camera/detection-filter';
import { useScanner } from '../../lib/scan-input/scan-provider';

const SCANNER_SETTINGS = { barcodeTypes: CAMERA_BARCODE_TYPES };

interface CameraPreviewProps {
  isTorchOn: boolean;
  onError(): void;
}

/** Shows the back camera and pushes the barcodes that it decodes to the scan source. */
export function CameraPreview({ isTorchOn, onError }: CameraPreviewProps) {
  const { source } = useScanner();
  const viewSize = useRef({ width: 0, height: 0 });
  const filter = useMemo(
    () =>
      new DetectionFilter({
        parseText: source.parseText,
        isExpected: source.isExpected,
        onScan: (text) => source.pushScan(text, 'camera'),
      }),
    [source],
  );
  useEffect(() => () => filter.reset(), [filter]);

  function handleBarcode(result: BarcodeScanningResult) {
    const detection = toDetection(result, viewSize.current);
    if (detection) filter.addDetection(detection);
  }

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => (viewSize.current = nativeEvent.layout)}
    >
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={handleBarcode}
        onMountError={onError}
      />
    </View>
  );
}
