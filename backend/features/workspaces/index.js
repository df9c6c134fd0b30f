import * as z from 'zod';
import { id, text } from '#domain/records/fields.js';
import { workspaces } from '#domain/records/workspaces.js';
import { actionRoute, recordRoutes, withId } from '../../core/http/record-routes.js';
import { removeWebhookAfter } from '../channel-manager/index.js';
import { deleteWorkspace, transferOwnership } from './ownership.js';

const DELETE_SCHEMA = { params: withId, querystring: z.object({ name: text(200).default('') }) };

export const workspacesFeature = (context) => ({
  routes(app) {
    const { store, config } = context;
    recordRoutes(app, store, workspaces, { edit: true });
    const transfer = (tx, workspaceId, { memberId }) =>
      transferOwnership(tx, workspaceId, memberId, config.publicUrl);
    actionRoute(app, store, workspaces, 'transfer', transfer, { memberId: id });
    // Not through writeOnce: the workspace's idempotency keys are deleted with it.
    app.delete('/workspaces/:id', { schema: DELETE_SCHEMA }, ({ actor, params, query }) =>
      removeWebhookAfter(context, actor.workspaceId, () =>
        store.write(actor, (tx) => deleteWorkspace(tx, params.id, query)),
      ),
    );
  },
});
