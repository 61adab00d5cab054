import { LANGUAGES, type Language } from '@wayfellow/core/languages';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { negotiateLanguage } from '../lib/negotiateLanguage';
import { loadCatalog } from '../locales/catalog';

declare module 'fastify' {
  interface FastifyReply {
    /** Values that @fastify/view adds to each template's data. */
    locals: Record<string, unknown> | null;
  }
}

/** The app adds `lang` to its links, since its language can differ from the browser's. */
const querySchema = z.object({ lang: z.enum(LANGUAGES) });

export function getPageLanguage({ routeOptions, query, headers }: FastifyRequest): Language {
  if (routeOptions.url?.startsWith('/console')) return 'en';
  return querySchema.safeParse(query).data?.lang ?? negotiateLanguage(headers['accept-language']);
}

/** Gives the reply's templates the text of the request's language. */
export async function applyPageLanguage(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  if (reply.hasHeader('content-language')) return;
  const language = getPageLanguage(request);
  reply.locals = { ...reply.locals, ...(await loadCatalog(language)), language };
  reply.header('content-language', language);
  reply.header('vary', [reply.getHeader('vary') ?? [], 'Accept-Language'].flat().join(', '));
}
