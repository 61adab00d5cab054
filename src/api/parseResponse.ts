import type { z } from 'zod';
import { createNetworkError, RequestError } from './requestError';

/** Copies JSON `value` without the list items at `omittedPaths`, which are joined with dots. */
function omitItems(value: unknown, omittedPaths: Set<string>, path: PropertyKey[] = []): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value)
    .filter(([key]) => !omittedPaths.has([...path, key].join('.')))
    .map(([key, child]) => [key, omitItems(child, omittedPaths, [...path, key])] as const);
  return Array.isArray(value) ? entries.map(([, child]) => child) : Object.fromEntries(entries);
}

/** The path of the innermost list item around an issue; empty outside a list. */
function getItemPath({ path }: z.core.$ZodIssue): string {
  return path.slice(0, path.findLastIndex((key) => typeof key === 'number') + 1).join('.');
}

/**
 * Validates `body` and skips each list item with an unknown enum value, as a newer server can send.
 * Throws `unsupported_response` for such a value outside a list, and `network` for any other
 * mismatch, since that body did not come from our server.
 */
export function parseResponse<Output>(schema: z.ZodType<Output>, body: unknown): Output {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const { issues } = result.error;
  if (issues.some(({ code }) => code !== 'invalid_value')) throw createNetworkError();

  const prunedResult = schema.safeParse(omitItems(body, new Set(issues.map(getItemPath))));
  if (prunedResult.success) return prunedResult.data;
  const field = prunedResult.error.issues[0]?.path.join('.');
  throw new RequestError(200, 'unsupported_response', `Unknown enum value in the field ${field}`);
}
