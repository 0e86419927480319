import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { VIEWPORTS } from './chromium';

const SCREENSHOT_VARIANTS = [
  { name: '1-handheld', viewport: VIEWPORTS.handheld, fontSize: '100%' },
  { name: '2-large-text', viewport: VIEWPORTS.handheld, fontSize: '130%' },
  { name: '3-phone', viewport: VIEWPORTS.phone, fontSize: '100%' },
  { name: '4-tablet', viewport: VIEWPORTS.tablet, fontSize: '100%' },
];
/** Long enough for a sheet's slide-in and a virtualised list's re-layout. */
const SETTLE_FRAME_COUNT = 20;

async function setFontSize(page: Page, fontSize: string) {
  await page.evaluate((value) => void (document.documentElement.style.fontSize = value), fontSize);
}

export async function saveScreenshot(page: Page, filePath: string) {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
  await page.screenshot({ path: filePath });
}

async function saveVariants(page: Page, pathPrefix: string) {
  const originalViewport = page.viewportSize() ?? VIEWPORTS.phone;
  for (const { name, viewport, fontSize } of SCREENSHOT_VARIANTS) {
    await page.setViewportSize(viewport);
    await setFontSize(page, fontSize);
    await saveScreenshot(page, `${pathPrefix}.${name}.png`);
  }
  await page.setViewportSize(originalViewport);
}

/**
 * Fails on a serious or critical axe violation. If SCREENSHOT_DIRECTORY is set, also saves the screen there at each
 * supported size.
 */
export async function auditScreen(page: Page, screenName: string) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) await saveVariants(page, path.join(outputDirectory, screenName));

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${screenName}: ${id}: ${node.html.slice(0, 200)}`));
  expect.soft(seriousViolations).toEqual([]);
}
