import { setTimeout as sleep } from 'node:timers/promises';
import type { Message } from '@wayfellow/core/contracts/feed';
import fc from 'fast-check';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../support/serverProcess';
import { startSmtpInbox } from '../support/smtpInbox';
import { createGroup } from '../support/testGroups';
import { listMessages } from '../support/testMessages';
import { createTestPhone, failRequest, type TestPhone } from '../support/testPhone';
import { createTestDatabase } from '../support/testServer';
import { openNodeSocket } from '../support/testSocket';
import { waitUntil } from '../support/waitUntil';

const SEED = 20_260_304;
const WRITE_COUNT = 1000;
const MEMBER_NAMES = ['Ana', 'Ben', 'Cleo', 'Dan'];
const SERVER_KILL_INDEX = 400;
const SERVER_RESTART_INDEX = 480;
const FAULT_PERCENT = 5;
const TIMEOUT_MS = 240_000;

const stepArbitrary = fc.record({
  memberIndex: fc.nat(MEMBER_NAMES.length - 1),
  reaction: fc.oneof(
    { weight: 3, arbitrary: fc.constant(undefined) },
    {
      weight: 1,
      arbitrary: fc.record({ offset: fc.nat(20), emoji: fc.constantFrom('👍', '🔥', null) }),
    },
  ),
  fault: fc.oneof(
    { weight: 96, arbitrary: fc.constant(undefined) },
    { weight: 4, arbitrary: fc.constantFrom('restart', 'expiredToken', 'signalChange') },
  ),
});

function sampleValues<Value>(arbitrary: fc.Arbitrary<Value>, seed: number) {
  return fc.sample(fc.noBias(arbitrary), { seed, numRuns: WRITE_COUNT });
}

/** Drops some of the phone's requests, and some responses after the server has committed. */
function injectRequestFaults(phone: TestPhone, seed: number) {
  const percentiles = sampleValues(fc.nat(99), seed);
  let requestCount = 0;
  phone.setInterceptor(async (config, send) => {
    requestCount += 1;
    const percentile = percentiles[requestCount % percentiles.length]!;
    if (percentile < FAULT_PERCENT) return failRequest();
    const response = await send(config);
    return percentile < 2 * FAULT_PERCENT ? failRequest() : response;
  });
}

async function launchFeedApp(phone: TestPhone, groupId: string) {
  const account = await phone.launchApp();
  account.socket.setRooms([groupId]);
  account.socket.connect();
  return { phone, account, feed: account.feeds.getFeed(groupId) };
}

async function fetchWholeFeed(
  phone: TestPhone,
  groupId: string,
  before?: string,
): Promise<Message[]> {
  const { messages, hasMore } = await listMessages(phone, groupId, { limit: 200, before });
  const older = hasMore ? await fetchWholeFeed(phone, groupId, messages.at(-1)!.createdAt) : [];
  return [...older, ...messages.reverse()];
}

async function startCluster() {
  const database = await createTestDatabase();
  const smtp = await startSmtpInbox();
  const settings = { MESSAGES_PER_MINUTE: '100000', REQUESTS_PER_MINUTE: '100000' };
  const options = { databaseUrl: database.url, smtp, settings };
  const servers = await Promise.all([startServerProcess(options), startServerProcess(options)]);
  const sqlClient = new pg.Client(database.url);
  await sqlClient.connect();
  onTestFinished(async () => {
    await Promise.all([sqlClient.end(), ...servers.map((server) => server.stop('SIGKILL'))]);
    await Promise.all([smtp.stop(), database.drop()]);
  });
  return {
    servers,
    async restartFirstServer() {
      servers[0] = await startServerProcess({ ...options, port: servers[0].port });
    },
    expireTokens: (userId: string) =>
      sqlClient.query("update sessions set token_expires_at = 'epoch' where user_id = $1", [
        userId,
      ]),
  };
}

test(
  '1,000 writes under faults are stored once, in order, and every feed converges',
  { timeout: TIMEOUT_MS },
  async () => {
    const { servers, restartFirstServer, expireTokens } = await startCluster();
    const phones = await Promise.all(
      MEMBER_NAMES.map((name, index) =>
        createTestPhone({ ...servers[index % 2]!, openSocket: openNodeSocket }, name),
      ),
    );
    const { id: groupId } = await createGroup(phones[0]!, phones.slice(1));
    const apps = await Promise.all(phones.map((phone) => launchFeedApp(phone, groupId)));
    onTestFinished(() => apps.forEach(({ account }) => account.stop()));
    phones.forEach((phone, index) => injectRequestFaults(phone, SEED + index));
    const expectedBodies = phones.map((): string[] => []);
    const expectedEmojis = new Map<string, string>();

    for (const [index, { memberIndex, reaction, fault }] of sampleValues(
      stepArbitrary,
      SEED,
    ).entries()) {
      const { phone, account, feed } = apps[memberIndex]!;
      const target = reaction && feed.store.getState().messages.at(-1 - reaction.offset);
      if (reaction && target) {
        const { emoji } = reaction;
        await account.queue.enqueue('reaction', { groupId, messageId: target.id, emoji });
        if (emoji) expectedEmojis.set(`${target.id} ${phone.id}`, emoji);
        else expectedEmojis.delete(`${target.id} ${phone.id}`);
      } else {
        const body = `Write ${index}`;
        await account.queue.enqueue('message', { groupId, kind: 'chat', body, photo: null });
        expectedBodies[memberIndex]!.push(body);
      }
      // Lets requests start, so that faults hit writes in flight.
      await sleep(8);

      if (fault === 'expiredToken') await expireTokens(phone.id);
      if (fault === 'signalChange') phone.setOnline(!phone.services.network.isOnline());
      if (fault === 'restart') {
        account.stop();
        apps[memberIndex] = await launchFeedApp(phone, groupId);
      }
      if (index === SERVER_KILL_INDEX) await servers[0].stop('SIGKILL');
      if (index === SERVER_RESTART_INDEX) await restartFirstServer();
    }

    for (const phone of phones) phone.setOnline(true);
    const isQueueEmpty = ({ account }: (typeof apps)[number]) =>
      account.queue.store.getState().writes.length === 0;
    await waitUntil('every queue is empty', () => apps.every(isQueueEmpty), TIMEOUT_MS);
    for (const phone of phones) phone.setInterceptor(undefined);

    const storedMessages = await fetchWholeFeed(phones[0]!, groupId);
    const storedBodies = phones.map(({ id }) =>
      storedMessages
        .filter(({ kind, authorId }) => kind === 'chat' && authorId === id)
        .map(({ body }) => body),
    );
    const storedEmojis = storedMessages.flatMap(({ id, reactions }) =>
      reactions.map(({ userId, emoji }) => [`${id} ${userId}`, emoji] as const),
    );
    expect(storedBodies).toEqual(expectedBodies);
    expect(new Map(storedEmojis)).toEqual(expectedEmojis);
    // Nothing here asks for a sync: only the socket's joins, events and heartbeats update a feed.
    for (const { feed } of apps) {
      async function loadWholeFeed() {
        while (feed.store.getState().hasOlder) await feed.loadOlder();
        return feed.store.getState().messages;
      }
      await expect.poll(loadWholeFeed, { timeout: 60_000, interval: 250 }).toEqual(storedMessages);
    }
  },
);
