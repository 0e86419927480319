import { GS, type Symbology } from '@dockbeam/core/barcode/barcode';

export interface BarcodeSymbol {
  symbology: Extract<Symbology, 'code-128' | 'gs1-128' | 'gs1-datamatrix' | 'qr'>;
  /** For a GS1 symbology, the element string with its GS characters. */
  text: string;
}

export interface BarcodeSvg {
  svg: string;
  /** The size of the viewBox, quiet zone included. One unit is one module of a linear barcode. */
  width: number;
  height: number;
}

/** 65 modules give GS1's minimum bar height of 31.75 mm at the logistic label's module width of 0.495 mm. */
const BAR_HEIGHT_MODULES = 65;
const MM_PER_POINT = 25.4 / 72;
const LINEAR_OPTIONS = { paddingwidth: 10, height: BAR_HEIGHT_MODULES * MM_PER_POINT };
const MATRIX_OPTIONS = { padding: 8 };

/** A leading FNC1 marks the symbol as GS1, and each later one is read back as GS. */
const encodeFnc1 = (text: string) => ({
  text: (GS + text.replaceAll('^', '^^')).replaceAll(GS, '^FNC1'),
  parsefnc: true,
});

export async function renderBarcodeSvg({ symbology, text }: BarcodeSymbol): Promise<BarcodeSvg> {
  // Imported on first use, because the encoder is 2 MB of code that start-up does not need.
  const { code128, datamatrix, qrcode, drawingSVG } = await import('bwip-js/generic');
  const { encode, ...options } = {
    'code-128': { encode: code128, bcid: 'code128', ...LINEAR_OPTIONS, text },
    'gs1-128': { encode: code128, bcid: 'code128', ...LINEAR_OPTIONS, ...encodeFnc1(text) },
    'gs1-datamatrix': { encode: datamatrix, bcid: 'datamatrix', ...MATRIX_OPTIONS, ...encodeFnc1(text) },
    qr: { encode: qrcode, bcid: 'qrcode', ...MATRIX_OPTIONS, text },
  }[symbology];
  const svg = encode({ ...options, scale: 1 }, drawingSVG());
  const [, width, height] = /viewBox="0 0 (\d+) (\d+)"/.exec(svg) ?? [];
  return { svg, width: Number(width), height: Number(height) };
}
