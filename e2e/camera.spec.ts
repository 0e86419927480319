import { GS } from '@dockbeam/core/barcode/barcode';
import type { AppDriver } from './support/app-driver';
import { getLaunchOptions } from './support/chromium';
import { deleteCameraVideo, FAKE_CAMERA_ARGS, waitForDecodedFrames, writeCameraVideo } from './support/fake-camera';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screen-audit';
import { getSscc, GTINS } from './support/warehouse';

/** The lot precedes the date, so the label is read correctly only if GS survives. */
const LABEL_TEXT = `01${GTINS.A}10L7${GS}17270630`;

test.use({ launchOptions: getLaunchOptions(FAKE_CAMERA_ARGS) });
test.afterAll(deleteCameraVideo);

async function openCameraAtItemStep(app: AppDriver) {
  await app.signIn();
  await app.openDocument('Receive', 'PO-1');
  await app.scanBarcode('DOCK');
  await app.pressButton('Scan with camera');
}

for (const symbology of ['gs1-128', 'gs1-datamatrix'] as const) {
  test(`the camera decodes a ${symbology} label without a request to another host`, async ({ app, page, stack }) => {
    const origins = new Set<string>();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await writeCameraVideo(page, { symbology, text: LABEL_TEXT });
    await openCameraAtItemStep(app);

    await expect(app.getButton('Lot L7, change')).toBeVisible();
    await expect(app.getButton('Expiry 30 Jun 2027, change')).toBeVisible();
    expect([...origins]).toEqual([stack.url]);
  });
}

test('the camera merges the three unmarked barcodes of a pallet label', async ({ app, page }) => {
  const texts = [`02${GTINS.A}374`, '1727063010L7', `00${getSscc(1)}`];
  await writeCameraVideo(page, ...texts.map((text) => ({ symbology: 'gs1-128' as const, text })));
  await openCameraAtItemStep(app);

  await expect(app.getText('4/10')).toBeVisible();
  await waitForDecodedFrames(page, 6);
  await app.pressButton('Close');
  await app.pressButton('Finish');
  await expect(app.getByTestId('review-entry').getByText('L7', { exact: true })).toBeVisible();
  await expect(app.getByTestId('review-entry')).toContainText(getSscc(1));
});

test('the overlay shows the step, the line, the aiming frame and the reason for a bad scan', async ({ app, page }) => {
  await writeCameraVideo(page, { symbology: 'gs1-128', text: `01${GTINS.B}` });
  await openCameraAtItemStep(app);

  await expect(app.sheet.getByRole('heading')).toHaveText('Scan item');
  await expect(app.sheet).toContainText('0/10 PCS · Rolled oats');
  await expect(app.getByTestId('aiming-frame')).toBeVisible();
  await expect(app.sheet.getByRole('alert')).toContainText('Wrong item: expected A');
  await auditScreen(page, 'camera');
});

test('the torch button switches the torch of the video track', async ({ app, page }) => {
  const torchValues: unknown[] = [];
  await page.exposeFunction('recordTorch', (value: unknown) => torchValues.push(value));
  // Chromium's fake camera has no torch.
  await page.evaluate(`
    MediaStreamTrack.prototype.getCapabilities = () => ({ torch: true });
    MediaStreamTrack.prototype.applyConstraints = ({ advanced }) => recordTorch(advanced[0].torch);
    undefined`);
  await writeCameraVideo(page);
  await openCameraAtItemStep(app);
  await waitForDecodedFrames(page, 1);

  await page.getByRole('switch', { name: 'Torch' }).click();
  await expect.poll(() => torchValues.at(-1)).toBe(true);
  await page.getByRole('switch', { name: 'Torch' }).click();
  await expect.poll(() => torchValues.at(-1)).toBe(false);
});

test.describe('with per-unit scanning', () => {
  test.use({ settings: { perUnitScan: true } });

  test('a barcode held in view counts once', async ({ app, page }) => {
    await writeCameraVideo(page, { symbology: 'gs1-datamatrix', text: LABEL_TEXT });
    await openCameraAtItemStep(app);
    await expect(app.getText('1/10')).toBeVisible();

    await waitForDecodedFrames(page, 12);
    await expect(app.getText('1/10')).toBeVisible();
  });
});
