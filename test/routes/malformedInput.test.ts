import { once } from 'node:events';
import { expect } from 'vitest';
import { WebSocket } from 'ws';
import { UNLIMITED_RATES } from '../support/testServer';
import { ACCESS_TABLE, buildValidRequest, getAllowedHeaders } from './accessTable';
import {
  listBrokenImages,
  listPaths,
  MALFORMED_BODIES,
  MALFORMED_VALUES,
  replaceAtPath,
} from './malformedValues';
import { sendRouteRequest, type RouteRequest } from './routeRequest';
import type { Scenario } from './scenario';
import { test } from './snapshotTest';

/** Each request differs from a valid one in one value, so that it gets past the other checks. */
function listMalformedRequests(route: string, scenario: Scenario): RouteRequest[] {
  const buildRequest = () => buildValidRequest(route, scenario);
  const valuePaths = listPaths(buildRequest()).filter(
    (path) => path.length > 1 || path[0] === 'body',
  );
  const bodies = route.startsWith('GET')
    ? []
    : [...MALFORMED_BODIES, ...listBrokenImages(scenario.jpeg)];
  return [
    ...valuePaths.flatMap((path) =>
      MALFORMED_VALUES.map((value) => replaceAtPath(buildRequest(), path, value) as RouteRequest),
    ),
    ...bodies.map((body) => ({ ...buildRequest(), body })),
    { ...buildRequest(), query: { unknown: 'a\0b' } },
  ];
}

test.for(Object.keys(ACCESS_TABLE))(
  '%s answers malformed input without a 5xx',
  async (route, { snapshot }) => {
    const { scenario } = snapshot;
    const failures: string[] = [];

    await snapshot.runOnCopy(async (server) => {
      for (const request of listMalformedRequests(route, scenario)) {
        const { status } = await sendRouteRequest(
          server,
          route,
          request,
          getAllowedHeaders(route, scenario),
        );
        if (status >= 500) failures.push(`${status} for ${JSON.stringify(request).slice(0, 300)}`);
      }
      // Whatever was accepted must not break the work that follows it either.
      await server.setTime(server.clock.now());
      failures.push(...server.logLines.filter((line) => JSON.parse(line).level >= 50));
    }, UNLIMITED_RATES);

    expect(failures).toEqual([]);
  },
);

test('the socket answers each malformed frame with an error or a close for its size', async ({
  snapshot,
}) => {
  const frames = [
    ...MALFORMED_VALUES.flatMap((value) => [
      value ?? null,
      { type: 'join', groupId: value },
      { type: value },
    ]).map((frame) => JSON.stringify(frame)),
    ...MALFORMED_BODIES,
    snapshot.scenario.jpeg,
  ];
  const outcomes = new Set();

  await snapshot.runOnCopy(async (server) => {
    for (const frame of frames) {
      const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, {
        headers: snapshot.scenario.headersByActor.member,
      });
      await once(socket, 'open');
      socket.send(frame);
      const response = once(socket, 'message').then(([payload]) => JSON.parse(payload).type);
      const close = once(socket, 'close').then(([code]) => code);
      outcomes.add(await Promise.race([response, close]));
      socket.terminate();
    }
  });

  expect(outcomes).toEqual(new Set(['error', 1009]));
});
