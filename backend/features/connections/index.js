import { connectionRoutes } from './routes.js';

export {
  confirmWebhook,
  connect,
  connectionAt,
  disconnect,
  findConnection,
  noteHealth,
  openConnection,
  publishChannels,
  savePosition,
} from './service.js';

export const connectionsFeature = (context) => ({
  routes: (app) => connectionRoutes(app, context),
});
