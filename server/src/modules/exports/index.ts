export {
  completeExport,
  deleteExpiredExports,
  eraseExports,
  listPendingExports,
} from './lifecycle';
export { registerExportRoutes } from './routes';
