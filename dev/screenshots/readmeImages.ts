import type { Browser } from '@playwright/test';
import sharp from 'sharp';
import { captureScreens } from './captureScreens';
import type { Demo, ScreenName } from './startDemo';

const OUTPUT_DIRECTORY = 'docs/images';
const SCREEN_NAMES: ScreenName[] = ['home', 'leaderboard', 'feed', 'trail', 'journey'];
const BROWSER_OPTIONS = { locale: 'en-GB', deviceScaleFactor: 2 };
const PHONE_VIEWPORT = { width: 390, height: 844 };
const WORKBENCH_VIEWPORT = { width: 1360, height: 900 };

function buildRoundedRectangle(attributes: string): Buffer {
  const width = PHONE_VIEWPORT.width * BROWSER_OPTIONS.deviceScaleFactor;
  const height = PHONE_VIEWPORT.height * BROWSER_OPTIONS.deviceScaleFactor;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="72" ${attributes}/></svg>`);
}

function roundCorners(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .composite([
      { input: buildRoundedRectangle('fill="black"'), blend: 'dest-in' },
      {
        input: buildRoundedRectangle(
          'fill="none" stroke="grey" stroke-opacity="0.5" stroke-width="2"',
        ),
      },
    ])
    .toBuffer();
}

export async function saveReadmeImages(browser: Browser, demo: Demo): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    const options = { ...BROWSER_OPTIONS, viewport: PHONE_VIEWPORT, colorScheme };
    const images = await captureScreens(browser, demo, SCREEN_NAMES, options);
    const join = { across: images.length, shim: 48, background: 'transparent' };
    await sharp(await Promise.all(images.map(roundCorners)), { join })
      .png({ palette: true })
      .toFile(`${OUTPUT_DIRECTORY}/screens-${colorScheme}.png`);
  }

  // In a wide window, the dev entry shows the workbench around the app.
  const options = { ...BROWSER_OPTIONS, viewport: WORKBENCH_VIEWPORT };
  const [workbench] = await captureScreens(browser, demo, ['home'], options);
  await sharp(workbench).png({ palette: true }).toFile(`${OUTPUT_DIRECTORY}/workbench.png`);
  console.log(`Saved ${OUTPUT_DIRECTORY}`);
}
