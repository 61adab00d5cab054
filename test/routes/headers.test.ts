import { expect } from 'vitest';
import { ACCESS_TABLE, buildValidRequest, getAllowedHeaders } from './accessTable';
import { sendRouteRequest } from './routeRequest';
import { test } from './snapshotTest';

test('only the static assets may be stored in an HTTP cache', async ({
  snapshot: { scenario, runOnCopy },
}) => {
  const cacheableRoutes: string[] = [];

  await runOnCopy(async (server) => {
    for (const route of Object.keys(ACCESS_TABLE).filter((name) => name.startsWith('GET'))) {
      const { headers } = await sendRouteRequest(
        server,
        route,
        buildValidRequest(route, scenario),
        getAllowedHeaders(route, scenario),
      );
      if (headers.get('cache-control') !== 'no-store') cacheableRoutes.push(route);
    }
  });

  expect(cacheableRoutes).toEqual(['GET /assets/site.css', 'GET /assets/mark.svg']);
});

test.for(['application/json', 'application/x-www-form-urlencoded'])(
  'a request without a body may name the content type %s',
  async (contentType, { snapshot }) => {
    const headers = { ...snapshot.scenario.headersByActor.member, 'content-type': contentType };

    const { status } = await snapshot.runOnCopy((server) =>
      sendRouteRequest(server, 'POST /me/export', {}, headers),
    );

    expect(status).toBe(200);
  },
);
