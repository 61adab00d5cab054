import { describe, expect, onTestFinished, test } from 'vitest';
import { createFakeServer } from '../../../test/fake/fakeServer';
import { ALL_ROUTES } from '../../../test/support/allRoutes';
import { createGroup } from '../../../test/support/testGroups';
import { listBodies } from '../../../test/support/testMessages';
import { createTestPhone } from '../../../test/support/testPhone';

const PROXY_RESPONSES = [
  { name: 'an HTML page', status: 200, data: '<html>Sign in to the hotel Wi-Fi</html>' },
  { name: 'foreign JSON', status: 200, data: { portal: true } },
  { name: 'an empty body', status: 200, data: '' },
];

async function setUpProxy(response: { status: number; data: unknown }) {
  const phone = await createTestPhone(createFakeServer(), 'Ana');
  const group = await createGroup(phone);
  const account = await phone.launchApp();
  onTestFinished(account.stop);
  phone.setInterceptor(async (config) => ({ ...response, config, headers: {}, statusText: 'OK' }));
  return { phone, account, group };
}

describe.each(PROXY_RESPONSES)('a proxy that answers with $name', (response) => {
  test('leaves a queued message pending until the server answers', async () => {
    const { phone, account, group } = await setUpProxy(response);

    await account.queue.enqueue('message', {
      groupId: group.id,
      kind: 'chat',
      body: 'Hello',
      photo: null,
    });
    await account.queue.flush();
    expect(account.queue.store.getState().writes).toMatchObject([{ failure: null }]);

    phone.setInterceptor(undefined);
    await account.queue.flush();
    expect(await listBodies(phone, group.id)).toEqual(['Hello']);
  });

  test('does not replace the stored user', async () => {
    const { account } = await setUpProxy(response);

    await expect(account.profile.reload()).rejects.toMatchObject({ code: 'network' });

    expect(account.profile.store.getState().displayName).toBe('Ana');
  });

  test('is a network fault on every route', async () => {
    const { account } = await setUpProxy(response);

    for (const route of ALL_ROUTES) {
      await expect(account.api.call(route), route.path).rejects.toMatchObject({ code: 'network' });
    }
  });
});
