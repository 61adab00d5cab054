import { expect } from '@playwright/test';
import { DAY_MS } from '@wayfellow/core/dates';
import { test, type OpenApp } from '../support/browserTest';
import { buildHealthRecords } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { setStepGoal } from '../support/testGoals';
import { createGroup } from '../support/testGroups';
import type { TestServer } from '../support/testServer';
import { createUser, type TestUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

async function openProgressAfterThirtyDays(server: TestServer, openApp: OpenApp) {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const missedDayIndexes = [5, 25];
  for (let dayIndex = 0; dayIndex < 30; dayIndex += 1) {
    const steps = missedDayIndexes.includes(dayIndex) ? 3400 : 6500 + 1300 * (dayIndex % 5);
    await submitWalk(ana, { steps });
    await server.setTime(server.clock.now() + DAY_MS);
  }
  const page = await openApp({ user: ana, path: '/challenges' });
  await page.getByRole('button', { name: 'Your progress' }).click();
  return page;
}

test('progress summarises how often the target was reached', async ({ server, openApp }) => {
  const page = await openProgressAfterThirtyDays(server, openApp);

  await expect(page.getByText('Completed 26 of the last 28 days')).toBeVisible();
  await expect(page.getByText('4 days', { exact: true })).toBeVisible();
  await expect(page.getByText('Best: 19 days')).toBeVisible();
  await expect(page.getByRole('img', { name: 'target reached on 28 days' })).toBeVisible();
  await checkScreen(page, 'progress', { height: 1200 });
});

test('the 28-day chart shows each day against the target', async ({ server, openApp }) => {
  const page = await openProgressAfterThirtyDays(server, openApp);

  await page.getByRole('radio', { name: '28 days' }).click();
  await expect(
    page.getByRole('img', { name: / 9 March: 3,400 steps of 6,000 steps/ }),
  ).toBeVisible();
  await checkScreen(page, 'progress-month');
});

test('progress shows how far each friend is today and when they synced', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  const friend = await createUser(server, 'Maximiliana Featherstonehaugh!');
  const group = await createGroup(ana, [friend]);
  await submitWalk(friend, { steps: 7300 });
  await server.setTime('2026-03-04T17:30:00Z');

  const page = await openApp({ user: ana, path: `/group/${group.id}/progress` });

  await expect(page.getByRole('group')).toContainText([
    /Maximiliana.*7,300 steps.*Synced 2 hours ago/,
    /You.*0 steps.*Synced just now/,
  ]);
  await checkScreen(page, 'progress-first-day', { height: 1300 });
});

/** 7 March arrives after its week has closed, and 9 March too late for its daily challenge. */
async function openProgressWithLateDays(server: TestServer, openApp: OpenApp, ana: TestUser) {
  const group = await createGroup(ana);
  await server.setTime('2026-03-12T10:00:00Z');
  const healthRecords = [
    ...buildHealthRecords(7000, { start: '2026-03-07T08:00:00Z' }),
    ...buildHealthRecords(5200, { start: '2026-03-09T08:00:00Z' }),
    ...buildHealthRecords(6800, { start: '2026-03-11T08:00:00Z' }),
    ...buildHealthRecords(2100, { start: '2026-03-12T08:00:00Z' }),
  ];

  return openApp({
    user: ana,
    path: `/group/${group.id}/progress`,
    deviceState: { healthRecords },
  });
}

test('a late day shows its steps, marked as late', async ({ server, openApp }) => {
  const page = await openProgressWithLateDays(server, openApp, await createUser(server, 'Ana'));

  await expect(
    page.getByRole('img', {
      name: /7 March: 0 steps of 6,000 steps. Another 7,000 steps arrived late/,
    }),
  ).toBeVisible();
  await expect(page.getByText('Arrived too late')).toBeVisible();
  await checkScreen(page, 'progress-late', { height: 1200 });
});

test("a late day is marked in the view of the member's own goal", async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await setStepGoal(ana, 4000);

  const page = await openProgressWithLateDays(server, openApp, ana);

  await expect(
    page.getByRole('img', {
      name: /7 March: 0 steps of 4,000 steps. Another 7,000 steps arrived late/,
    }),
  ).toBeVisible();
});

test('a late day links to its receipt', async ({ server, openApp }) => {
  const page = await openProgressWithLateDays(server, openApp, await createUser(server, 'Ana'));

  await page.getByRole('button', { name: /7 Mar 7,000 steps arrived late/ }).click();

  await expect(page.getByText('These steps arrived more than 48 hours after')).toBeVisible();
});

test('My goal lists a late day', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  await setStepGoal(ana, 4000);
  const page = await openProgressWithLateDays(server, openApp, ana);

  await page.goto('/my-goal');

  await expect(page.getByRole('button', { name: /7 Mar 7,000 steps arrived late/ })).toBeVisible();
});
