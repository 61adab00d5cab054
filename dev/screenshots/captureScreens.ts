import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { Demo, ScreenName } from './startDemo';

/** Lets lists measure their rows, and images fade in. */
const LAYOUT_DELAY_MS = 1000;
const SAFE_AREA_INSETS = { top: 24, bottom: 12 };

async function waitForContent(page: Page): Promise<void> {
  await page.getByRole('button').first().waitFor();
  await page.waitForLoadState('networkidle');
  // A spinner is a progress bar without a value.
  await page
    .locator('[role=progressbar]:not([aria-valuenow])')
    .first()
    .waitFor({ state: 'hidden' });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** A PNG of each screen. Throws if the app or a request fails, which the picture could show. */
export async function captureScreens(
  browser: Browser,
  demo: Demo,
  screenNames: ScreenName[],
  options: BrowserContextOptions,
): Promise<Buffer[]> {
  const page = await browser.newPage({
    baseURL: demo.appUrl,
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    ...options,
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('response', (response) => {
    if (response.status() >= 400) faults.push(`${response.status()} from ${response.url()}`);
  });
  await page.addInitScript(`
    if (sessionStorage.length === 0)
      for (const [key, value] of Object.entries(${JSON.stringify(demo.tabStorage)}))
        sessionStorage.setItem(key, JSON.stringify(value));`);

  const images: Buffer[] = [];
  for (const name of screenNames) {
    await page.goto(demo.screenPaths[name]);
    await waitForContent(page);
    images.push(await page.screenshot());
    if (faults.length > 0) throw new Error(`Screen "${name}" failed: ${faults.join('; ')}`);
  }
  await page.close();
  return images;
}
