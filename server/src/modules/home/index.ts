export { registerHomeRoutes } from './routes';
