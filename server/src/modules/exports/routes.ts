import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { getExport, listExports, requestExport } from './exports';

export function registerExportRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, dataRightsRoutes.requestExport, ({ viewer, query }) =>
    requestExport(context, viewer.id, query.id),
  );
  addRoute(app, dataRightsRoutes.listExports, async ({ viewer }) => ({
    exports: await listExports(context, viewer.id),
  }));
  addRoute(app, dataRightsRoutes.getExport, ({ viewer, params }) =>
    getExport(context, viewer.id, params.id),
  );
}
