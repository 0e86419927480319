import type { BarcodeSvg } from '../../lib/barcode-svg';

/** The two arguments of `paperwork.print`. */
export interface LabelDocument {
  html: string;
  /** In points. */
  page: { width: number; height: number };
}

interface SizeMm {
  width: number;
  height: number;
}

const toPoints = (millimetres: number) => Math.round((millimetres * 72) / 25.4);

export const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** Stretches the barcode to `size`, so that the module width and the bar height are set independently. */
export const embedBarcode = ({ svg }: BarcodeSvg, size: SizeMm) =>
  svg.replace('<svg ', `<svg width="${size.width.toFixed(2)}mm" height="${size.height}mm" preserveAspectRatio="none" `);

/** `body` is HTML: the caller escapes the text in it. */
export function buildLabelDocument({ size, css, body }: { size: SizeMm; css: string; body: string }): LabelDocument {
  const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
@page { size: ${size.width}mm ${size.height}mm; margin: 0; }
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { font-family: Helvetica, Arial, sans-serif; line-height: 1.15; color: black; background: white; }
main { width: ${size.width}mm; height: ${size.height - 1}mm; display: flex; flex-direction: column; overflow: hidden;
  overflow-wrap: anywhere; }
svg { display: block; flex: none; margin: 0 auto; }
${css}
</style>
</head>
<body><main>${body}</main></body>
</html>`;
  return { html, page: { width: toPoints(size.width), height: toPoints(size.height) } };
}
