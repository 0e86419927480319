import { expect, test } from './support/fixtures';
import { buildReceiptLabel, captureReceipt } from './support/scenarios';
import { auditScreen } from './support/screen-audit';
import { GTINS } from './support/warehouse';

/** Makes every call to the SQLite worker fail until the returned function is called. */
async function breakStorage(page) {
  await page.evaluate(() => {
    window.originalPostMessage = Worker.prototype.postMessage;
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
  });
  return () => page.evaluate(() => void (Worker.prototype.postMessage = window.originalPostMessage));
}

async function queueReceiptOffline(app) {
  await app.setOffline(true);
  await captureReceipt(app);
  await app.postDocument();
  await app.openQueue();
}

test.beforeEach(({ app }) => app.signIn());

test('a failed write gives the bad tone and a message, and the scan can be repeated', async ({ app, page }) => {
  await app.openDocument('Receive', 'PO-1');
  await app.scanBarcodes('DOCK');
  const restoreStorage = await breakStorage(page);
  await app.scanBarcodes(buildReceiptLabel(4));

  expect((await app.getTones()).at(-1)).toBe('bad');
  await expect(app.currentStep).toContainText('Not saved');
  await expect(app.getText('0/10')).toBeVisible();

  await restoreStorage();
  await app.scanBarcodes(buildReceiptLabel(4));
  expect((await app.getTones()).at(-1)).toBe('good');
  await expect(app.getText('4/10')).toBeVisible();
});

test('a scan made while Post checks the document gets the bad tone', async ({ app, page }) => {
  await captureReceipt(app);
  // With timers paused and the request held, the stale check neither times out nor completes.
  await page.evaluate(() => void (window.setTimeout = () => 0));
  await page.route('**/documents/*', () => {});
  await app.pressButton('Post');
  await app.scanBarcodes(GTINS.A);

  expect((await app.getTones()).at(-1)).toBe('bad');
});

test("a captive portal's HTML 200 does not mark a posting as posted", async ({ app, page, stack }) => {
  await captureReceipt(app);
  await page.route(/\/(postings|health)/, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  const portalResponse = page.waitForResponse('**/postings');
  await app.postDocument();
  await portalResponse;
  await app.openQueue();

  await expect(app.getQueueRow('PO-1')).toContainText('something other than a Dockbeam server answered');
  expect(stack.erp.company.getLedger()).toEqual([]);

  await page.unrouteAll();
  await expect(app.getQueueRow('PO-1')).toContainText('Posted');
  expect(stack.erp.company.getLedger()).toHaveLength(1);
});

test('a queue left offline for a day is sent on reconnecting, without any timer', async ({ app, page, stack }) => {
  await page.clock.install();
  await page.reload();
  await expect(app.getButton('Receive, 1 open')).toBeVisible();
  await queueReceiptOffline(app);
  for (let hour = 0; hour < 24; hour++) await page.clock.fastForward('01:00:00');
  stack.controls.setDate('2026-12-02');
  await expect(app.getQueueRow('PO-1')).toContainText('Queued');

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await app.setOffline(false);
  await expect.poll(() => stack.erp.company.getLedger()).toMatchObject([{ qty: 10 }]);
});

test('a render error shows the recovery screen and keeps the queue', async ({ app, page, consoleProblems }) => {
  await queueReceiptOffline(app);
  await app.openTab('Tasks');
  // A search for accented text calls String.prototype.normalize during render.
  await page.evaluate(() => delete String.prototype.normalize);
  await app.pressButton(/^Ship, /);
  await page.getByRole('searchbox').fill('é');
  await expect(app.getText('This screen ran into a problem')).toBeVisible();
  await auditScreen(page, 'recovery');

  await app.pressButton('Back to Tasks');
  await app.openTab('Queue');
  await expect(app.getQueueRow('PO-1')).toContainText('Queued');
  expect(consoleProblems.splice(0).join()).toContain('normalize is not a function');
});

test('a second tab explains that the storage is in use', async ({ context, stack }) => {
  const secondPage = await context.newPage();
  await secondPage.goto(stack.url);

  await expect(secondPage.getByText('Dockbeam cannot open its storage')).toBeVisible();
  await auditScreen(secondPage, 'storage-error');
});
