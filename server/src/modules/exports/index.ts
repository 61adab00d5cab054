export { readExportFiles, type ExportFile } from './exportFiles';
export { getExport } from './exports';
export {
  abortBuild,
  completeBuild,
  deleteExpiredExports,
  eraseExports,
  listPendingExportIds,
  startBuild,
} from './lifecycle';
export { registerExportRoutes } from './routes';
