import { readdirSync } from 'node:fs';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { english } from '@/locales/en/index';
import { addExampleReads } from '../../test/fake/exampleReads';
import { createFakeGroup, renderApp, runAndSettle } from '../../test/support/renderApp';
import { sendChat } from '../../test/support/testMessages';
import { createSeason } from '../../test/support/testSeasons';

/** A text that each route shows once its data has loaded. */
const EXPECTED_TEXTS: Record<string, string | RegExp> = {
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
  '/group/[groupId]/receipt/[date]': 'Example',
  '/group/[groupId]/reports': 'Example',
  '/group/[groupId]/settings': 'Leave group',
  '/group/[groupId]/trail': 'Inca Trail',
  '/invite/[code]': 'Join group',
  '/join-group': 'Join group',
  '/journey/[seasonId]': /80\.0 kg/,
  '/journeys': 'Example',
  '/live-session': 'Start walking',
  '/profile': 'Sign out',
  '/season': 'Group Championship',
  '/seasons/[seasonId]': 'Standings',
  '/welcome': /^Walk together/,
  '/welcome/code?email=ana@example.com': /ana@example\.com/,
  '/welcome/email': 'E-mail address',
};

/** Each screen that follows from the user record instead of from a route. */
const STAGES = [
  {
    stage: 'ageGate',
    changes: { birthDate: null, disclaimerAcceptedAt: null },
    text: english.onboarding.ageGate.title,
  },
  {
    stage: 'disclaimer',
    changes: { disclaimerAcceptedAt: null },
    text: english.onboarding.disclaimer.title,
  },
  { stage: 'name', changes: { hasChosenName: false }, text: english.onboarding.name.title },
  { stage: 'underAge', changes: { status: 'blocked' }, text: english.onboarding.underAge.title },
  { stage: 'suspended', changes: { status: 'suspended' }, text: english.profile.suspended.title },
];

function toRoutePath(fileName: string) {
  return `/${fileName}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/';
}

test('every route file has an expected text', () => {
  const routePaths = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.tsx') && !name.includes('_layout'))
    .map(toRoutePath);

  expect(new Set(Object.keys(EXPECTED_TEXTS).map((path) => path.split('?')[0]))).toEqual(
    new Set(routePaths),
  );
});

test.each(Object.entries(EXPECTED_TEXTS))('%s mounts', async (routePath, expectedText) => {
  const { server, ana, ben, group } = await createFakeGroup();
  addExampleReads(server);
  await sendChat(ben, group.id, 'Morning!');
  const season = await createSeason(ana, group.id, { type: 'championship' });
  if (routePath.startsWith('/welcome')) await ana.services.secrets.removeItem('session.tokens');
  const params = {
    groupId: group.id,
    seasonId: season.id,
    date: season.startDate,
    code: group.inviteCode,
  };

  await renderApp(
    ana,
    routePath.replace(/\[(\w+)\]/g, (_match, name) => params[name]),
  );

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test.each(STAGES)('the $stage screen mounts', async ({ changes, text }) => {
  const { server, ana } = await createFakeGroup();
  Object.assign(server.state.users.get(ana.id)!, changes);

  await renderApp(ana, '/');

  expect(await screen.findByText(text)).toBeTruthy();
});

test('the health permission screen mounts after a sign-in', async () => {
  const { ana } = await createFakeGroup();
  await ana.services.secrets.removeItem('session.tokens');
  ana.services.health.getAccess = async () => 'notRequested';
  const { runtime } = await renderApp(ana, '/');

  await runAndSettle(() => ana.signIn(runtime.client));

  expect(await screen.findByText(english.onboarding.health.title)).toBeTruthy();
});
