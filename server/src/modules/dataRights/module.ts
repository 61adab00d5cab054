import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import type { ServerModule } from '../../context';
import { addRoute } from '../../lib/addRoute';
import { deleteAccount } from './deleteAccount';
import { deleteUserExports } from './deleteUserExports';
import {
  BUILD_EXPORT_JOB,
  buildExport,
  getExport,
  listExports,
  requestExport,
  sweepExports,
} from './exports';

export const dataRightsModule: ServerModule = {
  register(app, context) {
    addRoute(app, dataRightsRoutes.requestExport, ({ viewer }) =>
      requestExport(context, viewer.id),
    );
    addRoute(app, dataRightsRoutes.listExports, async ({ viewer }) => ({
      exports: await listExports(context, viewer.id),
    }));
    addRoute(app, dataRightsRoutes.getExport, ({ viewer, params }) =>
      getExport(context, viewer.id, params.id),
    );
    addRoute(app, dataRightsRoutes.deleteMe, ({ viewer, query }) =>
      deleteAccount(context, viewer.id, query),
    );
  },
  jobs: { [BUILD_EXPORT_JOB]: buildExport },
  sweep: sweepExports,
  // An earlier export holds only copies of the other modules' sections.
  exportUserData: async () => ({}),
  eraseUserData: (_context, { tx, userId }) => deleteUserExports(tx, userId),
};
