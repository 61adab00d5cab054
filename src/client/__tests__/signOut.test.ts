import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { HOUR_MS } from '@wayfellow/core/dates';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createPublicApi } from '@/api/api';
import { test } from '../../../test/support/serverTest';
import { createTestPhone } from '../../../test/support/testPhone';
import type { TestServer } from '../../../test/support/testServer';
import { openNodeSocket } from '../../../test/support/testSocket';
import { waitUntil } from '../../../test/support/waitUntil';

const CACHE_KEYS = ['queryCache', 'feedCache.group-1', 'healthSync', 'noticePreferences'];
const LIVE_SESSION_KEYS = ['liveSession', 'liveSession.chunk.0'];
const PHOTO = { fileName: 'photo-1.jpg', width: 800, height: 600 };

/** A signed-in client with a cache, a draft, a live session and a photo post that was rejected. */
async function setUpClient(server: TestServer) {
  const phone = await createTestPhone({ ...server, openSocket: openNodeSocket }, 'Ana');
  const client = await phone.launchClient();
  const account = client.store.getState().account!;
  onTestFinished(account.stop);
  for (const key of [...CACHE_KEYS, ...LIVE_SESSION_KEYS, 'drafts']) {
    await account.storage.setItem(key, '{}');
  }
  await account.queue.enqueue('message', {
    groupId: 'group-1',
    kind: 'post',
    body: 'Hi',
    photo: PHOTO,
  });
  await account.queue.flush();
  return { phone, client, account, removePhoto: vi.spyOn(phone.services.photoFiles, 'remove') };
}

describe('signing out', () => {
  test('erases every stored key except the settings', async ({ server }) => {
    const { phone, client } = await setUpClient(server);

    await client.signOut();

    const keys = await phone.services.storage.getAllKeys();
    expect(keys.map((key) => key.split('.').at(-1))).toEqual([
      'healthSettings',
      'noticePreferences',
    ]);
  });

  test("deletes a queued post's photo", async ({ server }) => {
    const { client, removePhoto } = await setUpClient(server);

    await client.signOut();

    expect(removePhoto).toHaveBeenCalledWith(PHOTO.fileName);
  });

  test('revokes a session whose token has expired', async ({ server }) => {
    const { phone, client, account } = await setUpClient(server);
    await server.setTime(server.clock.now() + 2 * HOUR_MS);
    const succeededMethods: unknown[] = [];
    phone.setInterceptor(async (config, send) => {
      const response = await send(config);
      succeededMethods.push(config.method);
      return response;
    });

    await client.signOut();
    await waitUntil('the revocation has succeeded', () => succeededMethods.includes('delete'));

    const body = account.session.tokens.getState();
    const refresh = createPublicApi(phone.services).call(accountRoutes.refreshSession, { body });
    await expect(refresh).rejects.toMatchObject({ status: 401 });
  });
});

describe('a rejected refresh', () => {
  async function setUpDeletedAccount(server: TestServer) {
    const setup = await setUpClient(server);
    await setup.account.api.call(dataRightsRoutes.deleteMe, { query: {} });
    await expect(setup.account.profile.reload()).rejects.toMatchObject({ status: 401 });
    return setup;
  }

  test('erases everything except unsent data and settings', async ({ server }) => {
    const { account } = await setUpDeletedAccount(server);

    const keys = await account.storage.getAllKeys();

    expect(new Set(keys)).toEqual(
      new Set([
        ...LIVE_SESSION_KEYS,
        'drafts',
        'writeQueue',
        'healthSettings',
        'noticePreferences',
      ]),
    );
  });

  test("keeps a queued post's photo", async ({ server }) => {
    const { removePhoto } = await setUpDeletedAccount(server);

    expect(removePhoto).not.toHaveBeenCalled();
  });

  test('makes storage ignore a throttled cache write', async ({ server }) => {
    const { account } = await setUpDeletedAccount(server);

    await account.storage.setItem('queryCache', '81.4');

    expect(await account.storage.getItem('queryCache')).toBeNull();
  });

  test('lets the interrupted live session be saved', async ({ server }) => {
    const { account } = await setUpDeletedAccount(server);

    await account.storage.setItem('liveSession', 'interrupted');

    expect(await account.storage.getItem('liveSession')).toBe('interrupted');
  });
});
