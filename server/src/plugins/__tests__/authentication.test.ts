import fastify from 'fastify';
import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { registerAuthentication } from '../authentication';

test('a route without an access level cannot be registered', async ({ server }) => {
  const app = fastify();
  await registerAuthentication(app, server.context);

  expect(() => app.get('/open', () => 'anyone')).toThrow('does not declare config.access');
});
