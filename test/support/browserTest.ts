import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { systemClock } from '@wayfellow/server/systemClock';
import { startTestServer, type TestServer } from './testServer';
import type { TestUser } from './testUsers';

interface OpenAppOptions {
  /** Opens signed in as this user; without one the app is freshly installed. */
  user?: TestUser;
  path?: string;
  timeZone?: string;
  /** The phone's BCP 47 tag. */
  locale?: string;
  /** Initial values of the simulated phone's state, by name. */
  deviceState?: Record<string, unknown>;
  /** What the app has stored before this launch, by key. */
  phoneStore?: Record<string, unknown>;
}

export type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

/** A 390 by 844 phone without its status bar and home bar. */
export const SAFE_AREA_SIZE = { width: 390, height: 763 };

// Chromium itself logs every rejected or failed request.
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection to/;

async function buildTabStorage(
  server: TestServer,
  { user, deviceState, phoneStore }: OpenAppOptions,
) {
  const storage: Record<string, unknown> = {
    ...phoneStore,
    'device.apiUrl': server.url,
    'device.clockOffsetMs': server.clock.now() - Date.now(),
  };
  if (user) {
    storage['device.healthAccess'] = 'granted';
    storage['session.tokens'] = { version: 1, value: await user.getTokens() };
    storage['session.user'] = { version: 1, value: await user.call(accountRoutes.getMe) };
  }
  for (const [name, value] of Object.entries(deviceState ?? {})) storage[`device.${name}`] = value;
  return storage;
}

/** Playwright's `test` with a server of its own. A test fails if the console shows an error. */
export const test = baseTest.extend<{ server: TestServer; openApp: OpenApp }>({
  server: async ({}, provide) => {
    const server = await startTestServer({
      baseClock: systemClock,
      settings: { CORS_ORIGINS: process.env.APP_URL! },
    });
    await provide(server);
    await server.stop();
  },

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provide(async (options = {}) => {
      const context = await browser.newContext({
        baseURL: process.env.APP_URL,
        viewport: { width: 390, height: 844 },
        locale: options.locale ?? 'en-GB',
        timezoneId: options.timeZone ?? 'UTC',
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          consoleErrors.push(message.text());
      });
      await page.addInitScript(
        (storage) => {
          if (location.protocol !== 'http:' || sessionStorage.length > 0) return;
          for (const [key, value] of Object.entries(storage))
            sessionStorage.setItem(key, JSON.stringify(value));
        },
        await buildTabStorage(server, options),
      );
      await page.goto(options.path ?? '/');
      return page;
    });

    for (const context of contexts) await context.close();
    expect(consoleErrors).toEqual([]);
  },
});

/** Changes the simulated phone's state, as the dev panel does. */
export function setDeviceState(page: Page, name: string, value: unknown) {
  return page.evaluate(
    ({ key, json }) => {
      sessionStorage.setItem(key, json);
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: `device.${name}`, json: JSON.stringify(value) },
  );
}

/** Makes the app see a return to the foreground. */
export function bringToForeground(page: Page) {
  return page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );
}

/** Moves the clock of the server and of each page, and runs the scheduled tasks. */
export async function setBrowserTime(server: TestServer, pages: Page[], instant: string | number) {
  await server.setTime(instant);
  for (const page of pages)
    await setDeviceState(page, 'clockOffsetMs', server.clock.now() - Date.now());
}
