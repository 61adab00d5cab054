import { z } from 'zod';
import { idParamsSchema, idSchema, instantSchema } from './common';
import { defineRoute } from './route';

const exportSummarySchema = z.object({
  id: idSchema,
  status: z.enum(['pending', 'ready']),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});

/** `data` and `csv` are present once the export is ready. */
const dataExportSchema = exportSummarySchema.extend({
  data: z.record(z.string(), z.unknown()).optional(),
  csv: z.object({ dailyActivity: z.string(), weighIns: z.string() }).optional(),
});

export type ExportSummary = z.infer<typeof exportSummarySchema>;
export type DataExport = z.infer<typeof dataExportSchema>;

export const dataRightsRoutes = {
  requestExport: defineRoute({
    method: 'POST',
    path: '/me/export',
    access: 'ownData',
    summary: "Start an export of the viewer's data",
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
    summary: "Read one of the viewer's exports",
    params: idParamsSchema,
    response: dataExportSchema,
  }),
  deleteMe: defineRoute({
    method: 'DELETE',
    path: '/me',
    access: 'account',
    summary: 'Delete the account',
    query: z.object({ eraseMessages: z.stringbool().optional() }),
  }),
};
