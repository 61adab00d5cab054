import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';

test.for([
  ['jit', 'off'],
  ['random_page_cost', '1.1'],
])('a pooled connection sets %s to %s', async ([name, expected], { server }) => {
  const { rows } = await server.db.$client.query(`show ${name}`);

  expect(rows).toEqual([{ [name]: expected }]);
});
