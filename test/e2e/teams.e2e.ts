import { expect, type Page } from '@playwright/test';
import { setBrowserTime, setDeviceState, test } from '../support/browserTest';
import { checkScreen } from '../support/checkScreen';
import { buildTeams, createSeason, getLineups } from '../support/testSeasons';
import { LONG_NAME } from '../support/testMotivation';
import type { TestServer } from '../support/testServer';
import { createGroupWithAverages } from '../support/testTeams';
import { submitWalk } from '../support/testWalks';

const FINAL_TIME = '2026-04-05T13:00:00Z';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getDraftTeam(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('group', { name: `Team: ${name}`, exact: true });
}

/** The Hares have 5 / 3 points, and the Tortoises (4 + 4) / 3. */
async function createTeamRace(server: TestServer) {
  const { group, members, addTwoDays } = await createGroupWithAverages(server, 6);
  const [ana, , , dev, elif] = members;
  const teams = buildTeams({ Hares: members.slice(0, 3), Tortoises: members.slice(3) });
  const season = await createSeason(ana, group.id, { type: 'championship', name: 'Spring', teams });
  await submitWalk(ana, { steps: 5000 });
  await submitWalk(dev, { steps: 4000 });
  await submitWalk(elif, { steps: 4000 });
  return { ana, dev, group, addTwoDays, path: `/seasons/${season.id}` };
}

test('the owner balances and names teams, and everyone follows the race', async ({
  server,
  openApp,
}) => {
  const { group, members } = await createGroupWithAverages(server, 6);
  const [ana, ben, , dev] = members;
  const page = await openApp({ user: ana, path: '/season' });
  await getButton(page, 'Start a season').click();
  await checkScreen(page, 'teams-option');
  await getButton(page, /Teams \(optional\)/).click();

  await getButton(page, /^Move Ben to /).click();
  await expect(page.getByText('Team averages are 3,000 steps apart.')).toBeVisible();
  await getButton(page, 'Balance').click();
  await expect(page.getByText('Team averages are even.')).toBeVisible();
  await page.getByLabel('Name of team 1').fill(' foxes');
  await getButton(page, 'Done').click();
  await expect(page.getByText('Another team already has this name.')).toBeVisible();
  await page.getByLabel('Name of team 1').fill('Early Birds');
  await expect(page.getByText('Another team already has this name.')).toHaveCount(0);
  await getButton(page, /^Colour of team 2/).click();
  await checkScreen(page, 'teams-editor-6', { height: 1250 });
  await page.getByRole('radio', { name: 'Green leaf' }).click();
  await expect(getDraftTeam(page, 'Early Birds')).toContainText(/Ana.*Dev.*Elif/);
  await getButton(page, 'Done').click();
  await getButton(page, 'Review').click();
  await expect(page.getByText('Early Birds · Ferns')).toBeVisible();
  await getButton(page, 'Create season').click();
  await expect(page.getByText('The first points take the lead')).toBeVisible();

  await submitWalk(ana, { steps: 3000 });
  await submitWalk(dev, { steps: 17_000 });
  await submitWalk(ben, { steps: 8000 });

  await expect(page.getByText('Your team leads by 4 points')).toBeVisible();
  await expect(page.getByText("You earned 10% of your team's points.")).toBeVisible();
  await checkScreen(page, 'teams-season', { height: 1100 });
  await getButton(page, /^See all/).click();
  await expect(page.getByRole('group', { name: "Dev: 90% of the team's points" })).toBeVisible();
  await checkScreen(page, 'teams-standings', { height: 1650 });

  const bensPage = await openApp({ user: ben });
  await expect(bensPage.getByText('Your team is 4 points from the lead')).toBeVisible();
  await checkScreen(bensPage, 'teams-home');
  await bensPage.goto(`/group/${group.id}?tab=leaderboard`);
  await expect(bensPage.getByRole('group', { name: /Dev.*Team: Early Birds/ })).toBeVisible();
  await checkScreen(bensPage, 'teams-leaderboard');
});

test('50 members go into six teams, which are fixed after the first day', async ({
  server,
  openApp,
}) => {
  const { group, members } = await createGroupWithAverages(server, 50);
  const season = await createSeason(members[0], group.id, { type: 'championship' });
  const page = await openApp({ user: members[0], path: `/seasons/${season.id}` });
  await getButton(page, 'Add teams').click();
  for (let count = 2; count < 6; count += 1) await getButton(page, 'One team more').click();
  await expect(getButton(page, 'One team more')).toBeDisabled();
  await page.getByLabel('Name of team 2').fill('Wandering Woolly Mammoth');
  await checkScreen(page, 'teams-editor-50', { height: 1500 });

  const rivers = getDraftTeam(page, 'Rivers');
  await rivers.getByRole('button', { name: /^9 members/ }).click();
  await rivers
    .getByRole('button', { name: /^Move / })
    .first()
    .click();
  await checkScreen(page, 'teams-editor-move', { height: 1100 });
  await rivers.getByRole('button', { name: / to Owls$/ }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit teams')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const lineups = Object.values(await getLineups(members[0], season.id));
  expect(lineups.map((names) => names.length)).toEqual([8, 9, 8, 8, 8, 9]);
  await checkScreen(page, 'teams-standings-50', { height: 1300 });
  await setBrowserTime(server, [page], '2026-03-07T00:05:00Z');
  await page.reload();
  await expect(getButton(page, 'Change length')).toBeVisible();
  await expect(getButton(page, 'Edit teams')).toHaveCount(0);
});

test('a save that fails keeps the edited teams for another try', async ({ server, openApp }) => {
  const { ana, path } = await createTeamRace(server);
  const page = await openApp({ user: ana, path });
  await getButton(page, 'Edit teams').click();
  await getButton(page, /^Move Ana to Tortoises/).click();
  await setDeviceState(page, 'airplaneMode', true);

  await getButton(page, 'Save').click();
  await expect(page.getByText(/This needs a connection/)).toBeVisible();
  await setDeviceState(page, 'airplaneMode', false);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('group', { name: /Tortoises, 3 points, Your team/ })).toBeVisible();
});

test('the winning team leads the finale, its picture and its highlight', async ({
  server,
  openApp,
}) => {
  const { dev, group, path } = await createTeamRace(server);
  await server.setTime(FINAL_TIME);

  const page = await openApp({ user: dev, path });

  await expect(page.getByRole('heading', { name: 'Your team won!' })).toBeVisible();
  await expect(page.getByText('Most points: Ana')).toBeVisible();
  await checkScreen(page, 'teams-finale', { height: 1500 });
  await getButton(page, 'Share the result').click();
  await expect(page.getByRole('group', { name: 'Preview of the picture' })).toContainText(
    /Winning team.*3 points.*Tortoises/,
  );
  await checkScreen(page, 'teams-share');
  await page.goto(`/group/${group.id}?tab=feed`);
  await expect(
    page.getByText('Tortoises won Spring, and Ana earned the most points'),
  ).toBeVisible();
});

const REMATCH_LINEUPS = {
  'Same teams': [
    ['Ana', 'Ben', 'Cleo'],
    ['Dev', 'Elif', LONG_NAME],
  ],
  'New balance': [
    ['Ana', 'Dev', 'Elif'],
    ['Ben', 'Cleo', LONG_NAME],
  ],
};

for (const [choice, expectedLineups] of Object.entries(REMATCH_LINEUPS)) {
  test(`a rematch offers "${choice}"`, async ({ server, openApp }) => {
    const { ana, group, path, addTwoDays } = await createTeamRace(server);
    await addTwoDays('2026-04-03');
    await server.setTime(FINAL_TIME);
    const page = await openApp({ user: ana, path });

    await getButton(page, /^Rematch/).click();
    await checkScreen(page, 'teams-rematch');
    await page.getByRole('button', { name: choice }).click();
    await getButton(page, 'Start rematch').click();

    await expect(page.getByText('Group Championship starts on 6 Apr')).toBeVisible();
    const { seasons } = (await ana.request('GET', `/groups/${group.id}/seasons`)).body;
    expect(Object.values(await getLineups(ana, seasons[0].id)).sort()).toEqual(expectedLineups);
  });
}
