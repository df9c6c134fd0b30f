import { id } from '#domain/records/fields.js';
import { members } from '#domain/records/members.js';
import { actionRoute, recordRoutes } from '../../core/http/record-routes.js';
import { createThrottle } from '../access/index.js';
import { registerMembershipRoutes } from './memberships.js';
import { editMember, inviteMember, resendInvite, revokeMember } from './service.js';

export { clearKnownDoorCode, recordKnownDoorCodes } from './door-codes.js';

const MAILING_ROUTES = ['/members', '/members/:id/resend'];

export function membersFeature(context) {
  const { store, config } = context;
  const throttle = createThrottle(context);
  return {
    routes(app) {
      app.addHook('preHandler', async ({ routeOptions, actor }) => {
        if (MAILING_ROUTES.includes(routeOptions.url))
          await throttle.count('invitesPerMember', actor.memberId);
      });
      recordRoutes(app, store, members, {
        create: (tx, values) => inviteMember(tx, values, config.publicUrl),
        edit: editMember,
        remove: revokeMember,
      });
      actionRoute(app, store, members, 'resend', (tx, memberId) =>
        resendInvite(tx, memberId, config.publicUrl),
      );
      actionRoute(app, store, members, 'revoke', revokeMember, { assigneeId: id.nullish() });
      registerMembershipRoutes(app, context);
    },
  };
}
