import { registerLinkRoutes } from './link-routes.js';
import { registerPageRoutes } from './page-routes.js';

export { hideStayLinks, withStayLinks } from './in-messages.js';

export const guestPagesFeature = (context) => ({
  routes: (app) => registerLinkRoutes(app, context),
  publicRoutes: (app) => registerPageRoutes(app, context),
});
