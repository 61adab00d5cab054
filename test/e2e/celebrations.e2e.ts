import { expect, type Page } from '@playwright/test';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { test, type OpenApp } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import { createEstablishedGroup } from '../support/testMotivation';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

function waitForStoredCelebration(page: Page, id: string) {
  return page.waitForFunction(
    (text) =>
      Object.entries(sessionStorage).some(
        ([key, value]) => key.endsWith('celebrations') && value.includes(text),
      ),
    id,
  );
}

/** On the web, expo-haptics calls `navigator.vibrate`. */
async function openChallenges(
  server: TestServer,
  openApp: OpenApp,
  reducedMotion: 'reduce' | 'no-preference',
) {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana, path: '/challenges' });
  const vibrations: unknown[] = [];
  await page.exposeFunction('recordVibration', (pattern: unknown) => vibrations.push(pattern));
  await page.addInitScript('navigator.vibrate = recordVibration');
  await page.emulateMedia({ reducedMotion });
  await page.reload();
  await expect(page.getByText('of 6,000 steps')).toBeVisible();
  return { ana, page, vibrations };
}

test('a reached target counts its figure up', async ({ server, openApp }) => {
  const { ana, page } = await openChallenges(server, openApp, 'no-preference');
  const figures = await page.getByText('of 6,000 steps').evaluateHandle((caption) => {
    const figure = caption.previousElementSibling!;
    const values: number[] = [];
    const observer = new MutationObserver(() =>
      values.push(Number(figure.textContent!.replace(',', ''))),
    );
    observer.observe(figure, { characterData: true, childList: true, subtree: true });
    return values;
  });

  await submitWalk(ana, { steps: 6240 });

  await expect
    .poll(() => figures.evaluate((values) => [values.some((value) => value < 6240), values.at(-1)]))
    .toEqual([true, 6240]);
});

test('a reached target gives one haptic, also across tabs and a restart', async ({
  server,
  openApp,
}) => {
  const { ana, page, vibrations } = await openChallenges(server, openApp, 'no-preference');
  await submitWalk(ana, { steps: 6240 });
  await waitForStoredCelebration(page, 'daily.');

  await page.goto('/');

  await expect(page.getByText('6,240', { exact: true })).toBeVisible();
  expect(vibrations).toHaveLength(1);
});

test('with Reduce Motion, a reached target gives no haptic', async ({ server, openApp }) => {
  const { ana, page, vibrations } = await openChallenges(server, openApp, 'reduce');

  await submitWalk(ana, { steps: 43_100, start: '2026-03-04T02:03:00Z' });

  await waitForStoredCelebration(page, 'weekly.');
  await checkScreen(page, 'challenges-completed');
  expect(vibrations).toEqual([]);
});

test('a new badge is announced on the open screen', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana });
  await waitForStoredCelebration(page, 'badges');

  await submitWalk(ana, { steps: 1500, source: 'live_session' });

  await expect(page.getByRole('status').filter({ hasText: 'New badge' })).toContainText(
    'Out the door',
  );
  await checkScreen(page, 'badge-banner');
  await waitForStoredCelebration(page, 'badge.live_1');
  await expect(page.getByText('New badge')).toBeHidden();
});

test('a new phone announces no earlier badge', async ({ server, openApp }) => {
  const { ben } = await createEstablishedGroup(server, 'camino_frances');

  const page = await openApp({ user: ben, path: '/badges' });

  await waitForStoredCelebration(page, 'badges');
  expect(await page.getByText('New badge').count()).toBe(0);
});

test('the furthest waypoint that the group has passed is announced', async ({
  server,
  openApp,
}) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const group = await createGroup(ana, [ben]);
  await ana.call(motivationRoutes.startTrail, { params: group, body: { trailKey: 'inca_trail' } });
  const page = await openApp({ user: ben, path: `/group/${group.id}/trail` });
  await waitForStoredCelebration(page, 'waypoints.');
  await submitWalk(ana, { steps: 17_300 });

  await page.reload();

  await expect(page.getByRole('status').filter({ hasText: 'Lunch Walkers reached' })).toContainText(
    'Wayllabamba',
  );
});
