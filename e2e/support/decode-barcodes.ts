import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** The resolution of the coarsest thermal printers, relative to CSS pixels. */
const PRINTER_SCALE = 203 / 96;

// Without the binary, the decoder would download it from a CDN.
const wasmFile = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });

/** The barcodes in a PNG from top to bottom, each with its AIM prefix. */
export async function decodeBarcodes(png: Buffer): Promise<string[]> {
  const results = await readBarcodes(png, { textMode: 'Plain' });
  return results
    .toSorted((a, b) => a.position.topLeft.y - b.position.topLeft.y)
    .map(({ symbologyIdentifier, text }) => symbologyIdentifier + text);
}

/** Renders `html` at printer resolution in a new page, and decodes its barcodes. */
export async function decodeLabelHtml(page: Page, html: string) {
  const browser = page.context().browser()!;
  const labelPage = await browser.newPage({ viewport: { width: 600, height: 800 }, deviceScaleFactor: PRINTER_SCALE });
  await labelPage.setContent(html);
  const png = await labelPage.screenshot();
  await labelPage.close();
  return decodeBarcodes(png);
}

/** Decodes the label that the app in `page` printed last. */
export async function decodePrintedLabel(page: Page) {
  return decodeLabelHtml(page, (await page.locator('#printed-page').getAttribute('srcdoc')) ?? '');
}
