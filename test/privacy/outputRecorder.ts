import { once } from 'node:events';
import { vi } from 'vitest';
import { listTableNames } from '../support/databaseSnapshot';
import type { GroupFixture } from '../support/populatedGroup';
import type { TestServer } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';
import type { TestUser } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';

interface ServerOutput {
  channel: 'response' | 'socket' | 'event' | 'mail' | 'job' | 'log' | 'table';
  /** Where to look when the output holds a weight. */
  source: string;
  text: string;
}

// A job's row is deleted when it completes, so a trigger keeps every version of it.
const RECORD_JOB_ROWS = `
  create table graphile_worker.recorded_jobs (text text);
  create function graphile_worker.record_job() returns trigger language plpgsql as $$
    begin insert into graphile_worker.recorded_jobs values (to_jsonb(new)); return new; end $$;
  create trigger record_job after insert or update on graphile_worker._private_jobs
    for each row execute function graphile_worker.record_job()`;

/** Records all that the server emits or stores where someone but the subject could read it. */
export async function createOutputRecorder(server: TestServer, fixture: GroupFixture) {
  const pool = server.db.$client;
  const outputs: ServerOutput[] = [];
  const socketsByUser = new Map<TestUser, Awaited<ReturnType<typeof openTestSocket>>>();
  const publishSpy = vi.spyOn(server.context.events, 'publish');
  const tableNames = (await listTableNames(pool)).filter(
    (name) => !['weight_goals', 'weigh_ins', 'personal_weigh_ins'].includes(name),
  );
  await pool.query(RECORD_JOB_ROWS);

  function recordOutput(channel: ServerOutput['channel'], source: string, text: string) {
    outputs.push({ channel, source, text });
  }

  async function openSocket(user: TestUser) {
    const connection = await openTestSocket(user);
    connection.socket.on('message', (frame) => recordOutput('socket', user.email, String(frame)));
    socketsByUser.set(user, connection);
    return connection;
  }

  /** A swept request can close a socket or end its membership, so this is called after each. */
  async function joinRoom(user: TestUser) {
    socketsByUser.get(user)?.socket.close();
    const connection = await openSocket(user);
    connection.sendJoin(fixture.groupId);
    await Promise.race([once(connection.socket, 'message'), connection.closeCode]);
  }

  async function recordTables() {
    await waitUntil('no job is left', async () => {
      return (await pool.query('select from graphile_worker.jobs')).rowCount === 0;
    });
    const selections = tableNames.map((name) => {
      const filter =
        name === 'data_export_chunks'
          ? 'where export_id in (select id from data_exports where user_id <> $1)'
          : '';
      return `select '${name}' as name, jsonb_agg(${name})::text as text from ${name} ${filter}`;
    });
    const { rows } = await pool.query(selections.join(' union all '), [fixture.subject.id]);
    for (const { name, text } of rows) recordOutput('table', name, text ?? '');
  }

  return {
    recordOutput,
    recordTables,
    connectSockets: () =>
      Promise.all([fixture.friend, fixture.owner, fixture.stranger].map(joinRoom)),
    waitForFrame: (type: 'message.new' | 'leaderboard.changed') =>
      socketsByUser.get(fixture.friend)!.waitForEvent(type),
    async collectOutputs() {
      await recordTables();
      const { rows: jobRows } = await pool.query('table graphile_worker.recorded_jobs');
      for (const { text } of jobRows) recordOutput('job', 'graphile_worker', text);
      for (const [type, data] of publishSpy.mock.calls)
        recordOutput('event', type, JSON.stringify(data));
      for (const mail of server.mailbox.mails) recordOutput('mail', mail.to, JSON.stringify(mail));
      for (const line of server.logLines) {
        // These two numbers are arbitrary, and could equal a weight by chance.
        const { responseTime, pid, ...entry } = JSON.parse(line);
        recordOutput('log', entry.msg, JSON.stringify(entry));
      }
      return outputs;
    },
  };
}
