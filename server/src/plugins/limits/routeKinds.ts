import { getArchiveUrl } from '@wayfellow/core/contracts/dataRights';
import { imageRoutes } from '@wayfellow/core/contracts/images';
import type { FastifyRequest, RouteOptions } from 'fastify';

export type RouteKind = 'evidence' | 'photo' | 'archive' | 'write';

const PHOTO_UPLOADS = [imageRoutes.uploadImage, imageRoutes.setProfilePhoto];

/** Which of a member's limits apply to a route; undefined for plain reads and for non-members. */
export function findRouteKind({ method, url, config }: RouteOptions): RouteKind | undefined {
  if (config?.access === 'public' || config?.access === 'moderator') return undefined;
  if (url === getArchiveUrl(':id')) return 'archive';
  if (method === 'GET' || method === 'HEAD') return undefined;
  if (method === 'POST' && url.split('/')[1] === 'evidence') return 'evidence';
  return PHOTO_UPLOADS.some((route) => route.method === method && route.path === url)
    ? 'photo'
    : 'write';
}

/** Undefined for a chunked body, whose size is known only once it has been read. */
export function getDeclaredBodyBytes({ headers }: FastifyRequest): number | undefined {
  return headers['transfer-encoding'] ? undefined : Number(headers['content-length'] ?? 0);
}
