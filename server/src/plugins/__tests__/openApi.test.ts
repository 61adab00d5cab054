import { goalRoutes } from '@wayfellow/core/contracts/goals';
import fastify from 'fastify';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { registerOpenApi } from '../openApi';

const nameSchema = z.object({ name: z.string() });

test.each([
  ['an object', nameSchema, true],
  ['an object of optional fields', nameSchema.partial(), true],
  ['a nullable object', nameSchema.nullable(), false],
  ['that of DELETE /me/away', goalRoutes.endAbsence.body, false],
])(
  'OpenAPI and validation agree on whether a body is required: %s',
  async (_name, body, isRequired) => {
    const app = fastify();
    await registerOpenApi(app);
    app.delete('/example', { schema: { body } }, () => 'deleted');

    const { paths } = (await app.inject('/openapi.json')).json();
    const responseWithoutBody = await app.inject({ method: 'DELETE', url: '/example' });

    expect(paths['/example'].delete.requestBody.required).toBe(isRequired);
    expect(responseWithoutBody.statusCode).toBe(isRequired ? 400 : 200);
  },
);
