import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { router } from 'expo-router';
import { getPendingInvite } from '@/client/pendingInvite';
import { english } from '@/locales/en/index';
import { rejectRequest } from '../../test/fake/fakeState';
import { createFakeGroup, renderApp, runAndSettle, tapButton } from '../../test/support/renderApp';
import { dropResponse } from '../../test/support/testPhone';
import { createSeason } from '../../test/support/testSeasons';

describe('Create group', () => {
  async function submitName(name: string) {
    fireEvent.changeText(screen.getByLabelText(english.groups.nameLabel), name);
    await tapButton('Create group');
  }

  async function openForm() {
    const { ben } = await createFakeGroup();
    await renderApp(ben, '/');
    await runAndSettle(() => router.navigate('/create-group'));
    return ben;
  }

  test('waits for a slow save instead of offering to discard it', async () => {
    (await openForm()).interceptOnce('/groups', () => new Promise(() => {}));
    await submitName('Ramblers');

    await tapButton('Back');

    expect(screen.getByText(english.common.discard.saving)).toBeOnTheScreen();
  });

  test('does not call a save without a response unsaved', async () => {
    (await openForm()).interceptOnce('/groups', dropResponse);
    await submitName('Ramblers');

    await tapButton('Back');

    expect(screen.getByText(english.common.discard.unconfirmed)).toBeOnTheScreen();
  });
});

describe('a restart', () => {
  test('returns to the code screen while the mail is awaited', async () => {
    const { ana } = await createFakeGroup();
    const { client } = (await renderApp(ana, '/')).runtime;
    await runAndSettle(client.signOut);
    await runAndSettle(() => client.requestCode('ana@example.com'));

    await renderApp(ana, '/');

    expect(screen.getByText(/ana@example\.com/)).toBeOnTheScreen();
  });

  test('returns to a filled-in Join screen', async () => {
    const { ben, group } = await createFakeGroup();
    await renderApp(ben, `/invite/${group.inviteCode}`);
    await runAndSettle();

    await renderApp(ben, '/');

    expect(screen.getByDisplayValue(group.inviteCode!)).toBeOnTheScreen();
  });

  test('does not return to a Join screen that was left', async () => {
    const { ben, group } = await createFakeGroup();
    await renderApp(ben, `/invite/${group.inviteCode}`);
    await runAndSettle();
    await tapButton('Back');

    await renderApp(ben, '/');

    expect(screen.queryByDisplayValue(group.inviteCode!)).toBeNull();
  });
});

test('signing out forgets a pending invite', async () => {
  const { ben, group } = await createFakeGroup();
  const { runtime } = await renderApp(ben, `/join-group?code=${group.inviteCode}`);

  await runAndSettle(runtime.client.signOut);

  expect(await getPendingInvite(ben.services.storage).read()).toBeUndefined();
});

test('a phone that was signed out from elsewhere says why, also after a restart', async () => {
  const { server, ana } = await createFakeGroup();
  server.state.userIdByToken.clear();
  server.addRoute(accountRoutes.refreshSession, () => rejectRequest(401, 'unauthorized'));
  await renderApp(ana, '/');

  await renderApp(ana, '/');

  expect(screen.getByText(english.onboarding.welcome.signedOut.revoked)).toBeOnTheScreen();
});

describe("a season's open screen", () => {
  async function openSeason() {
    const setup = await createFakeGroup();
    const season = await createSeason(setup.ana, setup.group.id, { type: 'championship' });
    await renderApp(setup.ben, `/seasons/${season.id}`);
    await runAndSettle();
    return setup;
  }

  test('says when the season is cancelled', async () => {
    const { server, group } = await openSeason();
    server.state.seasons.clear();

    await runAndSettle(() =>
      server.emitter.sendToRoom(group.id, () => ({
        type: 'group.changed',
        data: { groupId: group.id },
      })),
    );

    expect(screen.getByText(english.common.seasonGone.title)).toBeOnTheScreen();
  });

  test('says when the member is removed', async () => {
    const { ana, ben, group } = await openSeason();

    await runAndSettle(() =>
      ana.call(groupRoutes.removeMember, { params: { id: group.id, userId: ben.id } }),
    );

    expect(screen.getByText(english.groups.gone.title)).toBeOnTheScreen();
  });
});
