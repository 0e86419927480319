import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screen-audit';

test.use({
  launchOptions: getLaunchOptions(['--use-fake-ui-for-media-stream=deny', '--use-fake-device-for-media-stream']),
});

test('acceptance 10: a blocked camera says so, and a hardware scan still fills the step', async ({ app, page }) => {
  await app.signIn();
  await app.openDocument('Receive', 'PO-1');
  await app.pressButton('Scan with camera');
  await expect(app.getText('Camera blocked – use hardware scanner or enable in settings')).toBeVisible();
  await auditScreen(page, 'camera-blocked');

  await app.scanBarcode('DOCK');
  await expect(app.sheet.getByRole('heading')).toHaveText('Scan item');
  await app.pressButton('Close');
  await expect(app.getButton('Bin DOCK, change')).toBeVisible();
});

test('the blocked message opens the device settings', async ({ app, page }) => {
  const dialogMessages: string[] = [];
  page.on('dialog', (dialog) => {
    dialogMessages.push(dialog.message());
    return dialog.dismiss();
  });
  await app.signIn();
  await app.openFlow('Receive');
  await app.pressButton('Scan with camera');
  await app.pressButton('Open settings');

  await expect.poll(() => dialogMessages).toEqual([expect.stringContaining('opens the settings')]);
});
