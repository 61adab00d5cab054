import { expect } from 'vitest';
import { WebSocket } from 'ws';
import { ACCESS_TABLE, buildValidRequest, GROUP_MEMBER } from './accessTable';
import { sendRouteRequest } from './routeRequest';
import type { Scenario } from './scenario';
import { test } from './snapshotTest';

async function collectAnswers(
  scenario: Scenario,
  getAnswer: (headers: Record<string, string>) => Promise<unknown>,
) {
  const answers: Record<string, unknown> = {};
  for (const [actor, headers] of Object.entries(scenario.headersByActor))
    answers[actor] = await getAnswer(headers);
  return answers;
}

/** Resolves with the handshake's rejection, with 404 for a rejected join, or with `ok`. */
function joinRoom(serverUrl: string, groupId: string, headers: Record<string, string>) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`, { headers });
  return new Promise((resolve, reject) => {
    socket.on('error', reject);
    socket.on('unexpected-response', (_request, response) => resolve(response.statusCode));
    socket.on('open', () => socket.send(JSON.stringify({ type: 'join', groupId })));
    socket.on('message', (payload) => {
      const { type, data } = JSON.parse(payload.toString());
      if (type === 'joined') resolve('ok');
      if (data.code === 'not_found') resolve(404);
    });
  }).finally(() => socket.terminate());
}

test('the access table lists exactly the HTTP routes of the server', async ({ snapshot }) => {
  const { paths = {} } = await snapshot.runOnCopy(async (server) => server.app.swagger());
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(routes.sort());
});

test.for(Object.keys(ACCESS_TABLE))(
  '%s gives each caller the expected answer',
  async (route, { snapshot }) => {
    const { scenario } = snapshot;

    const answers = await snapshot.runOnCopy((server) =>
      collectAnswers(scenario, async (headers) => {
        const { status } = await sendRouteRequest(
          server,
          route,
          buildValidRequest(route, scenario),
          headers,
        );
        return status < 400 ? 'ok' : status;
      }),
    );

    expect(answers).toEqual(ACCESS_TABLE[route][0]);
  },
);

test("GET /ws lets only active members into a group's room", async ({ snapshot }) => {
  const { scenario } = snapshot;

  const answers = await snapshot.runOnCopy((server) =>
    collectAnswers(scenario, (headers) => joinRoom(server.url, scenario.groupId, headers)),
  );

  expect(answers).toEqual(GROUP_MEMBER);
});
