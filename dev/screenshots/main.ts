// Takes screenshots of the demo in the web build. Usage: npm run screenshots [-- --readme]
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { serveWebExport } from '../../test/support/webExport';
import { findChromium } from '../findChromium';
import { createTemporaryDatabase } from '../server/postgresAdmin';
import { saveReadmeImages } from './readmeImages';
import { startDemo, type Demo } from './startDemo';
import { saveStoreImages } from './storeImages';

const { values } = parseArgs({ options: { readme: { type: 'boolean' } } });
const saveImages = values.readme ? saveReadmeImages : saveStoreImages;

const webExport = await serveWebExport();
const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu'] });
const database = await createTemporaryDatabase();
let demo: Demo | undefined;
try {
  demo = await startDemo(database.url, webExport.url);
  await saveImages(browser, demo);
} finally {
  await browser.close();
  await demo?.stop();
  await database.drop();
  webExport.stop();
}
