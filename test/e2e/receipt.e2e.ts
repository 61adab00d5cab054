import { expect } from '@playwright/test';
import { test } from '../support/browserTest';
import { buildHealthRecords, getChallengeCard, syncHealthRecords } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { createGroup } from '../support/testGroups';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

test('the receipt lists phone and watch, and counts their shared walk once', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  const page = await openApp({ user: ana, path: '/challenges' });
  await syncHealthRecords(page, [
    ...buildHealthRecords(6100),
    ...buildHealthRecords(6400, { source: 'Health · Watch' }),
  ]);

  await getChallengeCard(page, 'Daily').filter({ hasText: '6,400' }).click();

  const sources = page.getByRole('group');
  await expect(sources.filter({ hasText: 'Health · Phone' })).toContainText(
    /Reported6,100 steps.*Counted0 steps/,
  );
  await expect(sources.filter({ hasText: 'Health · Watch' })).toContainText(
    /Reported6,400 steps.*Counted6,400 steps/,
  );
  await expect(page.getByText('6,100 steps recorded twice')).toBeVisible();
  await checkScreen(page, 'receipt', { height: 1300 });
});

test('the timeline shows counted, duplicate and rejected steps for each device', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  const healthRecords = [
    ...buildHealthRecords(6100),
    ...buildHealthRecords(6400, { source: 'Health · Watch' }),
    ...buildHealthRecords(3000, { start: '2026-03-04T11:03:00Z', minutes: 5 }),
    ...buildHealthRecords(1900, { start: '2026-03-04T13:12:00Z', minutes: 25 }),
  ];

  const page = await openApp({
    user: ana,
    path: `/group/${group.id}/receipt/2026-03-04`,
    deviceState: { healthRecords },
  });

  await expect(page.getByRole('img', { name: 'Health · Phone' })).toHaveAccessibleName(
    /1,900 steps counted, 6,100 steps seen twice, 3,000 steps rejected/,
  );
  await expect(page.getByRole('img', { name: 'Health · Watch' })).toHaveAccessibleName(
    /6,400 steps counted/,
  );
  await checkScreen(page, 'receipt-timeline', { height: 1400 });
});

test('steps without a distance are marked as estimated', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);

  const page = await openApp({
    user: ana,
    path: `/group/${group.id}/receipt/2026-03-04`,
    deviceState: { healthRecords: buildHealthRecords(8000).slice(0, 1) },
  });

  await expect(page.getByText('Estimated from steps')).toBeVisible();
  await expect(page.getByText('8,000 steps · 6.00 km')).toBeVisible();
  await checkScreen(page, 'receipt-estimated', { height: 1200 });
});

test('the receipt names steps that were typed in by hand', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  const healthRecords = buildHealthRecords(5000).map((record) => ({ ...record, manual: true }));

  const page = await openApp({
    user: ana,
    path: `/group/${group.id}/receipt/2026-03-04`,
    deviceState: { healthRecords },
  });

  await expect(page.getByText('5,000 steps typed in by hand')).toBeVisible();
  await expect(page.getByText('Nothing has counted yet today.')).toBeVisible();
  await checkScreen(page, 'receipt-empty');
});

test('the receipt explains steps that arrived too late for the daily challenge', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  await server.setTime('2026-03-07T09:00:00Z');
  await submitWalk(ana, { steps: 7000, start: '2026-03-04T08:00:00Z' });

  const page = await openApp({ user: ana, path: `/group/${group.id}/receipt/2026-03-04` });

  await expect(page.getByText('7,000 steps arrived late')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Daily challenge: 0 points' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Steps: 7 points' })).toBeVisible();
  await checkScreen(page, 'receipt-late', { height: 1150 });
});

test('the receipt explains steps that arrived after their week closed', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  await server.setTime('2026-03-12T09:00:00Z');
  const page = await openApp({
    user: ana,
    path: '/challenges',
    deviceState: { healthRecords: buildHealthRecords(7000) },
  });

  await page.getByRole('button', { name: 'See receipt' }).click();

  await expect(page.getByText('7,000 steps arrived late')).toBeVisible();
  await expect(page.getByText('Rejected', { exact: true })).toBeHidden();
  await expect(page.getByText('so they earn no points')).toBeVisible();
  await checkScreen(page, 'receipt-closed-week', { height: 1300 });
});

test('the receipt pages from today back to the day of joining', async ({ server, openApp }) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  await submitWalk(ana, { steps: 6200 });
  await server.setTime('2026-03-05T09:00:00Z');
  const page = await openApp({ user: ana, path: `/group/${group.id}/receipt/2026-03-05` });
  await expect(page.getByRole('button', { name: 'Next day' })).toBeDisabled();

  await page.getByRole('button', { name: 'Previous day' }).click();

  await expect(page.getByRole('group', { name: 'Daily challenge: 10 points' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

test('a receipt link with an impossible date shows the not-found screen', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);

  const page = await openApp({ user: ana, path: `/group/${group.id}/receipt/2026-13-45` });

  await expect(page.getByText('This path ends here')).toBeVisible();
});
