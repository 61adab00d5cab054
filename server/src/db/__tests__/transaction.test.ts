import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createUser } from '../../../../test/support/testUsers';
import { runTransaction } from '../transaction';

test('events and jobs follow the commit', async ({ server: { context } }) => {
  const publishSpy = vi.spyOn(context.events, 'publish');
  const addJobSpy = vi.spyOn(context.jobs, 'add');
  const groupId = randomUUID();

  await runTransaction(context, {}, async ({ publish, addJob }) => {
    publish('group.changed', { groupId });
    addJob('build_export', groupId);
    expect(publishSpy).not.toHaveBeenCalled();
    expect(addJobSpy).not.toHaveBeenCalled();
  });

  expect(publishSpy).toHaveBeenCalledWith('group.changed', { groupId });
  expect(addJobSpy).toHaveBeenCalledWith('build_export', groupId);
});

test('a rolled-back transaction publishes nothing', async ({ server: { context } }) => {
  const publishSpy = vi.spyOn(context.events, 'publish');

  const transaction = runTransaction(context, {}, async ({ publish }) => {
    publish('group.changed', { groupId: randomUUID() });
    throw new Error('Statement failed');
  });

  await expect(transaction).rejects.toThrow('Statement failed');
  expect(publishSpy).not.toHaveBeenCalled();
});

test('locks that are requested in opposite orders do not deadlock', async ({ server }) => {
  const userIds = [(await createUser(server, 'Ana')).id, (await createUser(server, 'Ben')).id];
  const groupIds = [randomUUID(), randomUUID()];
  const requests = [
    { userIds },
    { userIds: userIds.toReversed() },
    { groupIds },
    { groupIds: groupIds.toReversed() },
  ];

  const results = await Promise.allSettled(
    Array.from({ length: 40 }, (_, index) =>
      runTransaction(server.context, requests[index % 4]!, async () => undefined),
    ),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test.for([
  { isBulk: false, expected: '10s' },
  { isBulk: true, expected: '50s' },
])(
  'the statement timeout is $expected when isBulk is $isBulk',
  async ({ isBulk, expected }, { server }) => {
    const { rows } = await runTransaction(server.context, { isBulk }, ({ db }) =>
      db.execute('show statement_timeout'),
    );

    expect(rows).toEqual([{ statement_timeout: expected }]);
  },
);

test.for(['userIds', 'groupIds'])(
  'a value in %s is never read as SQL',
  async (name, { server }) => {
    const locks = { [name]: [`${randomUUID()}'; commit; --`] };

    await expect(runTransaction(server.context, locks, async () => undefined)).rejects.toThrow(
      'invalid input syntax for type uuid',
    );
  },
);

test('an unknown actor is rejected', async ({ server }) => {
  const transaction = runTransaction(
    server.context,
    { actorId: randomUUID() },
    async () => undefined,
  );

  await expect(transaction).rejects.toMatchObject({ statusCode: 401 });
});
