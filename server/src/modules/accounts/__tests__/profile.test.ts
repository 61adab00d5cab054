import { expect, vi } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { createUser } from '../../../../../test/support/testUsers';

test('a name is trimmed and counted in code points', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const setName = (displayName: string) => ana.request('PATCH', '/me', { displayName });

  expect((await setName(` ${'🌲'.repeat(30)} `)).body.displayName).toBe('🌲'.repeat(30));
  for (const invalidName of ['🌲'.repeat(31), ' A ', 'An\0a'])
    expect((await setName(invalidName)).status).toBe(422);
});

test("a new name is announced to the member's groups", async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  const publish = vi.spyOn(server.context.events, 'publish');

  await ana.request('PATCH', '/me', { displayName: 'Anastasia' });

  expect(publish).toHaveBeenCalledWith('group.changed', { groupId: group.id });
});

test.for(['Deleted member', ' deleted  MEMBER.', 'Deleted\u200D member', 'Ｄeleted member'])(
  'the name %j is reserved',
  async (displayName, { server }) => {
    const ana = await createUser(server, 'Ana');

    const { body } = await ana.request('PATCH', '/me', { displayName });

    expect(body.error.params.reason).toBe('name_reserved');
  },
);
