import { expect } from '@playwright/test';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { LANGUAGES } from '@wayfellow/core/languages';
import { PSEUDO_LOCALE } from '../../dev/pseudoLocale';
import { test } from '../support/browserTest';
import { buildHealthRecords } from '../support/challengePage';
import { checkText, loadStrings } from '../support/checkText';
import { flattenStrings } from '../support/compareCatalogs';
import { listRoutePaths } from '../support/routePaths';
import { setStepGoal } from '../support/testGoals';
import { createGroup } from '../support/testGroups';
import { sendChat } from '../support/testMessages';
import { sendCheer, startTrail } from '../support/testMotivation';
import { createSeason, saveWeighIn, setGoal } from '../support/testSeasons';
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

/** Three weeks into a championship and a journey. The owner sees something on every screen. */
async function createActiveGroup(server: TestServer) {
  const owner = await createUser(server, 'Άννα', { email: 'ana@example.com' });
  const friend = await createUser(server, 'Νίκος', { email: 'nikos@example.com' });
  const blockedUser = await createUser(server, 'Ζωή', { email: 'zoe@example.com' });
  const group = await createGroup(owner, [friend, blockedUser], 'Παρέα');
  const groupId = group.id;
  await startTrail(owner, group, 'camino_frances');
  const championship = await createSeason(owner, groupId, { type: 'championship' });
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
  const { id: messageId } = await sendChat(friend, groupId, 'Καλημέρα!');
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
      await checkText(
        page,
        routePath
          .replace(/\[\w+\]/g, '')
          .match(/\w+/g)
          ?.join('-') ?? 'home',
      );
    }
  });
}
