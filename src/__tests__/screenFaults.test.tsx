import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import { MINUTE_MS } from '@wayfellow/core/dates';
import { english } from '@/locales/en/index';
import { createSeasonsQuery } from '@/queries/seasons';
import { addExampleReads } from '../../test/fake/exampleReads';
import { buildExample, EXAMPLE_ID } from '../../test/support/buildExample';
import {
  createFakeGroup,
  mountScreens,
  renderApp,
  runAndSettle,
} from '../../test/support/renderApp';
import { createSeason } from '../../test/support/testSeasons';

const CRASH_TITLE = english.common.crash.title;

async function setUpGroup() {
  const fixture = await createFakeGroup();
  addExampleReads(fixture.server);
  return fixture;
}

test.each([
  ['/', 'Your groups'],
  ['/group/ID/trail', english.errors.codes.unsupported_response],
])('with an unknown trail, %s shows "%s" and no picker', async (path, expectedText) => {
  const { server, ana, group } = await setUpGroup();
  const state = buildExample(motivationRoutes.getTrail.response).value;
  server.addRoute(motivationRoutes.getTrail, () => ({
    ...state,
    trail: { ...state.trail, trailKey: 'te_araroa' },
  }));

  await renderApp(ana, path.replace('ID', group.id));

  expect(await screen.findByText(expectedText)).toBeTruthy();
  expect(screen.queryByText(/^Pick a real walk|Kungsleden/)).toBeNull();
});

test('an unknown badge is skipped', async () => {
  const { server, ana } = await setUpGroup();
  const [badge] = buildExample(motivationRoutes.listBadges.response).value.badges;
  server.addRoute(motivationRoutes.listBadges, () => ({
    badges: [{ ...badge, key: 'night_owl' }, badge],
  }));

  await renderApp(ana, '/profile');

  expect(await screen.findByText('1 of 1 earned')).toBeTruthy();
});

test('an unknown season type is skipped', async () => {
  const { server, ana, group } = await setUpGroup();
  const season = await createSeason(ana, group.id, { type: 'championship' });
  server.addRoute(seasonRoutes.listSeasons, () => ({
    seasons: [{ ...season, id: EXAMPLE_ID, type: 'relay' }, season],
  }));

  await renderApp(ana, '/season');

  expect(await screen.findAllByText('Week 1 of 4')).toHaveLength(1);
});

test('a cached value that crashes a tab is contained, and refetched on Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { ana, group } = await setUpGroup();
  const season = await createSeason(ana, group.id, { type: 'championship' });
  const { runtime } = await renderApp(ana, '/season');
  const account = runtime.client.store.getState().account!;

  await runAndSettle(() =>
    account.queryClient.setQueryData(createSeasonsQuery(account, group.id).queryKey, [
      { ...season, type: 'relay' },
    ]),
  );
  expect(screen.getByText(CRASH_TITLE)).toBeTruthy();
  expect(screen.getByRole('tab', { name: /Profile/ })).toBeTruthy();

  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
  expect(await screen.findByText('Week 1 of 4')).toBeTruthy();
});

test('storage that cannot be read offers a retry instead of the splash screen', async () => {
  const { ana } = await setUpGroup();
  jest
    .spyOn(ana.services.secrets, 'getItem')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await renderApp(ana, '/');

  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));

  expect(await screen.findByText('Your groups')).toBeTruthy();
});

test('a live session keeps counting while React is unmounted', async () => {
  const { server, ana } = await setUpGroup();
  const { runtime, unmount } = await renderApp(ana, '/live-session');
  await runAndSettle(() =>
    fireEvent.press(screen.getByRole('button', { name: english.liveSession.ready.start })),
  );

  unmount();
  server.clock.setTime(server.clock.now() + MINUTE_MS);
  ana.sensors.watchers.steps!({ at: server.clock.now(), steps: 107 });
  await mountScreens(runtime, '/live-session');

  expect(screen.getByText('107')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeTruthy();
});
