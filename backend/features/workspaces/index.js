import { workspaces } from '#domain/records/workspaces.js';
import { recordRoutes } from '../../core/http/record-routes.js';

export const workspacesFeature = ({ store }) => ({
  routes: (app) => recordRoutes(app, store, workspaces, { edit: true }),
});
