import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { runScheduledTasks } from '@wayfellow/server/plugins/scheduledTasks';
import { expect } from 'vitest';
import { createApi } from '@/api/api';
import { toRequestError } from '@/api/requestError';
import { ALL_ROUTES } from '../support/allRoutes';
import { listTableNames } from '../support/databaseSnapshot';
import type { TestServer } from '../support/testServer';
import { buildValidRequest, getAllowedHeaders } from './accessTable';
import { sendRouteRequest } from './routeRequest';
import { test } from './snapshotTest';

/** These end or start the session that a repeat needs; `lostResponses.test.ts` covers them through the client. */
const SESSION_ROUTES: unknown[] = [
  accountRoutes.createSession,
  accountRoutes.deleteSession,
  dataRightsRoutes.deleteMe,
];
/** Each request for a code or for tokens issues its own, and a job writes an export's chunks. */
const IGNORED_TABLES = ['sign_in_codes', 'sessions', 'data_export_chunks'];

const WRITES = ALL_ROUTES.filter(
  (route) => route.method !== 'GET' && !SESSION_ROUTES.includes(route),
).map((route) => [`${route.method} ${route.path.replace(/:(\w+)/g, '{$1}')}`, route] as const);

async function countRows({ db }: TestServer) {
  const tableNames = (await listTableNames(db.$client)).filter(
    (name) => !IGNORED_TABLES.includes(name),
  );
  const counts = tableNames.map((name) => `(select count(*) from ${name}) as ${name}`);
  return (await db.$client.query(`select ${counts}`)).rows[0];
}

test.for(WRITES)(
  '%s succeeds again after a lost response, and is stored once',
  async ([name, route], { snapshot }) => {
    const request = buildValidRequest(name, snapshot.scenario);
    const headers = getAllowedHeaders(name, snapshot.scenario);

    await snapshot.runOnCopy(async (server) => {
      const api = createApi(async () => {
        const { status, text } = await sendRouteRequest(server, name, request, headers);
        const response = { status, data: text && JSON.parse(text), headers: {} };
        if (status >= 400) throw toRequestError(response);
        return response;
      });
      async function sendWrite() {
        await api.call(route, {});
        await runScheduledTasks(server.context);
        return countRows(server);
      }

      const rowCounts = await sendWrite();

      expect(await sendWrite()).toEqual(rowCounts);
    });
  },
);
