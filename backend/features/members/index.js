import { members } from '#domain/records/members.js';
import { recordRoutes } from '../../core/http/record-routes.js';
import { editMember, invite, revoke } from './service.js';

export const membersFeature = ({ store, config }) => ({
  routes: (app) =>
    recordRoutes(app, store, members, {
      create: (tx, values) => invite(tx, values, config.publicUrl),
      edit: editMember,
      remove: revoke,
    }),
});
