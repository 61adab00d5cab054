import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '@wayfellow/core/dates';
import { createClient } from '@/client/createClient';
import { createFakeGroup, renderApp, runAndSettle } from '../../test/support/renderApp';
import { createTestPhone, failRequest, type TestPhone } from '../../test/support/testPhone';
import { submitWalk } from '../../test/support/testWalks';

async function fillCache(phone: TestPhone, path: string, expectedText: string) {
  const app = await renderApp(phone, path);
  await screen.findAllByText(expectedText);
  await runAndSettle();
  app.unmount();
}

test('a restart shows cached groups with "last updated" until the server responses', async () => {
  const { ana, group } = await createFakeGroup();
  await fillCache(ana, '/', group.name);
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  ana.setInterceptor((config, send) => release.then(() => send(config)));

  await renderApp(ana, '/');
  await screen.findAllByText(group.name);
  expect(screen.getAllByText(/Last updated/)).not.toHaveLength(0);

  await runAndSettle(releaseRequests);
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test("today's challenge opens from the cache while offline", async () => {
  const { ana } = await createFakeGroup();
  await submitWalk(ana, { steps: 6200 });
  await fillCache(ana, '/challenges', 'Completed');
  ana.setOnline(false);

  await renderApp(ana, '/challenges');

  expect(await screen.findByText('Completed')).toBeTruthy();
});

test('after midnight offline, Challenges has a new day with the running week and streak', async () => {
  const { server, ana } = await createFakeGroup();
  await submitWalk(ana, { steps: 6200 });
  await fillCache(ana, '/challenges', 'Completed');
  ana.setOnline(false);
  server.clock.setTime(server.clock.now() + DAY_MS);

  await renderApp(ana, '/challenges');

  for (const text of ['6,000 steps to go', '33,800 steps to go', '1-day streak'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText('Completed')).toBeNull();
});

test("another account on the same phone sees nothing of the first one's cache", async () => {
  const { server, ana, group } = await createFakeGroup();
  await fillCache(ana, '/', group.name);
  await createTestPhone(server, 'Cleo');
  ana.setForeground(false);
  const otherClient = createClient(ana.services);
  await ana.signIn(otherClient, 'cleo@example.com');
  await otherClient.store.getState().account!.healthSync.requestAccess();
  otherClient.store.getState().account!.stop();
  ana.setOnline(false);

  await renderApp(ana, '/');

  expect(await screen.findByText("You're offline")).toBeTruthy();
  expect(screen.queryByText(group.name)).toBeNull();
});

test('a slow call shows a spinner, then a retry prompt that works', async () => {
  const { ana, group } = await createFakeGroup();
  let timeOutRequests = () => {};
  const timeout = new Promise<void>((resolve) => (timeOutRequests = resolve));
  ana.setInterceptor(() => timeout.then(failRequest));

  await renderApp(ana, '/');
  expect(await screen.findByLabelText('Loading')).toBeTruthy();
  await runAndSettle(timeOutRequests);
  ana.setInterceptor(undefined);
  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));

  expect(screen.getAllByText(group.name)).not.toHaveLength(0);
});
