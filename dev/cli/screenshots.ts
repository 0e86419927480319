import { addDays } from '@dockbeam/core/dates';
import { chromium } from '@playwright/test';
import path from 'node:path';
import { AppDriver } from '../../e2e/support/app-driver';
import { CONTEXT_OPTIONS, getLaunchOptions } from '../../e2e/support/chromium';
import { buildLabel } from '../../e2e/support/labels';
import { saveScreenshot } from '../../e2e/support/screen-audit';
import { getSscc, TODAY } from '../../e2e/support/warehouse';
import { startStack, type Stack } from '../backend/stack';
import { SUPERVISOR } from '../sample/accounts';
import { SAMPLE_ITEMS } from '../sample/items';
import { WEB_EXPORT } from './expo-environment';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/images');
const EXPIRY_DATE = addDays(TODAY, 270);

function getGtin(itemNo: string) {
  return SAMPLE_ITEMS.find((item) => item.itemNo === itemNo)?.gtin?.padStart(14, '0');
}

async function saveScreen(app: AppDriver, imageName: string) {
  await app.getText(/was added to the queue$/).waitFor({ state: 'hidden' });
  await app.page.mouse.move(0, 0);
  await saveScreenshot(app.page, path.join(OUTPUT_DIRECTORY, `${imageName}.png`));
}

async function recordOutboundEntry(app: AppDriver, ...barcodes: string[]) {
  await app.scanBarcodes(...barcodes);
  await app.pressButton('OK');
  await app.getButton('OK').waitFor({ state: 'hidden' });
}

/** Follows one lot of hazelnuts from receipt to shipment, so that the supervisor's reports have data. */
async function saveOperatorScreens(app: AppDriver) {
  const hazelnuts = { gtin: getGtin('RM-1008'), lotNo: 'HZ2291', expiryDate: EXPIRY_DATE };
  const oatsLabel = buildLabel({ gtin: getGtin('RM-1001'), lotNo: 'OT4410' });
  const granola = { sscc: getSscc(1), gtin: getGtin('FG-3004'), lotNo: 'GR5200', expiryDate: EXPIRY_DATE, count: 480 };

  await app.signIn();
  await saveScreen(app, 'tasks');
  await app.openFlow('Receive');
  await saveScreen(app, 'document-list');
  await app.scanBarcodes('PO-1004', 'DOCK-IN', buildLabel({ ...hazelnuts, count: 4 }));
  await app.postAndReturnToTasks();

  await app.openDocument('Production Pick', 'PICK-2004');
  await recordOutboundEntry(app, 'A-01-01', oatsLabel);
  await saveScreen(app, 'line-steps');
  await app.scanBarcodes('DOCK-IN', buildLabel(hazelnuts));
  await saveScreen(app, 'keypad');
  await app.pressButton('OK');
  await app.getButton('Post').waitFor();
  await saveScreen(app, 'review');
  await app.postAndReturnToTasks();

  await app.openDocument('Consumption', 'MO-2004');
  await recordOutboundEntry(app, 'LINE-1', oatsLabel);
  await recordOutboundEntry(app, buildLabel(hazelnuts));
  await app.postAndReturnToTasks();

  await app.openDocument('Output', 'MO-2004');
  await app.scanBarcodes('FG-04', buildLabel(granola));
  await app.postAndReturnToTasks();

  await app.openDocument('Ship', 'SO-3004');
  await recordOutboundEntry(app, 'FG-04', buildLabel(granola));
  await app.postAndReturnToTasks();

  await app.scanBarcodes('RM-1003');
  await saveScreen(app, 'lookup');
  await app.pressButton(/^PICK-2002/);
  await app.pressButton('Problem?');
  await saveScreen(app, 'problem');
  await app.pressButton('Close');
}

async function saveSupervisorScreens(app: AppDriver, stack: Stack) {
  stack.controls.setErpSwitches({ rejectPostings: true });
  await app.signIn(SUPERVISOR);
  await app.openDocument('Receive', 'PO-1001');
  await app.scanBarcodes(
    'DOCK-IN',
    buildLabel({ gtin: getGtin('RM-1001'), lotNo: 'OT4530', expiryDate: EXPIRY_DATE, count: 10 }),
  );
  await app.postDocument();
  await app.openQueue();
  await app.getButton('Retry').waitFor();
  await saveScreen(app, 'queue');

  await app.openTab('Settings');
  for (const [rowTitle, imageName] of [
    ['Connection Setup', 'setup'],
    ['Staff', 'staff'],
    ['Activity', 'activity'],
  ] as const) {
    await app.pressButton(new RegExp(`^${rowTitle}`));
    await app.getText('Loading…').waitFor({ state: 'hidden' });
    await saveScreen(app, imageName);
    await app.pressButton('Back');
  }
  await app.pressButton(/^Recall trace/);
  await app.scanBarcodes('HZ2291');
  await app.getButton('Share as CSV').waitFor();
  await saveScreen(app, 'recall');
}

async function saveScreenshots() {
  const stack = await startStack({ today: TODAY, store: 'memory', webRoot: WEB_EXPORT });
  const browser = await chromium.launch(getLaunchOptions());
  const launchDevice = async () => AppDriver.loadApp(await browser.newPage(CONTEXT_OPTIONS), stack.url, TODAY);
  try {
    await saveOperatorScreens(await launchDevice());
    await saveSupervisorScreens(await launchDevice(), stack);
  } finally {
    await browser.close();
    await stack.close();
  }
}

void saveScreenshots();
