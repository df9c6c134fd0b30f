import { linkRoutes } from './link-routes.js';
import { pageRoutes } from './page-routes.js';

export { hideStayLinks, withStayLinks } from './in-messages.js';

export const guestPagesFeature = (context) => ({
  routes: (app) => linkRoutes(app, context),
  publicRoutes: (app) => pageRoutes(app, context),
});
