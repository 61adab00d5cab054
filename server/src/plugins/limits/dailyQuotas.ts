import { DAY_MS } from '@wayfellow/core/dates';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { consumeRateLimit } from '../../modules/rateLimits';
import { findRouteKind, getDeclaredBodyBytes } from './routeKinds';

const KILOBYTE = 1024;
/** Bounds the number of requests as well as their bytes. */
const MIN_KILOBYTES_PER_REQUEST = 2;

function measureBodyBytes({ body }: FastifyRequest): number {
  return Buffer.isBuffer(body) ? body.length : Buffer.byteLength(JSON.stringify(body) ?? '');
}

/** Counts each member's evidence and photo bytes across processes, before the body is read. */
export function registerDailyQuotas(app: FastifyInstance, context: ServerContext): void {
  const { EVIDENCE_MB_PER_DAY, PHOTO_MB_PER_DAY } = context.settings;
  const megabytesByKind = { evidence: EVIDENCE_MB_PER_DAY, photo: PHOTO_MB_PER_DAY };

  app.addHook('onRoute', (route) => {
    const kind = findRouteKind(route);
    if (kind !== 'evidence' && kind !== 'photo') return;
    const quota = {
      name: `${kind}_kilobytes`,
      maxCount: megabytesByKind[kind] * KILOBYTE,
      windowMs: DAY_MS,
      reason: 'daily_quota',
    } as const;

    function consumeQuota(request: FastifyRequest, byteCount: number): Promise<void> {
      const subject = request.getDecorator<Viewer>('viewer').id;
      const kilobytes = Math.max(MIN_KILOBYTES_PER_REQUEST, Math.ceil(byteCount / KILOBYTE));
      return consumeRateLimit(context, { ...quota, subject }, kilobytes);
    }

    const { preParsing = [], preValidation = [] } = route;
    route.preParsing = [preParsing].flat().concat(async (request: FastifyRequest) => {
      const byteCount = getDeclaredBodyBytes(request) ?? 0;
      // The parser answers a larger body with 413, without reading it.
      if (byteCount <= request.routeOptions.bodyLimit) await consumeQuota(request, byteCount);
    });
    route.preValidation = [preValidation].flat().concat(async (request: FastifyRequest) => {
      if (getDeclaredBodyBytes(request) === undefined)
        await consumeQuota(request, measureBodyBytes(request));
    });
  });
}
