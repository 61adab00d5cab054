import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createFakeGroup, renderApp, runAndSettle } from '../../test/support/renderApp';
import { submitWalk } from '../../test/support/testWalks';

test('a verdict completes the challenge on the open Challenges screen', async () => {
  const { ana } = await createFakeGroup();
  await renderApp(ana, '/challenges');
  await screen.findAllByText('Start live session');
  expect(screen.queryByText('Completed')).toBeNull();

  await runAndSettle(() => submitWalk(ana, { steps: 6200 }));

  expect(screen.getByText('Completed')).toBeTruthy();
});

test("a friend's walk updates the open leaderboard", async () => {
  const { ana, ben, group } = await createFakeGroup();
  await renderApp(ana, `/group/${group.id}?tab=leaderboard`);
  await screen.findAllByLabelText(/Ben, 0 points/);

  await runAndSettle(() => submitWalk(ben, { steps: 6200 }));

  expect(screen.getAllByLabelText(/Rank 1: Ben, 16 points/)).not.toHaveLength(0);
});

test('the leaderboard catches up after a dropped socket', async () => {
  const { server, ana, ben, group } = await createFakeGroup();
  await renderApp(ana, `/group/${group.id}?tab=leaderboard`);
  await screen.findAllByLabelText(/Ben, 0 points/);

  server.emitter.sockets[0]!.close();
  await runAndSettle(() => submitWalk(ben, { steps: 6200 }));

  expect(screen.getAllByLabelText(/Rank 1: Ben, 16 points/)).not.toHaveLength(0);
});

test('a removal takes the group off the open Groups screen', async () => {
  const { server, ben, group } = await createFakeGroup();
  await renderApp(ben, '/');
  await screen.findAllByText(group.name);

  server.state.groups.get(group.id)!.joinedAtByUserId.delete(ben.id);
  const frame = { type: 'membership.ended', data: { groupId: group.id } } as const;
  await runAndSettle(() => server.emitter.sendToUser(ben.id, frame));

  expect(screen.queryByText(group.name)).toBeNull();
});
