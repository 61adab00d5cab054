import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import type { WriteContext } from '@/client/queue/writeKind';
import { createWriteQueue } from '@/client/queue/writeQueue';
import { openUnsentStorage } from '@/client/unsentStorage';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { test } from '../../../../test/support/serverTest';
import { createJourney, getJourney } from '../../../../test/support/testSeasons';
import type { TestUser } from '../../../../test/support/testUsers';
import { enqueueWeighInChange, listWeighInEntries, selectWeighInWrites } from '../queuedWeighIns';

async function openQueue({ api, server }: TestUser, { isOnline }: { isOnline: boolean }) {
  const network = { isOnline: () => isOnline, subscribe: () => () => undefined };
  const services = { network, clock: server.clock, createId: randomUUID };
  const context: unknown = { api, services, async reportTimeZone() {} };
  const queue = await createWriteQueue(
    context as WriteContext,
    await openUnsentStorage(createMemoryStorage(), server.clock),
  );
  onTestFinished(queue.stop);
  return queue;
}

test('retrying a failed write cannot overwrite a newer one for the same day', async ({
  server,
}) => {
  const { ana, seasonId } = await createJourney(server);
  const queue = await openQueue(ana, { isOnline: true });
  await enqueueWeighInChange(queue, { date: '2026-03-05', kg: 84.1 });
  await queue.flush();
  const [failedWrite] = queue.store.getState().writes;
  expect(failedWrite?.failure?.code).toBe('invalid');

  await server.setTime('2026-03-05T08:00:00Z');
  await enqueueWeighInChange(queue, { date: '2026-03-05', kg: 81.4 });
  await queue.flush();
  await queue.retry(failedWrite!.id);
  await queue.flush();

  expect((await getJourney(ana, seasonId)).weighIns).toMatchObject([{ kg: 81.4 }]);
});

test("offline changes are shown over the server's entries", async ({ server }) => {
  const { ana } = await createJourney(server);
  const queue = await openQueue(ana, { isOnline: false });
  const weighIns = ['2026-03-04', '2026-03-06'].map((date) => ({ date, kg: 82, isScored: true }));

  await enqueueWeighInChange(queue, { date: '2026-03-06', kg: null });
  await enqueueWeighInChange(queue, { date: '2026-03-05', kg: 81.4 });
  await enqueueWeighInChange(queue, { date: '2026-03-07', kg: 81.2 });
  await enqueueWeighInChange(queue, { date: '2026-03-07', kg: null });

  const writes = selectWeighInWrites(queue.store.getState().writes);
  expect(listWeighInEntries(weighIns, writes)).toEqual([
    { date: '2026-03-04', grams: 82_000, state: 'saved' },
    { date: '2026-03-05', grams: 81_400, state: 'pending' },
    { date: '2026-03-06', grams: 82_000, state: 'deleting' },
  ]);
});
