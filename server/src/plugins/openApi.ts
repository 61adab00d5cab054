import swagger, { type SwaggerTransformObject } from '@fastify/swagger';
import buildSerializer, { type Schema } from 'fast-json-stringify';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

interface Operation {
  requestBody?: {
    required: boolean;
    content: Record<string, { schema: { anyOf?: { type?: string }[] } }>;
  };
}

/**
 * @fastify/swagger marks every body as required. Fastify validates an absent body as null, so a body
 * whose schema accepts null is optional.
 */
const markOptionalBodies: SwaggerTransformObject = (document) => {
  if (!('openapiObject' in document)) return document.swaggerObject;
  const paths = document.openapiObject.paths as Record<string, Record<string, Operation>>;
  for (const { requestBody } of Object.values(paths).flatMap((path) => Object.values(path))) {
    const alternatives = requestBody?.content['application/json']?.schema.anyOf;
    if (requestBody && alternatives?.some(({ type }) => type === 'null'))
      requestBody.required = false;
  }
  return document.openapiObject;
};

/** Validates requests, filters responses and documents routes from the same zod contracts. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(({ schema }) =>
    buildSerializer(
      z.toJSONSchema(schema, { target: 'openapi-3.0', unrepresentable: 'any' }) as Schema,
    ),
  );
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Wayfellow API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: markOptionalBodies,
  });
  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
