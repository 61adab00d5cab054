import { mkdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'build/screens';
const RELAYOUT_DELAY_MS = 250;

const VARIANTS = [
  { colorScheme: 'light', width: 390 },
  { colorScheme: 'dark', width: 430 },
  { colorScheme: 'light', width: 320 },
] as const;

async function saveScreenshots(page: Page, name: string, height: number) {
  const originalViewport = page.viewportSize()!;
  const screenshots: Buffer[] = [];
  for (const { colorScheme, width } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(RELAYOUT_DELAY_MS);
    screenshots.push(await page.screenshot());
  }
  await page.setViewportSize(originalViewport);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const join = { across: VARIANTS.length, background: 'grey', halign: 'centre' } as const;
  await sharp(screenshots, { join }).png().toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

/**
 * Fails on a serious accessibility violation. With SCREENSHOTS=1 it also saves the screen, light
 * and dark at three widths, as build/screens/NAME.png; a larger `height` shows what scrolls.
 */
export async function checkScreen(page: Page, name: string, { height = 844 } = {}) {
  if (process.env.SCREENSHOTS) await saveScreenshots(page, name, height);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
