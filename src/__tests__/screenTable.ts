import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { addExampleReads } from '../../test/fake/exampleReads';
import { buildExample } from '../../test/support/buildExample';
import { createFakeGroup } from '../../test/support/renderApp';
import { setStepGoal } from '../../test/support/testGoals';
import { sendChat } from '../../test/support/testMessages';
import { buildTeams, createSeason } from '../../test/support/testSeasons';

/** A text that each route shows once its data has loaded. */
export const EXPECTED_TEXTS: Record<string, string | RegExp> = {
  '/': 'Your groups',
  '/+not-found': 'This path ends here',
  '/badges': '1 of 1 earned',
  '/step-sources': 'What do you carry or wear?',
  '/blocked': 'Unblock',
  '/challenges': 'Start live session',
  '/create-group': 'Create group',
  '/export': 'Gathering your data',
  '/group/[groupId]': 'Morning!',
  '/group/[groupId]?tab=leaderboard': 'Ben',
  '/group/[groupId]?tab=members': 'Ben',
  '/group/[groupId]/choose-trail': 'Kungsleden',
  '/group/[groupId]/invite': 'Share invite',
  '/group/[groupId]/most-improved': 'Example',
  '/group/[groupId]/progress': 'Example',
  '/group/[groupId]/recap': 'Example',
  '/group/[groupId]/receipt/[date]': 'What counted',
  '/group/[groupId]/reports': 'Example',
  '/group/[groupId]/settings': 'Leave group',
  '/group/[groupId]/trail': 'Inca Trail',
  '/invite/[code]': 'Join group',
  '/join-group': 'Join group',
  '/journey/[seasonId]': /80\.0 kg/,
  '/journeys': 'Example',
  '/live-session': 'Start walking',
  '/my-goal': 'Change my goal',
  '/my-weight': 'Trend weight',
  '/profile': 'Sign out',
  '/season': 'Team race',
  '/seasons/[seasonId]': 'Your team',
  '/welcome': /^Walk together/,
  '/welcome/code?email=ana@example.com': /ana@example\.com/,
  '/welcome/email': 'E-mail address',
};

/** A phone and a fake server on which every screen has something to show. */
export async function setUpScreen(routePath: string) {
  const { server, ana, ben, group } = await createFakeGroup();
  addExampleReads(server);
  await setStepGoal(ana, 3000);
  await sendChat(ben, group.id, 'Morning!');
  const teams = buildTeams({ Foxes: [ana], Owls: [ben] });
  const season = await createSeason(ana, group.id, { type: 'championship', teams });
  const [journey] = buildExample(weightRoutes.listJourneys.response).value.journeys;
  server.addRoute(weightRoutes.listJourneys, () => ({
    journeys: [{ ...journey, seasonId: season.id, endDate: season.endDate }],
  }));
  if (routePath.startsWith('/welcome')) await ana.services.storage.removeItem('session.user');

  function getPath() {
    const params = {
      groupId: group.id,
      seasonId: season.id,
      date: server.state.getToday(),
      code: group.inviteCode,
    };
    return routePath.replace(/\[(\w+)\]/g, (_match, name) => params[name]);
  }
  return { server, phone: ana, group, getPath };
}
