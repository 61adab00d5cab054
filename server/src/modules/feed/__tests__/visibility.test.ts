import { randomUUID } from 'node:crypto';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/feedTest';
import {
  listBodies,
  listMessages,
  sendChat,
  sendReaction,
} from '../../../../../test/support/testMessages';
import type { TestServer } from '../../../../../test/support/testServer';
import { openTestSocket } from '../../../../../test/support/testSocket';
import { sendRequest, type TestUser } from '../../../../../test/support/testUsers';
import { findResourceGroupId } from '../../../access/resourceGroups';
import { runTransaction } from '../../../db/transaction';
import { toApiError } from '../../../plugins/errors';
import { setMessageHidden } from '../messageActions';
import { sendMessage } from '../sendMessage';

function blockUser(blocker: TestUser, blocked: TestUser) {
  return blocker.call(safetyRoutes.blockUser, { params: { userId: blocked.id } });
}

async function moderateMessage({ context, db }: TestServer, messageId: string, hidden: boolean) {
  const groupId = (await findResourceGroupId(db, { collection: 'messages', id: messageId }))!;
  await runTransaction(context, { groupIds: [groupId] }, (tx) =>
    setMessageHidden(tx, { groupId, messageId }, hidden),
  );
}

test("a block removes the other's messages from the blocker's pages only", async ({
  ana,
  ben,
  cleo,
  group,
}) => {
  await sendChat(ben, group.id, 'From Ben');
  await sendChat(cleo, group.id, 'From Cleo');

  await blockUser(ben, cleo);

  expect(await listBodies(ben, group.id)).toEqual(['From Ben']);
  expect(await listBodies(ben, group.id, { since: '2000-01-01T00:00:00Z' })).toEqual(['From Ben']);
  expect(await listBodies(ana, group.id)).toEqual(['From Cleo', 'From Ben']);
  expect(await listBodies(cleo, group.id)).toEqual(['From Cleo', 'From Ben']);
});

test("a block keeps the other's messages off the blocker's open socket", async ({
  ana,
  ben,
  cleo,
  group,
}) => {
  const socket = await openTestSocket(ben, group.id);
  await blockUser(ben, cleo);

  await sendChat(cleo, group.id, 'From Cleo');
  await sendChat(ana, group.id, 'From Ana');

  expect(await socket.waitForEvent('message.new')).toMatchObject({ body: 'From Ana' });
});

test("a block removes the other's reactions over HTTP and the socket", async ({
  ana,
  ben,
  cleo,
  group,
}) => {
  const { id } = await sendChat(ana, group.id, 'Done');
  const [anaSocket, benSocket] = [
    await openTestSocket(ana, group.id),
    await openTestSocket(ben, group.id),
  ];
  await blockUser(ben, cleo);

  await sendReaction(cleo, id, '👍');

  expect((await anaSocket.waitForEvent('reaction.set')).reactions).toHaveLength(1);
  expect((await benSocket.waitForEvent('reaction.set')).reactions).toEqual([]);
  expect((await listMessages(ben, group.id)).messages[0]!.reactions).toEqual([]);
});

test('neither side of a block can react to the other', async ({ ben, cleo, group }) => {
  const benMessage = await sendChat(ben, group.id, 'From Ben');
  const cleoMessage = await sendChat(cleo, group.id, 'From Cleo');
  await blockUser(ben, cleo);

  const rejection = {
    status: 403,
    code: 'reaction_refused',
    message: 'The message does not accept this reaction',
  };
  await expect(sendReaction(cleo, benMessage.id, '👍')).rejects.toMatchObject(rejection);
  await expect(sendReaction(ben, cleoMessage.id, '👍')).rejects.toMatchObject(rejection);
});

test('a hidden message has no content in pages, events or a repeated send', async ({
  server,
  ana,
  ben,
  group,
}) => {
  const { id, changedAt } = await sendChat(ben, group.id, 'Rude');
  const socket = await openTestSocket(ana, group.id);

  await moderateMessage(server, id, true);

  const expected = { id, hidden: true, body: '' };
  expect(await socket.waitForEvent('message.hidden')).toMatchObject(expected);
  expect((await listMessages(ana, group.id)).messages).toMatchObject([expected]);
  expect((await listMessages(ana, group.id, { since: changedAt })).messages).toMatchObject([
    expected,
  ]);
  expect(await sendChat(ben, group.id, 'Rude', id)).toMatchObject(expected);
});

test('a restored message returns with its text', async ({ server, ana, ben, group }) => {
  const { id } = await sendChat(ben, group.id, 'Fine after all');
  await moderateMessage(server, id, true);
  const socket = await openTestSocket(ana, group.id);

  await moderateMessage(server, id, false);

  const expected = { hidden: false, body: 'Fine after all' };
  expect(await socket.waitForEvent('message.changed')).toMatchObject(expected);
});

test('deleting an account anonymises messages and removes reactions, each as a change', async ({
  ana,
  ben,
  group,
}) => {
  await sendChat(ben, group.id, '1');
  await sendChat(ben, group.id, '2');
  const { changedAt } = await sendReaction(ben, (await sendChat(ana, group.id, '3')).id, '👍');

  await ben.request('DELETE', '/me');

  const { messages } = await listMessages(ana, group.id, { since: changedAt });
  expect(new Set(messages.map((message) => message.changedAt)).size).toBe(3);
  expect(messages.sort((a, b) => a.body.localeCompare(b.body))).toMatchObject([
    { body: '1', authorId: null, authorName: null },
    { body: '2', authorId: null, authorName: null },
    { body: '3', authorId: ana.id, reactions: [] },
  ]);
});

test('deleting an account with eraseMessages erases what the member wrote', async ({
  ana,
  ben,
  group,
}) => {
  const { changedAt } = await sendChat(ben, group.id, 'Private');

  await ben.request('DELETE', '/me?eraseMessages=true');

  const { messages } = await listMessages(ana, group.id, { since: changedAt });
  expect(messages).toMatchObject([{ erased: true, body: '', authorId: null }]);
});

test('an offensive message is flagged and stored unaltered', async ({ ana, ben, group }) => {
  await sendChat(ana, group.id, 'This hill is shit');

  const { messages } = await listMessages(ben, group.id);
  expect(messages).toMatchObject([{ body: 'This hill is shit', offensive: true }]);
});

test("the word filter takes the sender's language from the request", async ({
  server,
  ana,
  group,
}) => {
  const { body } = await sendRequest(server, 'POST', `/groups/${group.id}/messages`, {
    token: (await ana.getTokens()).token,
    headers: { 'accept-language': 'de' },
    body: { id: randomUUID(), kind: 'chat', body: 'Das Eis ist dick' },
  });

  expect(body).toMatchObject({ body: 'Das Eis ist dick', offensive: false });
});

test.for([
  ['account', 401],
  ['group', 404],
])(
  'a send that was authorised before the %s was deleted gets %i',
  async ([subject, statusCode], { server, ana, group }) => {
    await ana.request('DELETE', subject === 'account' ? '/me' : `/groups/${group.id}`);

    const message = { id: randomUUID(), groupId: group.id, kind: 'chat', body: 'Late' } as const;
    const send = sendMessage(
      server.context,
      { id: ana.id, displayName: 'Ana', language: 'en' },
      message,
    );

    expect(await send.catch(toApiError)).toMatchObject({ statusCode });
  },
);
