import type { Group } from '@wayfellow/core/contracts/groups';
import { test as serverTest } from './serverTest';
import { createGroup } from './testGroups';
import { createUser, type TestUser } from './testUsers';

/** The server test with a group that Ana owns and in which Ben and Cleo are members. */
export const test = serverTest.extend<{
  ana: TestUser;
  ben: TestUser;
  cleo: TestUser;
  group: Group;
}>({
  ana: async ({ server }, provide) => provide(await createUser(server, 'Ana')),
  ben: async ({ server }, provide) => provide(await createUser(server, 'Ben')),
  cleo: async ({ server }, provide) => provide(await createUser(server, 'Cleo')),
  group: async ({ ana, ben, cleo }, provide) => provide(await createGroup(ana, [ben, cleo])),
});
