import { expect, test as baseTest, type Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@wayfellow/core/dates';
import { systemClock } from '@wayfellow/server/systemClock';
import type { DevStatus } from '../../dev/devRoutes';
import { createTemporaryDatabase } from '../../dev/server/postgresAdmin';
import { startDevServer } from '../../dev/server/startDevServer';

const test = baseTest.extend<object, { apiUrl: string }>({
  apiUrl: [
    async ({}, provide) => {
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
    // Shared, because it builds the demo data. Each test moves the clock to a day of its own.
    { scope: 'worker', timeout: 240_000 },
  ],
});

test.use({ viewport: { width: 1360, height: 900 }, locale: 'en-GB', timezoneId: 'UTC' });
test.describe.configure({ mode: 'default' });

/** Moves the clock to 00:05 of the next day, and signs in as Ben. */
async function openWorkbenchOnNextDay(page: Page, apiUrl: string) {
  const headers = { origin: process.env.APP_URL! };
  const response = await page.request.get(`${apiUrl}/dev/status`, { headers });
  const { clockOffsetMs }: DevStatus = await response.json();
  await page.request.post(`${apiUrl}/dev/clock`, {
    headers,
    data: { durationMs: DAY_MS - ((Date.now() + clockOffsetMs) % DAY_MS) + 5 * MINUTE_MS },
  });
  await page.addInitScript(
    (url) => sessionStorage.setItem('device.apiUrl', JSON.stringify(url)),
    apiUrl,
  );
  await page.goto(process.env.APP_URL!);
  await page.getByRole('button', { name: 'Ben Demo' }).click();
  const phone = page.frameLocator('iframe');
  const dailyCard = phone.getByRole('button', { name: 'Daily challenge:' });
  await expect(dailyCard).toHaveAccessibleName(/: 0 of 6,000 steps/);
  return { phone, dailyCard };
}

test('a walk added at 00:05 moves the clock of app and server, and counts for today', async ({
  apiUrl,
  page,
}) => {
  const { dailyCard } = await openWorkbenchOnNextDay(page, apiUrl);

  await page.getByRole('button', { name: 'Plausible walk' }).click();

  await expect(dailyCard).toHaveAccessibleName(/6,200 of 6,000 steps\. Completed/);
  await expect(page.getByText('Added 6,200 steps, 0:00 to 1:00.')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Clock' })).toContainText(/, 1:0\d/);
});

test('"Steps only" gets an estimated distance', async ({ apiUrl, page }) => {
  const { phone, dailyCard } = await openWorkbenchOnNextDay(page, apiUrl);

  await page.getByRole('button', { name: 'Steps only' }).click();
  await dailyCard.filter({ hasText: '8,000' }).click();

  await expect(phone.getByText('8,000 steps · 6.00 km')).toBeVisible();
});

test('"Whole-day total" counts as a day total', async ({ apiUrl, page }) => {
  const { phone, dailyCard } = await openWorkbenchOnNextDay(page, apiUrl);

  await page.getByRole('button', { name: 'Whole-day total' }).click();
  await dailyCard.filter({ hasText: '9,000' }).click();

  await expect(phone.getByText('Health · Band (day total)')).toBeVisible();
});

test('"Wheelchair pushes" count once Profile asks for them', async ({ apiUrl, page }) => {
  const { phone, dailyCard } = await openWorkbenchOnNextDay(page, apiUrl);
  await page.getByRole('button', { name: 'Wheelchair pushes' }).click();
  await expect(page.getByText('Added 2,400 pushes')).toBeVisible();

  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByRole('switch', { name: 'Count wheelchair pushes' }).click();
  await phone.getByRole('tab', { name: 'Groups' }).click();

  await expect(dailyCard).toHaveAccessibleName(/2,400 of 6,000 pushes/);
});

test('"Delete last walk" retracts only that walk', async ({ apiUrl, page }) => {
  const { dailyCard } = await openWorkbenchOnNextDay(page, apiUrl);
  await page.getByRole('button', { name: 'Plausible walk' }).click();
  await page.getByRole('button', { name: 'Phone plus watch' }).click();
  await expect(dailyCard).toHaveAccessibleName(/10,350 of/);

  await page.getByRole('button', { name: 'Delete last walk' }).click();

  await expect(dailyCard).toHaveAccessibleName(/6,200 of/);
});

test("a test login's health store holds their recent walks", async ({ apiUrl, page }) => {
  const { phone } = await openWorkbenchOnNextDay(page, apiUrl);

  await phone.getByRole('tab', { name: 'Challenges' }).click();

  await expect(phone.getByText('No steps from your health app yet today').last()).toBeVisible();
});

test('"Empty store" shows the empty state and keeps what has counted', async ({ apiUrl, page }) => {
  const { phone, dailyCard } = await openWorkbenchOnNextDay(page, apiUrl);
  await page.getByRole('button', { name: 'Plausible walk' }).click();
  await expect(dailyCard).toHaveAccessibleName(/6,200 of/);

  await page.getByRole('button', { name: 'Empty store' }).click();

  await expect(phone.getByRole('button', { name: 'No recent steps' })).toBeVisible();
  await expect(dailyCard).toHaveAccessibleName(/6,200 of/);
});
