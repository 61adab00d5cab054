import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { VIEWS_DIRECTORY } from '../paths';
import { addPage } from './addPage';

const ASSETS = [
  { path: '/assets/site.css', contentType: 'text/css; charset=utf-8', summary: 'The stylesheet' },
  { path: '/assets/mark.svg', contentType: 'image/svg+xml', summary: "Wayfellow's mark" },
];

export async function registerAssets(scope: FastifyInstance): Promise<void> {
  for (const { contentType, ...asset } of ASSETS) {
    const content = await readFile(join(VIEWS_DIRECTORY, asset.path));
    addPage(scope, { method: 'GET', access: 'public', ...asset }, async (_request, reply) =>
      reply.type(contentType).header('cache-control', 'public, max-age=3600').send(content),
    );
  }
}
