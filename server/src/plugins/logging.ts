import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export interface LogStream {
  write(line: string): void;
}

interface SerializedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/**
 * Drizzle and PostgreSQL quote query parameters in their messages, and a parameter can be a weight.
 * So no error message is ever logged: only the type, the code (SQLSTATE) and the stack frames.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { code, constraint } = error as { code?: string; constraint?: string };
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: code ?? '',
    constraint,
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLoggerOptions(
  settings: Settings,
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level: settings.LOG_LEVEL,
    stream,
    serializers: {
      err: serializeError,
      // The route pattern, not the URL, which can hold an invite code or a weigh-in date.
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
    },
  };
}
