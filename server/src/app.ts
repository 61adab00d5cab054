import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { MAX_JSON_BYTES, MAX_SOCKET_FRAME_BYTES } from '@wayfellow/core/limits';
import fastify, { type FastifyInstance } from 'fastify';
import PQueue from 'p-queue';
import type { ServerContext } from './context';
import { registerAccountRoutes } from './modules/accounts';
import { registerEvidenceRoutes } from './modules/evidence';
import { registerExportRoutes } from './modules/exports';
import { registerFeedRoutes } from './modules/feed';
import { registerGoalRoutes } from './modules/goals';
import { registerGroupRoutes } from './modules/groups';
import { registerHomeRoutes } from './modules/home';
import { registerImageRoutes } from './modules/images';
import { registerMotivationRoutes } from './modules/motivation';
import { registerSafetyRoutes } from './modules/safety';
import { registerScoreRoutes } from './modules/scores';
import { registerSeasonRoutes } from './modules/seasons';
import { registerWeightRoutes } from './modules/weight';
import { registerAuthentication } from './plugins/authentication';
import { registerErrorHandler, sendError } from './plugins/errors';
import { registerHeaderHandling } from './plugins/headers';
import { registerHealth } from './plugins/health';
import { createJobRunner, type JobRunner } from './plugins/jobs';
import { registerConcurrencyLimits } from './plugins/limits/concurrencyLimits';
import { registerDailyQuotas } from './plugins/limits/dailyQuotas';
import { createLoggingOptions, type LogStream } from './plugins/logging';
import { registerMetrics } from './plugins/metrics';
import { registerOpenApi } from './plugins/openApi';
import { registerOverloadGuard } from './plugins/overload';
import { registerRequestLimit } from './plugins/requestLimit';
import { startScheduler } from './plugins/scheduledTasks';
import { registerShutdown } from './plugins/shutdown';
import { registerSocketRoute } from './plugins/sockets/socketRoute';
import { connectEventBus } from './realtime/eventBus';
import { SocketRegistry } from './realtime/socketRegistry';
import { registerWebPages } from './web/registerWebPages';
import { registerArchiveRoute } from './workflows/downloadExport';
import { registerWorkflowRoutes } from './workflows/routes';

// Long enough to upload a photo on a weak signal.
const REQUEST_TIMEOUT_MS = 120_000;
// Ends a stalled upload or download, which holds a concurrency slot.
const SOCKET_IDLE_TIMEOUT_MS = 60_000;

const ROUTE_PLUGINS = [
  registerAccountRoutes,
  registerGroupRoutes,
  registerImageRoutes,
  registerEvidenceRoutes,
  registerScoreRoutes,
  registerGoalRoutes,
  registerWeightRoutes,
  registerSeasonRoutes,
  registerFeedRoutes,
  registerSafetyRoutes,
  registerMotivationRoutes,
  registerHomeRoutes,
  registerExportRoutes,
  registerWorkflowRoutes,
  registerArchiveRoute,
  registerWebPages,
];

type Dependencies = Pick<ServerContext, 'db' | 'clock' | 'mailer' | 'settings'> & {
  logStream?: LogStream;
};

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
}

/** The job runner is not started. The caller closes `events`. */
export async function createServerContext(
  dependencies: Omit<Dependencies, 'logStream'>,
  log: ServerContext['log'],
  shutdownSignal: AbortSignal,
): Promise<ServerContext & { jobs: JobRunner }> {
  return {
    ...dependencies,
    log,
    events: await connectEventBus(dependencies.db.$client, log),
    sockets: new SocketRegistry(),
    exportQueue: new PQueue({ concurrency: 1 }),
    shutdownSignal,
    jobs: createJobRunner(log),
  };
}

/** Builds the server on a migrated database. The caller listens, and closes the database last. */
export async function buildServer({ logStream, ...dependencies }: Dependencies): Promise<Server> {
  const { settings } = dependencies;
  const app = fastify({
    ...createLoggingOptions(settings, logStream),
    frameworkErrors: sendError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
  });
  const context = await createServerContext(dependencies, app.log, registerShutdown(app));
  const { jobs } = context;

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
  await registerRequestLimit(app, settings);
  registerAuthentication(app, context);
  registerConcurrencyLimits(app);
  registerDailyQuotas(app, context);
  await registerOpenApi(app);
  registerHealth(app, context);
  registerSocketRoute(app, context);
  for (const registerRoutes of ROUTE_PLUGINS) {
    await app.register(async (scope) => registerRoutes(scope, context));
  }

  await jobs.start(context);
  const stopScheduler = startScheduler(context);
  app.addHook('onClose', async () => {
    await Promise.all([stopScheduler(), jobs.stop()]);
    await context.exportQueue.onIdle();
    await context.events.close();
  });
  return { app, context };
}
