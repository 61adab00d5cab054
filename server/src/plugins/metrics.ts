import { SECOND_MS } from '@wayfellow/core/dates';
import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../context';

function addGauge(registry: Registry, name: string, help: string, readValue: () => number): void {
  new Gauge({
    name,
    help,
    registers: [registry],
    collect(): void {
      this.set(readValue());
    },
  });
}

/** Serves Prometheus metrics on a port of their own, so that the public listener never has them. */
export async function registerMetrics(
  app: FastifyInstance,
  { db, settings }: ServerContext,
): Promise<void> {
  if (!settings.METRICS_PORT) return;
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  addGauge(
    registry,
    'wayfellow_sockets',
    'Open WebSockets',
    () => app.websocketServer.clients.size,
  );
  addGauge(
    registry,
    'wayfellow_queued_queries',
    'Queries waiting for a connection',
    () => db.$client.waitingCount,
  );

  const requestDuration = new Histogram({
    name: 'wayfellow_request_duration_seconds',
    help: 'HTTP request duration',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
    };
    requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  const metricsServer = fastify();
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await metricsServer.listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT });
  app.addHook('onClose', () => metricsServer.close());
}
