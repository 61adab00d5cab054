import { ARCHIVE_FILE } from '@wayfellow/core/contracts/dataRights';
import { addDays, DAY_MS, toUtcDate } from '@wayfellow/core/dates';
import { buildRequests, listOperations, sendApiRequest } from '../support/apiOperations';
import { createSnapshot } from '../support/databaseSnapshot';
import { createGroupFixture, populateGroup } from '../support/populatedGroup';
import { parseArchive } from '../support/testExports';
import { sendChat } from '../support/testMessages';
import { createSeason, saveHistoryEntry, saveWeighIn, setGoal } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import type { TestUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';
import { createOutputRecorder } from './outputRecorder';
import {
  findSecretWeight,
  SECRET_GOAL,
  SECRET_PERSONAL_KG,
  SECRET_WEIGH_INS,
} from './secretWeights';

async function readBodyText(response: Response) {
  if (response.headers.get('content-type') !== ARCHIVE_FILE.mimeType) return response.text();
  return Object.values(parseArchive(new Uint8Array(await response.arrayBuffer())).files).join('\n');
}

/** Plays a journey with the secret weights until its results are final. */
async function createFinishedJourney(
  server: TestServer,
  owner: TestUser,
  subject: TestUser,
  groupId: string,
) {
  const { id, startDate } = await createSeason(owner, groupId, { type: 'weight_journey' });
  await setGoal(subject, id, SECRET_GOAL);
  for (const kg of SECRET_WEIGH_INS) {
    await saveWeighIn(subject, id, kg);
    server.clock.setTime(server.clock.now() + DAY_MS);
  }
  await server.setTime(`${addDays(startDate, 35)}T15:00:00Z`);
  return id;
}

/** Gives the subject secret weights in a finished and a running journey, and records all output. */
export async function preparePrivacyScan(server: TestServer) {
  const fixture = await createGroupFixture(server);
  const { owner, subject, groupId } = fixture;
  const recorder = await createOutputRecorder(server, fixture);
  // It ends with the journey, so the scan also covers its finale and its card on Home.
  const championship = await createSeason(owner, groupId, { type: 'championship' });
  await submitWalk(subject, { steps: 7000 });
  const finishedJourneyId = await createFinishedJourney(server, owner, subject, groupId);
  const { examples, headersByCaller, journeyId } = await populateGroup(fixture);
  examples.idsByCollection.seasons!.push(finishedJourneyId, championship.id);

  await recorder.connectSockets();
  await saveHistoryEntry(subject, SECRET_PERSONAL_KG, toUtcDate(server.clock.now() - DAY_MS));
  await setGoal(subject, journeyId, SECRET_GOAL);
  await saveWeighIn(subject, journeyId, SECRET_WEIGH_INS[0]);
  await sendChat(subject, groupId, 'Back from my walk');
  await submitWalk(subject, { steps: 9000 });
  await recorder.waitForFrame('message.new');
  await recorder.waitForFrame('leaderboard.changed');

  /** Calls every documented operation as each caller. Resolves with those that rejected them all. */
  async function callEveryOperation() {
    const restoreSnapshot = await createSnapshot(server.db.$client);
    const operations = listOperations(server.app);
    const rejectedOperations = new Set(operations.map(({ name }) => name));
    const calls = operations.flatMap((operation) =>
      buildRequests(operation, examples).flatMap((request) =>
        Object.entries(headersByCaller).map(([caller, headers]) => ({
          operation,
          request,
          caller,
          headers,
        })),
      ),
    );

    for (const { operation, request, caller, headers } of calls) {
      const response = await sendApiRequest(server, request, headers);
      const text = `${[...response.headers].join('\n')}\n${await readBodyText(response)}`;
      recorder.recordOutput('response', `${operation.name} as ${caller}`, text);
      if (response.status >= 400) continue;
      rejectedOperations.delete(operation.name);
      if (request.method === 'GET') continue;
      // A write is undone, so that deleting the group, say, cannot turn later calls into 404s.
      await recorder.recordTables();
      await restoreSnapshot();
      await recorder.connectSockets();
    }
    return [...rejectedOperations];
  }

  async function findLeaks() {
    return (await recorder.collectOutputs()).flatMap(({ channel, source, text }) => {
      const weight = findSecretWeight(text);
      return weight ? [{ channel, source, weight }] : [];
    });
  }

  return {
    subject,
    journeyId,
    today: toUtcDate(server.clock.now()),
    recordOutput: recorder.recordOutput,
    callEveryOperation,
    findLeaks,
  };
}
