import { randomUUID } from 'node:crypto';
import { toIsoInstant, toUtcDate } from '@wayfellow/core/dates';
import type { FastifyInstance } from 'fastify';

interface JsonSchema {
  type?: string;
  format?: string;
  enum?: unknown[];
  default?: unknown;
  minimum?: number;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

interface Parameter {
  name: string;
  in: string;
  required: boolean;
  schema: JsonSchema;
}

interface OperationObject {
  description?: string;
  parameters?: Parameter[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

interface ApiOperation {
  /** Like "GET /groups/{id}/members". */
  name: string;
  method: string;
  path: string;
  /** The access level, where the route's description states it. */
  access: string | undefined;
  parameters: Parameter[];
  bodySchema: JsonSchema | undefined;
}

/** What a schema cannot say about a valid request. */
export interface RequestExamples {
  now: number;
  /** Existing ids for an `{id}` parameter, by the path segment before it. */
  idsByCollection: Record<string, string[]>;
  /** Values for parameters and body fields, by name. */
  valuesByName: Record<string, unknown>;
  /** Values that take precedence within one operation, by its name. */
  valuesByOperation: Record<string, Record<string, unknown>>;
  /** JPEG bodies, by the name of the operation. */
  uploadsByOperation: Record<string, Buffer>;
}

interface ApiRequest {
  method: string;
  /** The path with its query string. */
  url: string;
  body: unknown;
}

/** Every operation in the server's OpenAPI document. */
export function listOperations(app: FastifyInstance): ApiOperation[] {
  const paths = app.swagger().paths as Record<string, Record<string, OperationObject>>;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { description, parameters = [], requestBody }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      access: description?.match(/^Access: (\w+)/)?.[1],
      parameters,
      bodySchema: Object.values(requestBody?.content ?? {})[0]?.schema,
    })),
  );
}

function buildValue(name: string, schema: JsonSchema, examples: RequestExamples): unknown {
  if (name in examples.valuesByName) return examples.valuesByName[name];
  if (schema.default !== undefined) return schema.default;
  if (schema.enum) return schema.enum[0];
  const [firstAlternative] = schema.anyOf ?? schema.oneOf ?? [];
  if (firstAlternative) return buildValue(name, firstAlternative, examples);
  if (schema.items) return [buildValue(name, schema.items, examples)];
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'date') return toUtcDate(examples.now);
  if (schema.format === 'date-time') return toIsoInstant(examples.now);
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number')
    return Math.max(1, schema.minimum ?? 1);
  if (schema.type !== 'object') return 'example';
  const fields = Object.entries(schema.properties ?? {});
  return Object.fromEntries(fields.map(([key, field]) => [key, buildValue(key, field, examples)]));
}

/** An `{id}` in an unknown collection takes every known id, so that a new route is reached too. */
function listParameterValues(path: string, parameter: Parameter, examples: RequestExamples) {
  const { name, schema, required } = parameter;
  if (name === 'id') {
    const collection = path.match(/([^/]+)\/\{id\}/)?.[1] ?? '';
    return examples.idsByCollection[collection] ?? Object.values(examples.idsByCollection).flat();
  }
  const values = schema.enum ?? [buildValue(name, schema, examples)];
  return required || schema.default !== undefined ? values : [undefined, ...values];
}

function addParameter(url: string, parameter: Parameter, value: unknown) {
  if (value === undefined) return url;
  const text = encodeURIComponent(String(value));
  if (parameter.in === 'path') return url.replace(`{${parameter.name}}`, text);
  return `${url}${url.includes('?') ? '&' : '?'}${parameter.name}=${text}`;
}

/**
 * Requests for an operation: one for each combination of known ids, enum values and optional query
 * parameters. The first omits the optional parameters. Bodies have every field.
 */
export function buildRequests(
  operation: ApiOperation,
  sharedExamples: RequestExamples,
): ApiRequest[] {
  const { name, method, path, parameters, bodySchema } = operation;
  const valuesByName = {
    ...sharedExamples.valuesByName,
    ...sharedExamples.valuesByOperation[name],
  };
  const examples = { ...sharedExamples, valuesByName };
  let urls = [path];
  for (const parameter of parameters) {
    const values = listParameterValues(path, parameter, examples);
    urls = urls.flatMap((url) => values.map((value) => addParameter(url, parameter, value)));
  }
  return urls.map((url) => ({
    method,
    url,
    body: bodySchema ? buildValue('', bodySchema, examples) : examples.uploadsByOperation[name],
  }));
}

export function sendApiRequest(
  server: { url: string },
  { method, url, body }: ApiRequest,
  headers: Record<string, string>,
) {
  const isUpload = Buffer.isBuffer(body);
  const contentType = isUpload ? 'image/jpeg' : 'application/json';
  return fetch(server.url + url, {
    method,
    redirect: 'manual',
    headers: body === undefined ? headers : { ...headers, 'content-type': contentType },
    body: isUpload ? new Uint8Array(body) : JSON.stringify(body),
  });
}
