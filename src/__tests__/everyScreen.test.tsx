import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { english } from '@/locales/en/index';
import { createFakeGroup, renderApp, runAndSettle } from '../../test/support/renderApp';
import { listRoutePaths } from '../../test/support/routePaths';
import { EXPECTED_TEXTS, setUpScreen } from './screenTable';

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

test('every route file has an expected text', () => {
  expect(new Set(Object.keys(EXPECTED_TEXTS).map((path) => path.split('?')[0]))).toEqual(
    new Set(listRoutePaths()),
  );
});

test.each(Object.entries(EXPECTED_TEXTS))('%s mounts', async (routePath, expectedText) => {
  const { phone, getPath } = await setUpScreen(routePath);

  await renderApp(phone, getPath());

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
  await ana.services.storage.removeItem(`account.${ana.id}.healthSettings`);
  const { runtime } = await renderApp(ana, '/');

  await runAndSettle(() => ana.signIn(runtime.client));

  expect(await screen.findByText(english.onboarding.health.title)).toBeTruthy();
});
