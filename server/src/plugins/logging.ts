import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import type { LoggerOptions } from 'pino';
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

/** One line per request. It has the route pattern, since a URL can hold an invite code or a date. */
class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const entry = {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      err: error ?? undefined,
    };
    request.log.info(entry, 'Request completed');
  }
}

export function createPinoOptions(settings: Settings): LoggerOptions {
  return { level: settings.LOG_LEVEL, serializers: { err: serializeError } };
}

export function createLoggingOptions(
  settings: Settings,
  stream?: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { ...createPinoOptions(settings), stream },
    logController: new RequestLogController(),
  };
}
