import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';

test('a pooled connection does not use JIT compilation', async ({ server }) => {
  const { rows } = await server.db.$client.query('show jit');

  expect(rows).toEqual([{ jit: 'off' }]);
});
