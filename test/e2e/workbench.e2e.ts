import { expect, test as baseTest, type Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@wayfellow/core/dates';
import { systemClock } from '@wayfellow/server/systemClock';
import { createTemporaryDatabase } from '../../dev/server/postgresAdmin';
import { startDevServer } from '../../dev/server/startDevServer';

const test = baseTest.extend<{ apiUrl: string }>({
  apiUrl: async ({}, provide) => {
    const database = await createTemporaryDatabase();
    const server = await startDevServer({
      databaseUrl: database.url,
      port: 0,
      appOrigins: [process.env.APP_URL!],
      baseClock: systemClock,
      timeZone: 'UTC',
      printLine: () => undefined,
    });
    await provide(server.url);
    await server.stop();
    await database.drop();
  },
});

test.use({ viewport: { width: 1360, height: 900 }, locale: 'en-GB', timezoneId: 'UTC' });
// The fixture builds the demo data.
test.describe.configure({ timeout: 240_000 });

async function openWorkbench(page: Page, apiUrl: string) {
  await page.addInitScript(
    (url) => sessionStorage.setItem('device.apiUrl', JSON.stringify(url)),
    apiUrl,
  );
  await page.goto(process.env.APP_URL!);
  return page.frameLocator('iframe');
}

test('a walk added at 00:05 moves the clock of app and server, and counts for today', async ({
  apiUrl,
  page,
}) => {
  await page.request.post(`${apiUrl}/dev/clock`, {
    headers: { origin: process.env.APP_URL! },
    data: { durationMs: DAY_MS - (Date.now() % DAY_MS) + 5 * MINUTE_MS },
  });
  const phone = await openWorkbench(page, apiUrl);
  await page.getByRole('button', { name: 'Ben Demo' }).click();
  const dailyCard = phone.getByRole('button', { name: 'Daily challenge:' });
  await expect(dailyCard).toHaveAccessibleName(/: 0 of 6,000 steps/);

  await page.getByRole('button', { name: 'Plausible walk' }).click();

  await expect(dailyCard).toHaveAccessibleName(/6,200 of 6,000 steps\. Completed/);
  await expect(page.getByText('Added 6,200 steps, 0:00 to 1:00.')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Clock' })).toContainText(/, 1:0\d/);
});
