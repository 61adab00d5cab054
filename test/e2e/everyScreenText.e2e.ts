import { expect, type Locator, type Page } from '@playwright/test';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { LANGUAGES } from '@wayfellow/core/languages';
import { PSEUDO_LOCALE } from '../../dev/pseudoLocale';
import { setBrowserTime, test } from '../support/browserTest';
import { buildHealthRecords } from '../support/challengePage';
import { checkText, loadStrings } from '../support/checkText';
import { flattenStrings } from '../support/compareCatalogs';
import { listRoutePaths } from '../support/routePaths';
import { FINAL_TIME } from '../support/testFinale';
import { setStepGoal } from '../support/testGoals';
import { createGroup } from '../support/testGroups';
import { sendChat } from '../support/testMessages';
import { sendCheer, startTrail } from '../support/testMotivation';
import { buildTeams, createSeason, saveWeighIn, setGoal } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { insertStepHistory, repeatSteps } from '../support/testStepHistory';
import { createUser } from '../support/testUsers';

/** For each route, the key of a text that it shows once its data has loaded. */
const LOADED_TEXT_KEYS: Record<string, string> = {
  '/': 'groups.yourGroups',
  '/+not-found': 'common.notFound.title',
  '/badges': 'motivation.badges.note',
  '/blocked': 'safety.blocked.unblock',
  '/challenges': 'challenges.points.total',
  '/create-group': 'groups.create.submit',
  '/export': 'profile.export.request',
  '/group/[groupId]': 'feed.today',
  '/group/[groupId]?tab=leaderboard': 'common.you',
  '/group/[groupId]?tab=members': 'groups.members.owner',
  '/group/[groupId]/choose-trail': 'motivation.picker.rounded',
  '/group/[groupId]/invite': 'groups.invite.share',
  '/group/[groupId]/most-improved': 'motivation.improved.listTitle',
  '/group/[groupId]/progress': 'progress.friends.title',
  '/group/[groupId]/recap': 'motivation.recap.ownWeek',
  '/group/[groupId]/receipt/[date]': 'challenges.receipt.sourcesTitle',
  '/group/[groupId]/reports': 'safety.review.actions.dismiss',
  '/group/[groupId]/settings': 'groups.settings.leave',
  '/group/[groupId]/trail': 'motivation.trail.shares',
  '/invite/[code]': 'groups.visibility.title',
  '/join-group': 'groups.join.codeLabel',
  '/journey/[seasonId]': 'weight.points.title',
  '/journeys': 'weight.list.note',
  '/live-session': 'liveSession.ready.start',
  '/my-goal': 'goals.sheet.change',
  '/my-weight': 'weight.history.trendWeight',
  '/profile': 'motivation.badges.open',
  '/season': 'seasons.hero.points',
  '/seasons/[seasonId]': 'seasons.standings.title',
  '/step-sources': 'trackers.chooseTitle',
  '/welcome': 'onboarding.welcome.signIn',
  '/welcome/code?email=ana@example.com': 'onboarding.code.title',
  '/welcome/email': 'onboarding.email.title',
};

const MESSAGE = 'Καλημέρα!';

/**
 * For each route, sequences of buttons to press. Each press shows a sheet, which is checked.
 * A button is given by the key of its label, or by what a member typed.
 */
const SHEET_BUTTONS: Record<string, string[][]> = {
  '/': [['groups.addAction']],
  '/group/[groupId]': [['feed.post.title'], [MESSAGE, 'feed.menu.report']],
  '/group/[groupId]?tab=leaderboard': [['Νίκος']],
  '/group/[groupId]?tab=members': [['groups.members.options', 'groups.members.transfer']],
  '/group/[groupId]/settings': [['groups.targets.change'], ['groups.settings.leave']],
  '/journey/[seasonId]': [['weight.weighIns.editToday'], ['weight.settings.leave']],
  '/my-goal': [['goals.sheet.change'], ['goals.away.title']],
  '/profile': [['profile.signOut.action'], ['profile.deletion.action']],
  '/season': [
    ['seasons.create.action', 'teams.option.label', 'common.actions.done', 'seasons.create.review'],
  ],
};
const FINALE_BUTTONS = [['finale.share.result'], ['seasons.rematch.label']];

/** Three weeks into a championship and a journey. The owner sees something on every screen. */
async function createActiveGroup(server: TestServer, { hasTeams = false } = {}) {
  const owner = await createUser(server, 'Άννα', { email: 'ana@example.com' });
  const friend = await createUser(server, 'Νίκος', { email: 'nikos@example.com' });
  const blockedUser = await createUser(server, 'Ζωή', { email: 'zoe@example.com' });
  const group = await createGroup(owner, [friend, blockedUser], 'Παρέα');
  const groupId = group.id;
  await startTrail(owner, group, 'camino_frances');
  const teams = hasTeams
    ? buildTeams({ Αλεπούδες: [owner], Γλαύκες: [friend, blockedUser] })
    : undefined;
  const championship = await createSeason(owner, groupId, { type: 'championship', teams });
  const journey = await createSeason(owner, groupId, { type: 'weight_journey' });
  await setStepGoal(owner, 5000);
  await setGoal(owner, journey.id);
  await saveWeighIn(owner, journey.id, 82);
  for (const { id: userId } of [owner, friend]) {
    const history = [...repeatSteps(8000, 12), ...repeatSteps(12_500, 8)];
    await insertStepHistory(server, { groupId, userId }, '2026-03-04', history);
  }

  await server.setTime('2026-03-24T12:00:00Z');
  await saveWeighIn(owner, journey.id, 81.4);
  await owner.call(groupRoutes.extendInvite, { params: { id: groupId } });
  await sendCheer(friend, group, owner);
  const { id: messageId } = await sendChat(friend, groupId, MESSAGE);
  await blockedUser.call(safetyRoutes.createReport, {
    body: { groupId, targetUserId: friend.id, messageId, reason: 'spam' },
  });
  await owner.call(safetyRoutes.blockUser, { params: { userId: blockedUser.id } });

  function getPath(routePath: string) {
    const params: Record<string, string> = {
      groupId,
      seasonId: routePath.startsWith('/journey') ? journey.id : championship.id,
      date: '2026-03-24',
      code: group.inviteCode!,
    };
    return routePath.replace(/\[(\w+)\]/g, (_match, name) => params[name]!);
  }
  return { owner, getPath };
}

function getScreenName(routePath: string) {
  const words = routePath.replace(/\[\w+\]/g, '').match(/\w+/g);
  return words?.join('-') ?? 'home';
}

/** `label` is matched up to its first placeholder. A leaderboard row is a group. */
function pressButton(scope: Page | Locator, label: string) {
  const name = label.split('{{')[0];
  const row = scope.getByRole('group', { name: `${name},` });
  return row.or(scope.getByRole('button', { name })).first().click();
}

test('every route is in the table', () => {
  const routePaths = Object.keys(LOADED_TEXT_KEYS).map((path) => path.split('?')[0]);

  expect(new Set(routePaths)).toEqual(new Set(listRoutePaths()));
});

for (const locale of [PSEUDO_LOCALE, ...LANGUAGES]) {
  test(`every screen is translated and fits @${locale}`, async ({ server, openApp }) => {
    test.slow();
    const textsByKey = new Map(flattenStrings(await loadStrings(locale)));
    const { owner, getPath } = await createActiveGroup(server);
    const healthRecords = buildHealthRecords(4200, {
      source: 'Ρολόι',
      start: '2026-03-24T08:00:00Z',
    });
    const memberPage = await openApp({ user: owner, locale, deviceState: { healthRecords } });
    const signedOutPage = await openApp({ locale });

    for (const [routePath, key] of Object.entries(LOADED_TEXT_KEYS)) {
      const page = routePath.startsWith('/welcome') ? signedOutPage : memberPage;
      await page.goto(getPath(routePath));
      const loadedText = page.getByText(textsByKey.get(key)!).filter({ visible: true }).first();
      await expect.soft(loadedText, routePath).toBeVisible();
      await checkText(page, getScreenName(routePath));
    }
  });
}

// The pseudo-language is longer than the real ones, which are opened only to be looked at.
for (const locale of [PSEUDO_LOCALE, ...(process.env.SCREENSHOTS ? LANGUAGES : [])]) {
  test(`sheets, a team race and its finale are translated and fit @${locale}`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const strings = await loadStrings(locale);
    const textsByKey = new Map(flattenStrings(strings));
    const { owner, getPath } = await createActiveGroup(server, { hasTeams: true });
    const seasonPath = getPath('/seasons/[seasonId]');
    const page = await openApp({ user: owner, locale, path: seasonPath });
    const sheet = page.getByRole('dialog');

    async function checkSheets(sequences: string[][]) {
      for (const buttons of sequences) {
        await page.keyboard.press('Escape');
        await expect(sheet).toBeHidden();
        for (const [index, button] of buttons.entries()) {
          await pressButton(index === 0 ? page : sheet, textsByKey.get(button) ?? button);
          await expect(sheet, button).toBeVisible();
          await checkText(page, `sheet-${button}`);
        }
      }
    }

    await expect(page.getByText(strings.teams.rule)).toBeVisible();
    await checkText(page, 'team-race');
    for (const [routePath, sequences] of Object.entries(SHEET_BUTTONS)) {
      await page.goto(getPath(routePath));
      await checkSheets(sequences);
    }

    await setBrowserTime(server, [page], FINAL_TIME);
    await page.goto(seasonPath);
    await expect(page.getByText(strings.finale.awards.title)).toBeVisible();
    await checkText(page, 'finale');
    await checkSheets(FINALE_BUTTONS);
  });
}
