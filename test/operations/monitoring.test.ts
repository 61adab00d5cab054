import { expect } from 'vitest';
import { findFreePort } from '../support/serverProcess';
import { test as serverTest } from '../support/serverTest';
import { sendRequest } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';
import { test } from './deployment';

test('metrics are served on their own port and not on the public one', async ({ deployment }) => {
  const metricsPort = await findFreePort();
  const server = await deployment.startServer({ settings: { METRICS_PORT: String(metricsPort) } });

  const metrics = await sendRequest({ url: `http://127.0.0.1:${metricsPort}` }, 'GET', '/metrics');

  expect(metrics.text).toContain(
    'wayfellow_request_duration_seconds_count{method="GET",route="/health",status="200"}',
  );
  expect((await sendRequest(server, 'GET', '/metrics')).status).toBe(404);
});

serverTest(
  "a request's log line is JSON with the route pattern and not the URL",
  async ({ server }) => {
    await sendRequest(server, 'GET', '/invite/ABCDEFGH');

    const line = await waitUntil('the request is logged', () =>
      server.logLines.find((text) => text.includes('/invite/')),
    );

    expect(JSON.parse(line)).toMatchObject({
      method: 'GET',
      route: '/invite/:code',
      statusCode: 200,
    });
    expect(line).not.toContain('ABCDEFGH');
  },
);
