import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { MAX_JSON_BYTES, MAX_SOCKET_FRAME_BYTES } from '@wayfellow/core/limits';
import fastify, { type FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { serverModules } from './modules';
import { registerAuthentication } from './plugins/authentication';
import { registerErrorHandler, sendError } from './plugins/errors';
import { registerHeaderHandling } from './plugins/headers';
import { registerHealth } from './plugins/health';
import { createJobRunner } from './plugins/jobs';
import { createLoggingOptions, type LogStream } from './plugins/logging';
import { registerMetrics } from './plugins/metrics';
import { registerOpenApi } from './plugins/openApi';
import { registerOverloadGuard } from './plugins/overload';
import { connectEventBus } from './plugins/realtime/eventBus';
import { SocketRegistry } from './plugins/realtime/socketRegistry';
import { registerSocketRoute } from './plugins/realtime/socketRoute';
import { registerRequestLimit } from './plugins/requestLimit';
import { scheduleSweeps } from './plugins/sweep';
import { registerWebPages } from './web/registerWebPages';

// Long enough to upload a photo on a weak signal.
const REQUEST_TIMEOUT_MS = 120_000;

type Dependencies = Pick<ServerContext, 'db' | 'clock' | 'mailer' | 'settings'> & {
  logStream?: LogStream;
};

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
}

/** Builds the server on a migrated database. The caller listens, and closes the database last. */
export async function buildServer({ logStream, ...dependencies }: Dependencies): Promise<Server> {
  const { db, settings } = dependencies;
  const app = fastify({
    ...createLoggingOptions(settings, logStream),
    frameworkErrors: sendError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
  });
  const jobs = createJobRunner(app.log);
  const context: ServerContext = {
    ...dependencies,
    log: app.log,
    events: await connectEventBus(db, app.log),
    sockets: new SocketRegistry(),
    jobs,
    modules: serverModules,
  };

  registerErrorHandler(app);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_FRAME_BYTES } });
  registerHeaderHandling(app);
  if (settings.CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after'],
      maxAge: 3600,
    });
  }
  await registerMetrics(app, context);
  registerOverloadGuard(app, context);
  registerAuthentication(app, context);
  await registerRequestLimit(app, settings);
  await registerOpenApi(app);
  registerHealth(app, context);
  registerSocketRoute(app, context);
  for (const serverModule of serverModules) {
    await app.register(async (scope) => serverModule.register(scope, context));
  }
  await app.register(async (scope) => registerWebPages(scope, context));

  await jobs.start(context);
  const stopSweeps = scheduleSweeps(context);
  app.addHook('onClose', async () => {
    await Promise.all([stopSweeps(), jobs.stop()]);
    await context.events.close();
  });
  return { app, context };
}
