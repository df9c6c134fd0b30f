import { templates } from '#domain/records/templates.js';
import { recordRoutes } from '../../core/http/record-routes.js';

export const templatesFeature = ({ store }) => ({
  routes: (app) => recordRoutes(app, store, templates, { create: true, edit: true, remove: true }),
});
