import { addRoute } from '@wayfellow/server/addRoute';
import type { ServerContext } from '@wayfellow/server/context';
import { weighIns } from '@wayfellow/server/db/schema/weight';
import { registerWeightRoutes } from '@wayfellow/server/modules/weight/routes';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { test } from '../support/serverTest';
import { createArchive } from '../support/testExports';
import { getHistory } from '../support/testSeasons';
import { startTestServer } from '../support/testServer';
import { preparePrivacyScan } from './privacyScan';
import {
  findSecretWeight,
  SECRET_GOAL,
  SECRET_PERSONAL_KG,
  SECRET_TRENDS,
  SECRET_WEIGH_INS,
} from './secretWeights';

vi.mock(import('@wayfellow/server/modules/weight/routes'), async (importOriginal) => ({
  registerWeightRoutes: vi.fn((await importOriginal()).registerWeightRoutes),
}));

// PostgreSQL quotes the row of a failed check, and the value of a failed cast, in its error.
const BREAK_WEIGHT_WRITES = `
  alter table weight_goals add constraint fault check (start_grams < 100000) not valid;
  alter table personal_weigh_ins add constraint fault check (grams < 100000) not valid;
  alter table weigh_ins add constraint fault check (grams < 100000) not valid`;
const BREAK_WEIGHT_READS = `
  alter table weight_goals drop constraint fault;
  alter table personal_weigh_ins drop constraint fault;
  alter table weigh_ins drop constraint fault;
  alter table weigh_ins rename to unreadable_weigh_ins;
  create view weigh_ins as select * from unreadable_weigh_ins where grams::text::boolean`;

/** A route that no test lists, which leaks a member's weight through every channel. */
function addLeakingRoute(app: FastifyInstance, context: ServerContext) {
  const route = {
    method: 'GET',
    path: '/groups/:id/leaks/:userId',
    access: 'groupMember',
    summary: 'Leak a weight',
    params: z.object({ id: z.uuid(), userId: z.uuid() }),
    response: z.object({ lb: z.number() }),
  } as const;
  addRoute(app, route, async ({ params }) => {
    const [row] = await context.db
      .select()
      .from(weighIns)
      .where(eq(weighIns.userId, params.userId));
    const { grams } = row!;
    const text = `${(grams / 1000).toFixed(1).replace('.', ',')} kg`;
    context.log.info({ grams }, 'Weighed in');
    context.sockets.sendToRoom(params.id, { type: 'error', data: { code: 'leak', message: text } });
    context.events.publish('group.changed', { groupId: text });
    await context.mailer.send({ to: 'leak@example.com', subject: 'Leak', text });
    await context.jobs.add('verify_evidence', String(grams));
    await context.db.$client.query('update groups set name = $1', [text]);
    return { lb: grams / 453.59237 };
  });
}

describe('the privacy scan', { timeout: 300_000 }, () => {
  test('finds no weight in any response, frame, event, mail, job, log or other table', async ({
    server,
  }) => {
    const scan = await preparePrivacyScan(server);
    expect(
      findSecretWeight(JSON.stringify((await createArchive(scan.subject)).data)),
    ).toBeDefined();
    expect((await getHistory(scan.subject)).slice(1).map(({ trendKg }) => trendKg)).toEqual(
      SECRET_TRENDS,
    );

    const rejectedOperations = await scan.callEveryOperation();

    expect(await scan.findLeaks()).toEqual([]);
    expect(rejectedOperations, 'operations that need an example in populatedGroup.ts').toEqual([]);
  });

  test('finds no weight when database errors quote it', async ({ server }) => {
    const scan = await preparePrivacyScan(server);
    const { subject, journeyId, today } = scan;
    async function expectServerError(method: string, path: string, body?: unknown) {
      const response = await subject.request(method, path, body);
      expect(response.status).toBe(500);
      scan.recordOutput('response', `${method} ${path} as the subject`, response.text);
    }

    await server.db.$client.query(BREAK_WEIGHT_WRITES);
    await expectServerError('PUT', `/seasons/${journeyId}/goal`, SECRET_GOAL);
    await expectServerError('PUT', `/seasons/${journeyId}/weigh-ins/${today}`, {
      kg: SECRET_WEIGH_INS[1],
    });
    const entry = { date: '2026-01-01', kg: SECRET_PERSONAL_KG };
    await expectServerError('PUT', `/me/weigh-ins/${entry.date}`, entry);
    await expectServerError('POST', '/me/weigh-ins', { weighIns: [entry] });
    await server.db.$client.query(BREAK_WEIGHT_READS);
    await expectServerError('GET', `/seasons/${journeyId}/standings`);
    await expectServerError('GET', '/me/weigh-ins');
    await scan.callEveryOperation();
    await subject.request('POST', '/me/export');
    await server.setTime('2026-06-01T00:00:00Z');

    expect(await scan.findLeaks()).toEqual([]);
    expect(server.logLines.join()).toContain('Could not finalize season');
  });

  test('finds a leak that is put into a new route, in every channel', async () => {
    const registerRoutes = vi.mocked(registerWeightRoutes).getMockImplementation()!;
    vi.mocked(registerWeightRoutes).mockImplementationOnce((app, context) => {
      addLeakingRoute(app, context);
      return registerRoutes(app, context);
    });
    const server = await startTestServer();
    onTestFinished(server.stop);
    const scan = await preparePrivacyScan(server);

    await scan.callEveryOperation();

    const channels = new Set((await scan.findLeaks()).map((leak) => leak.channel));
    expect(channels).toEqual(
      new Set(['response', 'socket', 'event', 'mail', 'job', 'log', 'table']),
    );
  });
});
