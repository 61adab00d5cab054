import { z } from 'zod';
import { idParamsSchema, idSchema, instantSchema } from './common';
import { defineRoute } from './route';

const exportSummarySchema = z.object({
  id: idSchema,
  status: z.enum(['pending', 'ready', 'failed']),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});

export type ExportSummary = z.infer<typeof exportSummarySchema>;

/** The path of a ready export's ZIP file on the API; fetching it needs the bearer token. */
export function getArchiveUrl(exportId: string): string {
  return `/me/export/${exportId}/archive`;
}

export const ARCHIVE_FILE = { fileName: 'wayfellow-export.zip', mimeType: 'application/zip' };

export const dataRightsRoutes = {
  requestExport: defineRoute({
    method: 'POST',
    path: '/me/export',
    access: 'ownData',
    summary: "Start an export of the viewer's data",
    query: z.object({ id: idSchema.optional() }),
    response: exportSummarySchema,
  }),
  listExports: defineRoute({
    method: 'GET',
    path: '/me/export',
    access: 'ownData',
    summary: "List the viewer's unexpired exports, newest first, without their data",
    response: z.object({ exports: z.array(exportSummarySchema) }),
  }),
  getExport: defineRoute({
    method: 'GET',
    path: '/me/export/:id',
    access: 'ownData',
    summary: "Read the status of one of the viewer's exports",
    params: idParamsSchema,
    response: exportSummarySchema,
  }),
  deleteMe: defineRoute({
    method: 'DELETE',
    path: '/me',
    access: 'account',
    summary: 'Delete the account',
    query: z.object({ eraseMessages: z.stringbool().optional() }),
  }),
};
