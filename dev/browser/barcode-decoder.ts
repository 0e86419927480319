import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, expo-camera decodes with barcode-detector, which loads its WebAssembly from a CDN by default. */
export function configureBarcodeDecoder() {
  const { uri } = Asset.fromModule(decoderWasm);
  prepareZXingModule({ overrides: { locateFile: () => uri } });
}
