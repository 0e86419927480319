import type { Page } from '@playwright/test';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { renderBarcodeSvg, type BarcodeSymbol } from '../../src/lib/barcode-svg';

const VIDEO_PATH = path.join(tmpdir(), `dockbeam-camera-${process.pid}.y4m`);
const FRAME = { width: 720, height: 1280 };

export const FAKE_CAMERA_ARGS = [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
];

/** Writes a one-frame video of `symbols` in a column. Chromium reads the file each time that the camera starts. */
export async function writeCameraVideo(page: Page, ...symbols: BarcodeSymbol[]) {
  const barcodes = await Promise.all(symbols.map(renderBarcodeSvg));
  const luma = await page.evaluate(
    async ({ barcodes, width, height }) => {
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      for (const [index, barcode] of barcodes.entries()) {
        const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(barcode.svg)}` });
        await image.decode();
        const scale = barcode.width === barcode.height ? 6 : 2;
        const left = Math.round((width - barcode.width * scale) / 2);
        const top = Math.round((height * (index + 1)) / (barcodes.length + 1) - (barcode.height * scale) / 2);
        context.drawImage(image, left, top, barcode.width * scale, barcode.height * scale);
      }
      const redChannel = context.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 0);
      return btoa(Array.from(redChannel, (value) => String.fromCharCode(value)).join(''));
    },
    { barcodes, ...FRAME },
  );
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const neutralChroma = Buffer.alloc((FRAME.width * FRAME.height) / 2, 128);
  await writeFile(VIDEO_PATH, [header, Buffer.from(luma, 'base64'), neutralChroma]);
}

export const deleteCameraVideo = () => rm(VIDEO_PATH, { force: true });

/** expo-camera calls `createImageBitmap` once for each frame that it decodes. */
export async function waitForDecodedFrames(page: Page, frameCount: number) {
  await page.evaluate((remainingCount) => {
    const { promise, resolve } = Promise.withResolvers<void>();
    window.createImageBitmap = new Proxy(createImageBitmap, {
      apply(target, _, args) {
        if (--remainingCount === 0) resolve();
        return Reflect.apply(target, window, args);
      },
    });
    return promise;
  }, frameCount);
}
