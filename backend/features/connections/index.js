import { connectionRoutes } from './routes.js';

export {
  confirmWebhook,
  connectionAt,
  noteHealth,
  openConnection,
  publishChannels,
  savePosition,
} from './service.js';

export const connectionsFeature = (context) => ({
  routes: (app) => connectionRoutes(app, context),
});
