import { appendFile, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { imageRoutes } from '@wayfellow/core/contracts/images';
import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { expect, onTestFinished, test } from 'vitest';
import { createSnapshot } from '../../../../test/support/databaseSnapshot';
import { createTemporaryDirectory } from '../../../../test/support/temporaryDirectory';
import { setProfilePhoto } from '../../../../test/support/testImages';
import { sendChat } from '../../../../test/support/testMessages';
import {
  createJourney,
  getHistory,
  getJourney,
  saveHistoryEntry,
  saveWeighIn,
} from '../../../../test/support/testSeasons';
import { startTestServer } from '../../../../test/support/testServer';
import { groups, messages, users } from '../../db/schema';
import { readDeletionLog } from '../../deletionLog';
import { replayDeletions } from '../replayDeletions';

const TODAY = '2026-03-04';
const EARLIER_DATE = '2026-02-20';
const BACKUP_TIME = Date.parse('2026-03-04T15:10:00Z');

/** Ana has a message, a weigh-in in a journey today, and an earlier one outside it. */
async function createScenario() {
  const directory = await createTemporaryDirectory();
  const server = await startTestServer({ settings: { BACKUP_DIRECTORY: directory } });
  onTestFinished(server.stop);
  const journey = await createJourney(server);
  await saveWeighIn(journey.ana, journey.seasonId, 81);
  await saveHistoryEntry(journey.ana, 83, EARLIER_DATE);
  const message = await sendChat(journey.ana, journey.groupId, 'Regretted');

  return {
    ...journey,
    server,
    directory,
    message,
    logPath: join(directory, `deletions-${TODAY}.log`),
    /** Resolves with a function that restores the backup and replays the log. */
    async createBackup() {
      server.clock.setTime(BACKUP_TIME);
      const restoreSnapshot = await createSnapshot(server.db.$client);
      return async () => {
        await restoreSnapshot();
        return replayDeletions(server.context, await readDeletionLog(directory, BACKUP_TIME));
      };
    },
    listEmails: async () =>
      (await server.db.select().from(users)).flatMap((row) => row.authId ?? []),
    listBodies: async () =>
      (await server.db.select().from(messages)).flatMap((row) => row.body || []),
    listWeighInDates: async () => (await getHistory(journey.ana)).map(({ date }) => date),
  };
}

test('a deleted account is deleted again, and keeps its messages', async () => {
  const { ana, createBackup, listEmails, listBodies } = await createScenario();
  const restoreBackup = await createBackup();
  await ana.call(dataRightsRoutes.deleteMe, { query: {} });

  await restoreBackup();

  expect(await listEmails()).toEqual(['ben@example.com']);
  expect(await listBodies()).toEqual(['Regretted']);
});

test('messages that were erased with an account are erased again', async () => {
  const { ana, createBackup, listBodies } = await createScenario();
  const restoreBackup = await createBackup();
  await ana.request('DELETE', '/me?eraseMessages=true');

  await restoreBackup();

  expect(await listBodies()).toEqual([]);
});

test('a deleted message is deleted again, whatever the case of its id', async () => {
  const { ana, groupId, message, createBackup, listBodies } = await createScenario();
  await sendChat(ana, groupId, 'Kept');
  const restoreBackup = await createBackup();
  await ana.call(feedRoutes.deleteMessage, { params: { id: message.id.toUpperCase() } });

  await restoreBackup();

  expect(await listBodies()).toEqual(['Kept']);
});

test('a removed profile photo is removed again', async () => {
  const { ana, ben, createBackup } = await createScenario();
  await setProfilePhoto(ana);
  const keptPhoto = await setProfilePhoto(ben);
  const restoreBackup = await createBackup();
  await ana.call(imageRoutes.deleteProfilePhoto);

  await restoreBackup();

  expect((await ben.call(imageRoutes.listProfilePhotos)).photos).toEqual([keptPhoto]);
});

test('a deleted group is deleted again', async () => {
  const { server, ben, groupId, createBackup } = await createScenario();
  const restoreBackup = await createBackup();
  await ben.call(groupRoutes.deleteGroup, { params: { id: groupId } });

  await restoreBackup();

  expect(await server.db.$count(groups)).toBe(0);
});

test('a group that its last member left is deleted again', async () => {
  const { server, ana, ben, groupId, createBackup } = await createScenario();
  const restoreBackup = await createBackup();
  for (const member of [ben, ana]) {
    await member.call(groupRoutes.removeMember, { params: { id: groupId, userId: member.id } });
  }

  await restoreBackup();

  expect(await server.db.$count(groups)).toBe(0);
});

test.for([
  { query: '', dates: [EARLIER_DATE] },
  { query: '?keepWeighIns=true', dates: [EARLIER_DATE, TODAY] },
])('a journey is left again with the query "$query"', async ({ query, dates }) => {
  const { ana, seasonId, createBackup, listWeighInDates } = await createScenario();
  const restoreBackup = await createBackup();
  await ana.request('DELETE', `/seasons/${seasonId}/goal${query}`);

  await restoreBackup();

  expect((await getJourney(ana, seasonId)).goal).toBeNull();
  expect(await listWeighInDates()).toEqual(dates);
});

test("a journey's deleted weigh-in is deleted again", async () => {
  const { ana, seasonId, createBackup, listWeighInDates } = await createScenario();
  const restoreBackup = await createBackup();
  await ana.call(weightRoutes.deleteWeighIn, { params: { id: seasonId, date: TODAY } });

  await restoreBackup();

  expect(await listWeighInDates()).toEqual([EARLIER_DATE]);
});

test('a deleted history entry is deleted again', async () => {
  const { ana, createBackup, listWeighInDates } = await createScenario();
  const restoreBackup = await createBackup();
  await ana.call(weightRoutes.deleteHistoryEntry, { params: { date: EARLIER_DATE } });

  await restoreBackup();

  expect(await listWeighInDates()).toEqual([TODAY]);
});

test('an erased history is erased again', async () => {
  const { ana, createBackup, listWeighInDates } = await createScenario();
  const restoreBackup = await createBackup();
  await ana.call(weightRoutes.eraseHistory);

  await restoreBackup();

  expect(await listWeighInDates()).toEqual([]);
});

test('a deletion that was undone before the backup is not applied', async () => {
  const { ana, createBackup, listWeighInDates } = await createScenario();
  await ana.call(weightRoutes.deleteHistoryEntry, { params: { date: EARLIER_DATE } });
  await saveHistoryEntry(ana, 83, EARLIER_DATE);
  const restoreBackup = await createBackup();

  await restoreBackup();

  expect(await listWeighInDates()).toEqual([EARLIER_DATE, TODAY]);
});

test('the deletion of a row that the backup lacks is not counted', async () => {
  const { ana, groupId, message, createBackup } = await createScenario();
  const restoreBackup = await createBackup();
  const laterMessage = await sendChat(ana, groupId, 'After the backup');
  await ana.call(feedRoutes.deleteMessage, { params: laterMessage });
  await ana.call(feedRoutes.deleteMessage, { params: message });

  expect(await restoreBackup()).toBe(1);
});

test('a refused deletion is not logged', async () => {
  const { ana, groupId, directory } = await createScenario();

  const { status } = await ana.request('DELETE', `/groups/${groupId}`);

  expect(status).toBe(403);
  expect(await readDeletionLog(directory, 0)).toEqual([]);
});

test('an entry holds only a time and a hash', async () => {
  const { ana, logPath } = await createScenario();

  await ana.request('DELETE', '/me');

  expect(await readFile(logPath, 'utf8')).toMatch(/^2026-03-04T15:00:00\.000Z [\w-]{43}\n$/);
});

test('an entry that follows a partial one is applied', async () => {
  const { ana, logPath, createBackup, listEmails } = await createScenario();
  const restoreBackup = await createBackup();
  await appendFile(logPath, '2026-03-04T15:10:00.000Z cut');
  await ana.request('DELETE', '/me');

  await restoreBackup();

  expect(await listEmails()).toEqual(['ben@example.com']);
});

test('an unwritable log is reported and does not fail the deletion', async () => {
  const { server, ana, directory } = await createScenario();
  await rm(directory, { recursive: true });

  const { status } = await ana.request('DELETE', '/me');

  expect(status).toBe(204);
  expect(server.logLines.join()).toContain('Could not append to the deletion log');
});
