import { mkdir, rm } from 'node:fs/promises';
import type { Browser } from '@playwright/test';
import { LANGUAGES } from '@wayfellow/core/languages';
import sharp from 'sharp';
import { captureScreens } from './captureScreens';
import type { Demo, ScreenName } from './startDemo';

const OUTPUT_DIRECTORY = 'build/store';
const SCREEN_NAMES: ScreenName[] = [
  'home',
  'leaderboard',
  'trail',
  'challenges',
  'season',
  'journey',
];

const DEVICES = {
  // 1320 × 2868, the 6.9-inch iPhone.
  'app-store': { viewport: { width: 440, height: 956 }, deviceScaleFactor: 3 },
  // 1080 × 1920. Play refuses a picture that is over twice as tall as it is wide.
  'play-store': { viewport: { width: 432, height: 768 }, deviceScaleFactor: 2.5 },
};

async function savePlayGraphics(): Promise<void> {
  const directory = `${OUTPUT_DIRECTORY}/play-store`;
  await sharp('assets/icon.png').resize(512).ensureAlpha().toFile(`${directory}/icon.png`);
  const size = { width: 1024, height: 500 };
  const mark = await sharp('assets/adaptive-foreground.png')
    .trim()
    .resize({ height: 280 })
    .toBuffer();
  await sharp('assets/adaptive-background.png')
    .resize({ ...size, fit: 'fill' })
    .composite([{ input: mark }])
    .removeAlpha()
    .toFile(`${directory}/feature-graphic.png`);
}

export async function saveStoreImages(browser: Browser, demo: Demo): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const [storeName, device] of Object.entries(DEVICES)) {
    for (const locale of LANGUAGES) {
      const directory = `${OUTPUT_DIRECTORY}/${storeName}/${locale}`;
      await mkdir(directory, { recursive: true });
      const images = await captureScreens(browser, demo, SCREEN_NAMES, { ...device, locale });
      for (const [index, image] of images.entries()) {
        // Both stores refuse an alpha channel.
        await sharp(image)
          .removeAlpha()
          .toFile(`${directory}/${index + 1}-${SCREEN_NAMES[index]}.png`);
      }
      console.log(`Saved ${directory}`);
    }
  }
  await savePlayGraphics();
}
