import { expect } from '@playwright/test';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { SAFE_AREA_SIZE, setBrowserTime, setDeviceState, test } from '../support/browserTest';
import { buildHealthRecords } from '../support/challengePage';
import { checkScreen } from '../support/checkScreen';
import { clickInSheet, LONG_NAME } from '../support/groupSteps';
import { createGroup } from '../support/testGroups';
import { sendChat } from '../support/testMessages';
import { startTrail } from '../support/testMotivation';
import { buildTeams, createSeason } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

/** Ana is fourth, one point behind Cleo. */
async function createGroupOfSix(server: TestServer) {
  const stepsByName = { Ana: 4300, Ben: 9100, Cleo: 5200, Dev: 2500, Eli: 900, [LONG_NAME]: 6400 };
  const users = await Promise.all(Object.keys(stepsByName).map((name) => createUser(server, name)));
  const [ana, ben, cleo, dev] = users;
  const group = await createGroup(ana, users.slice(1));
  await Promise.all(
    Object.values(stepsByName).map((steps, index) => submitWalk(users[index], { steps })),
  );
  return { ana, ben, cleo, dev, users, group };
}

test('Home has four tabs and opens on Groups', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Ana') });

  await expect(page.getByRole('tab')).toContainText(['Groups', 'Challenges', 'Season', 'Profile']);
  await expect(page.getByRole('tab', { selected: true })).toContainText('Groups');
  await checkScreen(page, 'home');
});

test('an unknown link leads back to Home', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Ana'), path: '/no-such-screen' });
  await expect(page.getByText('This path ends here')).toBeVisible();
  await checkScreen(page, 'not-found');

  await page.getByRole('button', { name: 'Go home' }).click();

  await expect(page.getByRole('tab', { selected: true })).toContainText('Groups');
});

test('Home shows the day, the week, the championship and friends with no tap', async ({
  server,
  openApp,
}) => {
  const { ana, ben, group } = await createGroupOfSix(server);
  await createSeason(ana, group.id, { type: 'championship', name: 'Spring Cup' });
  // Completes the owner's checklist, which would stand above the group's row.
  await startTrail(ana, group, 'kungsleden');
  await sendChat(ben, group.id, 'Anyone up for the river loop after work today?');

  const page = await openApp({ user: ana });

  await expect(
    page.getByRole('button', { name: /Daily challenge: 4,300 of 6,000/ }),
  ).toBeInViewport();
  await expect(
    page.getByRole('img', { name: /Weekly challenge: 4,300 of 40,000/ }),
  ).toBeInViewport();
  await expect(page.getByText('4th of 6, 28 days left')).toBeInViewport();
  await expect(page.getByText('1,700 steps more today to pass Cleo')).toBeInViewport();
  await expect(page.getByRole('img', { name: "Ben: 151% of today's target" })).toBeInViewport();
  await expect(
    page.getByRole('button', { name: /Lunch Walkers 4th of 6 Ben: Anyone up.*71%/ }),
  ).toBeInViewport();
  await checkScreen(page, 'home-6');
});

test("with a goal, teams and two groups, friends' rings are still above the banner", async ({
  server,
  openApp,
}) => {
  const { ana, ben, users, group } = await createGroupOfSix(server);
  const teams = buildTeams({ Larks: users.slice(0, 3), Owls: users.slice(3) });
  await createSeason(ana, group.id, { type: 'championship', teams });
  await createGroup(ben, [ana], 'Sunday Strollers');
  await ana.call(goalRoutes.setStepGoal, { body: { steps: 7000 } });

  const page = await openApp({
    user: ana,
    deviceState: { healthRecords: buildHealthRecords(500) },
  });
  await page.setViewportSize(SAFE_AREA_SIZE);

  await expect(page.getByText('4,800 of 7,000 steps')).toBeVisible();
  const ring = await page.getByRole('img', { name: /^Ben: 151%/ }).boundingBox();
  const banner = await page.getByRole('complementary').boundingBox();
  expect(ring!.y + ring!.height).toBeLessThan(banner!.y);
  await checkScreen(page, 'home-goal-teams');
});

test('the rank opens its leaderboard', async ({ server, openApp }) => {
  const page = await openApp({ user: (await createGroupOfSix(server)).ana });

  await page.getByText('4th of 6, 5 days left').click();

  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
});

test("a friend's walk changes the rank and their ring", async ({ server, openApp }) => {
  const { ana, dev } = await createGroupOfSix(server);
  const page = await openApp({ user: ana });
  await expect(page.getByText('4th of 6, 5 days left')).toBeVisible();

  await submitWalk(dev, { steps: 3500, start: '2026-03-04T08:00:00Z' });

  await expect(page.getByText('5th of 6, 5 days left')).toBeVisible();
  await expect(page.getByRole('img', { name: "Dev: 100% of today's target" })).toBeVisible();
});

test("a group's row follows a new message and its deletion", async ({ server, openApp }) => {
  const { ana, ben, cleo, group } = await createGroupOfSix(server);
  await sendChat(cleo, group.id, 'Morning');
  const page = await openApp({ user: ana });
  await expect(page.getByText('Cleo: Morning')).toBeVisible();

  const { id } = await sendChat(ben, group.id, 'Wrong chat');
  await expect(page.getByText('Ben: Wrong chat')).toBeVisible();
  await ben.call(feedRoutes.deleteMessage, { params: { id } });

  await expect(page.getByText('Cleo: Morning')).toBeVisible();
});

test('a block removes the member from Home', async ({ server, openApp }) => {
  const { ana, cleo, group } = await createGroupOfSix(server);
  await sendChat(cleo, group.id, 'Morning');
  const page = await openApp({ user: ana });
  await expect(page.getByText('Cleo')).toHaveCount(3);

  await ana.call(safetyRoutes.blockUser, { params: { userId: cleo.id } });

  await expect(page.getByText('to pass the next person')).toBeVisible();
  await expect(page.getByText('Cleo')).toHaveCount(0);
});

test('offline past midnight, a restart keeps the rank and empties the rings', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: (await createGroupOfSix(server)).ana });
  await page.waitForFunction(() => Object.values(sessionStorage).join().includes('"standing"'));
  await setDeviceState(page, 'airplaneMode', true);
  await setBrowserTime(server, [page], '2026-03-05T07:00:00Z');

  await page.reload();

  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await expect(page.getByText('4th of 6, 4 days left')).toBeVisible();
  await expect(page.getByRole('button', { name: /Daily challenge: 0 of 6,000/ })).toBeVisible();
  await expect(page.getByRole('img', { name: "Ben: 0% of today's target" })).toBeVisible();
  await checkScreen(page, 'home-offline');
});

test('a group of one shows points and an invitation instead of a rank', async ({
  server,
  openApp,
}) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  await submitWalk(ana, { steps: 3200 });

  const page = await openApp({ user: ana });

  await expect(page.getByText('3 points, 5 days left')).toBeVisible();
  await expect(page.getByRole('button', { name: /Invite/ })).toBeVisible();
  await checkScreen(page, 'home-1');
});

test('in a group of 50, the strip leads to everyone', async ({ server, openApp }) => {
  const { ana, ben } = await createGroupOfSix(server);
  const walkers = [];
  for (let index = 1; index <= 48; index += 1)
    walkers.push(await createUser(server, `Walker ${index}`));
  const group = await createGroup(
    ben,
    [ana, ...walkers],
    'The Thursday Evening Hill Walking Circle',
  );
  await Promise.all(
    walkers.slice(0, 24).map((user, index) => submitWalk(user, { steps: 3000 + 400 * index })),
  );
  const page = await openApp({ user: ana });
  await page.getByRole('button', { name: /Switch group/ }).click();
  await page.getByRole('radio', { name: group.name }).click();
  await expect(page.getByText('21st of 50, 5 days left')).toBeVisible();
  await expect(page.getByRole('img', { name: /: \d+% of today's target/ })).toHaveCount(10);
  await checkScreen(page, 'home-50', { height: 1300 });

  await page.getByRole('button', { name: 'Everyone' }).click();

  await expect(page.getByText('Walker 48')).toBeVisible();
});

for (const [label, path] of [
  ['Create a group', '/create-group'],
  ['Join with code', '/join-group'],
]) {
  test(`with a group, "${label}" is under the plus button`, async ({ server, openApp }) => {
    const ana = await createUser(server, 'Ana');
    await createGroup(ana);
    const page = await openApp({ user: ana });

    await page.getByRole('button', { name: 'Add a group' }).click();
    await clickInSheet(page, label);

    await expect(page).toHaveURL(path);
  });
}

test('large text keeps the rank and the group row inside a narrow screen', async ({
  server,
  openApp,
}) => {
  const { ana, ben, group } = await createGroupOfSix(server);
  await sendChat(ben, group.id, 'Anyone up for the river loop after work today?');
  const page = await openApp({ user: ana });
  await page.setViewportSize({ width: 320, height: 1600 });
  const texts = page.getByRole('button', { name: /4th of 6/ }).getByText(/\w/);
  await expect(page.getByText(/^Ben: Anyone/)).toBeVisible();

  // The web build has no system text size.
  await texts.evaluateAll((elements) => elements.forEach(({ style }) => (style.zoom = '1.6')));

  for (const text of await texts.all()) await expect(text).toBeInViewport({ ratio: 0.99 });
  await checkScreen(page, 'home-large-text', { height: 1300 });
});
