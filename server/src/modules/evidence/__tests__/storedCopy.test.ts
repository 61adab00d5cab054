import { randomUUID } from 'node:crypto';
import { evidenceRoutes, type EvidenceSubmission } from '@wayfellow/core/contracts/evidence';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { describe, expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser } from '../../../../../test/support/testUsers';
import { activityEvidence, dayScores } from '../../../db/schema';
import { verifyPendingEvidence } from '../../../workflows/verifyEvidence';

const DATE = '2026-03-04';

function toSpan(start: string, end: string) {
  return { start: `${DATE}T${start}:00Z`, end: `${DATE}T${end}:00Z` };
}

function buildSample(start: string, end: string, steps: number, deviceSource = 'Phone') {
  return { ...toSpan(start, end), steps, distanceM: null, deviceSource };
}

async function setUpDay(server: TestServer) {
  const user = await createUser(server, 'Ana');
  const group = await createGroup(user);

  async function submitRecord(fields: Partial<EvidenceSubmission>) {
    const body = {
      id: randomUUID(),
      source: 'health_store' as const,
      date: DATE,
      samples: [],
      ...fields,
    };
    await user.call(evidenceRoutes.submitEvidence, { body });
    await verifyPendingEvidence(server.context, user.id);
    return user.call(evidenceRoutes.getEvidence, { params: { id: body.id } });
  }

  await submitRecord({
    samples: [buildSample('08:03', '08:41', 4000), buildSample('12:07', '12:36', 3000)],
  });
  await submitRecord({ samples: [buildSample('10:02', '10:13', 1000, 'Watch')] });
  return {
    submitRecord,
    getReceipt: () => user.call(scoreRoutes.getReceipt, { params: { id: group.id, date: DATE } }),
  };
}

describe('a record with a span', () => {
  const span = toSpan('07:00', '11:00');
  const cases: [string, Partial<EvidenceSubmission>, number][] = [
    [
      "replaces its source's samples in it",
      { samples: [buildSample('09:01', '09:20', 500)] },
      4500,
    ],
    ['and a deviceSource clears that source', { deviceSource: 'Phone' }, 4000],
    ['and nothing else clears every source', {}, 3000],
  ];

  test.for(cases)('%s', async ([, fields, steps], { server }) => {
    const { submitRecord, getReceipt } = await setUpDay(server);

    await submitRecord({ span, ...fields });

    expect((await getReceipt()).steps).toBe(steps);
  });

  test('that leaves its day is rejected', async ({ server }) => {
    const { submitRecord } = await setUpDay(server);

    const evidence = await submitRecord({ span: { ...span, start: '2026-03-03T23:59:00Z' } });

    expect(evidence.rejectReason).toBe('outside_window');
  });
});

describe('once a week has closed', () => {
  async function setUpEditedDay(server: TestServer) {
    const day = await setUpDay(server);
    await day.submitRecord({ samples: [buildSample('12:07', '12:44', 3600)] });
    await day.submitRecord({ span: toSpan('10:00', '11:00'), deviceSource: 'Watch' });
    await day.submitRecord({ samples: [buildSample('13:03', '13:08', 3000, 'Phone#burst')] });
    return day;
  }

  test('one record is kept for each source, and a rejection without its samples', async ({
    server,
  }) => {
    await setUpEditedDay(server);

    await server.setTime('2026-03-12T00:30Z');

    expect(
      await server.db.select().from(activityEvidence).orderBy(activityEvidence.sequence),
    ).toMatchObject([
      { deviceSource: 'Phone', steps: 7600, samples: [{ steps: 4000 }, { steps: 3600 }] },
      { steps: 3000, rejectReason: 'cadence', samples: [] },
    ]);
  });

  test('the receipt is unchanged', async ({ server }) => {
    const { getReceipt } = await setUpEditedDay(server);
    await server.setTime('2026-03-10T09:00Z');
    const receipt = await getReceipt();

    await server.setTime('2026-03-12T00:30Z');

    expect(await getReceipt()).toEqual(receipt);
  });

  test('a late record leaves its stored scores alone', async ({ server }) => {
    const { submitRecord, getReceipt } = await setUpDay(server);
    await server.db.update(dayScores).set({ distanceM: 0 });
    await server.setTime('2026-03-12T00:30Z');

    await submitRecord({ samples: [buildSample('18:01', '18:20', 500)] });

    expect(await getReceipt()).toMatchObject({ steps: 8000, distanceM: 0, estimatedDistanceM: 0 });
  });
});
