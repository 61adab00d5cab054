import type { ServerModule } from '../../context';
import { deliverMessages } from './delivery';
import { registerFeedRoutes } from './routes';
import { eraseFeedData, exportFeedData } from './userData';

export const feedModule: ServerModule = {
  async register(app, context) {
    deliverMessages(context);
    await registerFeedRoutes(app, context);
  },
  exportUserData: exportFeedData,
  eraseUserData: eraseFeedData,
  async sweep({ sockets }) {
    for (const connection of sockets.connections) connection.closeIfExpired();
  },
};
